import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { STATUS_APPEARANCE } from '../../components/sync/statusAppearance';
import { useLastSyncText } from '../../components/sync/useLastSyncText';
import { useProviderName } from '../../components/sync/useProviderName';
import {
  selectBlockingProblem,
  selectHasSignedOutNotice,
  selectSyncStatus,
} from '../../store/sync/syncSelectors';

function useStatusSummary(status) {
  const { t } = useTranslation();
  const provider = useProviderName();
  const lastSyncText = useLastSyncText();
  const isSignedOut = useSelector(selectHasSignedOutNotice);
  const problem = useSelector(selectBlockingProblem);
  const statusName = t(`sync.status.${status}.name`);

  if (isSignedOut) {
    return t('sync.problems.signedOut.title', { provider });
  }
  if (status === 'problem') {
    return t(`sync.problems.${problem}.title`, { provider });
  }
  return status === 'device'
    ? statusName
    : `${provider} · ${statusName}\n${lastSyncText}`;
}

/** The two rows, for a RowGroup in Settings, that lead to Storage and Backup. */
export function StorageRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const summary = useStatusSummary(status);
  const { icon, tone } = STATUS_APPEARANCE[status];

  return (
    <>
      <ListRow
        icon={icon}
        tone={status === 'device' ? 'primary' : tone}
        title={t('sync.title')}
        subtitle={summary}
        onPress={() => navigation.navigate('Storage')}
      />
      <Divider />
      <ListRow
        icon={Archive}
        title={t('sync.backup.title')}
        subtitle={t('sync.backup.rowSubtitle')}
        onPress={() => navigation.navigate('Backup')}
      />
    </>
  );
}
