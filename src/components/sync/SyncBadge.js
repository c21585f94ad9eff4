import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { STATUS_APPEARANCE } from './statusAppearance';

export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const title = t(`sync.status.${status}.name`);

  return (
    <Touchable
      label={t('sync.badgeLabel', { status: title })}
      onPress={() => navigation.navigate('Storage')}
      style={styles.target}
    >
      <Badge
        title={title}
        {...STATUS_APPEARANCE[status]}
        style={status === 'device' && styles.plain}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  plain: { paddingHorizontal: 0, backgroundColor: 'transparent' },
});
