import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { formatHours } from '../../domain/entries/hours';
import {
  fillBars,
  getAxisMaximum,
  layOutBars,
} from '../../domain/reports/chart';
import { getDailyAverage } from '../../domain/reports/report';
import { useFormatter } from '../../hooks/useFormatter';
import { selectWeekStartsOn } from '../../store/settings/settingsSlice';
import { AXIS_WIDTH, ChartAxis } from './ChartAxis';
import { ChartBar, LABEL_HEIGHT, PLOT_HEIGHT } from './ChartBar';
import { useReportText } from './useReportText';

// With more bars than this, an axis replaces the value above each bar.
const MAX_WIDE_BAR_COUNT = 7;
const MAX_LABEL_COUNTS = { weekday: 7, day: 5, week: 5, month: 6, year: 6 };
const LABEL_STYLES = {
  weekday: 'weekdayShort',
  day: 'short',
  week: 'short',
  month: 'monthShort',
};
const MIN_WHOLE_HOURS_VALUE = 100 * 100;

function formatBarValue(hundredths) {
  return hundredths < MIN_WHOLE_HOURS_VALUE
    ? formatHours(hundredths)
    : String(Math.round(hundredths / 100));
}

/** Returns one label for each bar, null where labels would collide. */
function listLabels(bars, labelUnit, formatDate) {
  const step = Math.ceil(bars.length / MAX_LABEL_COUNTS[labelUnit]);
  const formatLabel = date =>
    labelUnit === 'year'
      ? date.slice(0, 4)
      : formatDate(date, LABEL_STYLES[labelUnit]);
  return bars.map((bar, index) =>
    index % step === 0 ? formatLabel(bar.startDate) : null,
  );
}

/** A stacked bar chart of report, which must have entries. Its label lists the bars for screen readers. */
export function HoursChart({ range, report }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatRange, describeTotals } = useReportText();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const layout = useMemo(
    () => layOutBars(range, weekStartsOn),
    [range, weekStartsOn],
  );
  const bars = useMemo(
    () => fillBars(layout.bars, report.totalsByDate),
    [layout, report],
  );

  const hasAxis = bars.length > MAX_WIDE_BAR_COUNT;
  const isOneWeek = layout.unit === 'day' && !hasAxis;
  const maxTotal = Math.max(1, ...bars.map(bar => bar.totals.total));
  const fullValue = hasAxis ? getAxisMaximum(maxTotal) : maxTotal;
  const labels = listLabels(
    bars,
    isOneWeek ? 'weekday' : layout.unit,
    formatDate,
  );
  const title = t(`reports.chart.title.${layout.unit}`);
  const barDescriptions = bars
    .filter(bar => bar.totals.total > 0)
    .map(bar => `${formatRange(bar)}, ${describeTotals(bar.totals)}`);

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={[title, ...barDescriptions].join('. ')}
        style={styles.chart}
      >
        {hasAxis && <ChartAxis maximum={fullValue} />}
        <View style={[styles.bars, hasAxis && styles.barsBesideAxis]}>
          {bars.map(({ startDate, totals }, index) => (
            <ChartBar
              key={startDate}
              totals={totals}
              fullValue={fullValue}
              value={
                !hasAxis && totals.total > 0 && formatBarValue(totals.total)
              }
              label={labels[index]}
              isNarrow={hasAxis}
            />
          ))}
        </View>
      </View>
      {!isOneWeek && (
        <View style={styles.caption}>
          <AppText variant="small" color="textSecondary">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('reports.chart.average', {
              hours: formatHours(getDailyAverage(report)),
            })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const VALUE_HEIGHT = 20;

const styles = StyleSheet.create({
  chart: {
    height: VALUE_HEIGHT + PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: 6,
    justifyContent: 'flex-end',
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -4 },
  barsBesideAxis: { marginLeft: AXIS_WIDTH, marginRight: 0 },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 10,
  },
});
