import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { DAY_FIRST, MONTH_FIRST } from '../../domain/importing/dateText';

/** Says how all-numeric dates were read, and offers the other order unless the text settles it. */
export function DateOrderNotice({ dateOrder: { order, source }, onChange }) {
  const { t } = useTranslation();
  const otherOrders =
    source === 'paste'
      ? []
      : [DAY_FIRST, MONTH_FIRST].filter(other => other !== order);
  return (
    <Notice
      tone={order ? 'primary' : 'warning'}
      icon={CalendarDays}
      title={t(`importing.dateOrder.title.${order ?? 'conflict'}`)}
      message={t(`importing.dateOrder.source.${source}`)}
      actions={otherOrders.map(other => ({
        title: t(`importing.dateOrder.use.${other}`),
        onPress: () => onChange(other),
      }))}
    />
  );
}
