import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLastSyncAt } from '../../store/sync/syncSelectors';
import { useFormatInstant } from './useFormatInstant';

export function useLastSyncText() {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const lastSyncAt = useSelector(selectLastSyncAt);
  return lastSyncAt
    ? t('sync.lastSync', { when: formatInstant(lastSyncAt) })
    : t('sync.neverSynced');
}
