import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { selectLastSyncAt } from '../../store/sync/syncSelectors';

export function useLastSyncText() {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const lastSyncAt = useSelector(selectLastSyncAt);
  return lastSyncAt
    ? t('sync.lastSync', { when: formatInstant(lastSyncAt) })
    : t('sync.neverSynced');
}
