import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useStyles } from '../../hooks/useStyles';
import { selectSyncStatus } from '../../store/sync/syncSelectors';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { STATUS_APPEARANCE } from './statusAppearance';

export function SyncBadge() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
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
        style={status === 'device' && styles.onBackground}
      />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
    // The neutral tone would be invisible on the screen's background.
    onBackground: { backgroundColor: colors.surface },
  });
