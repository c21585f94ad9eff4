import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { formatMinutesAsHours } from '../../domain/entries/hours';

export function DurationBadge({ durationMin }) {
  const { t } = useTranslation();
  const hours = formatMinutesAsHours(durationMin);
  return (
    <Badge icon={Clock} tone="primary" title={t('log.hoursShort', { hours })} />
  );
}

export function BillableBadge({ isBillable }) {
  const { t } = useTranslation();
  return isBillable ? (
    <Badge
      icon={CircleDollarSign}
      tone="primary"
      title={t('common.billable')}
    />
  ) : (
    <Badge icon={CircleSlash} title={t('common.nonBillable')} />
  );
}
