import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { countDays } from '../../domain/reports/dateRanges';
import { SPACING } from '../../theme/metrics';
import { HoursChart } from './HoursChart';
import { PeriodStepper } from './PeriodStepper';
import { ReportChips } from './ReportChips';
import { SummaryCard } from './SummaryCard';
import { UncountedNotice } from './UncountedNotice';

const UNITS = ['day', 'week', 'month', 'custom'];

/** Everything above the groups: the period, the summary, the grouping and the filter. */
export function ReportOverview({ period, report, onEditRange, ...chipProps }) {
  const { t } = useTranslation();
  const { range } = period;
  const hasChart = report.entryCount > 0 && countDays(range) > 1;

  return (
    <View style={styles.overview}>
      <SegmentedControl
        label={t('reports.period.label')}
        options={UNITS.map(unit => ({
          value: unit,
          label: t(`reports.period.units.${unit}`),
        }))}
        value={period.unit}
        onChange={unit =>
          unit === 'custom' ? onEditRange() : period.setUnit(unit)
        }
      />
      <SummaryCard
        totals={report.totals}
        header={<PeriodStepper period={period} onEditRange={onEditRange} />}
        chart={hasChart && <HoursChart range={range} report={report} />}
      />
      <UncountedNotice range={range} />
      <ReportChips {...chipProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
