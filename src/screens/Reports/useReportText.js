import mapValues from 'lodash-es/mapValues';
import { useTranslation } from 'react-i18next';
import { formatHours } from '../../domain/entries/hours';
import { getBillablePercent } from '../../domain/reports/report';
import { useFormatter } from '../../hooks/useFormatter';
import { formatRange } from './formatRange';

/** The phrases that several parts of a report share. */
export function useReportText() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return {
    formatRange: range => formatRange(range, formatDate, t),
    describeTotals: totals =>
      t('common.totalsLabel', mapValues(totals, formatHours)),
    formatBillableShare(totals) {
      const percent = getBillablePercent(totals);
      return percent === null ? null : t('reports.percent', { percent });
    },
  };
}
