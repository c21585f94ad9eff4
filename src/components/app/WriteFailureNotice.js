import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../store/persistence/storageSlice';
import { flushStorage } from '../../store/persistence/storageThunks';
import { SPACING } from '../../theme/metrics';
import { Notice } from '../common/Notice';

export function WriteFailureNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title={t('common.storage.writeFailedTitle')}
      message={t('common.storage.writeFailedMessage')}
      actions={[
        { title: t('common.retry'), onPress: () => dispatch(flushStorage()) },
      ]}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginBottom: SPACING.gap },
});
