import mapValues from 'lodash-es/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatHours } from '../../domain/entries/hours';
import { AppText } from '../common/AppText';
import { Dot } from '../common/Dot';

function LegendRow({ color, hours, title }) {
  return (
    <View style={styles.legendRow}>
      <Dot color={color} />
      <AppText variant="captionBold" isTabular>
        {hours}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
        {title}
      </AppText>
    </View>
  );
}

/** Total hours beside their billable and non-billable parts. billableNote follows the word "billable". */
export function TotalsSummary({ totals, billableNote }) {
  const { t } = useTranslation();
  const hours = mapValues(totals, formatHours);
  const billableTitle = [t('common.billableLegend'), billableNote]
    .filter(Boolean)
    .join(' · ');
  return (
    <View
      accessible
      role="summary"
      aria-label={t('common.totalsLabel', hours)}
      style={styles.summary}
    >
      <View style={styles.total}>
        <AppText variant="display" isTabular>
          {hours.total}
        </AppText>
        <AppText color="textSecondary">{t('common.hoursUnit')}</AppText>
      </View>
      <View style={[styles.legend, styles.shrinking]}>
        <LegendRow
          color="chartBillable"
          hours={hours.billable}
          title={billableTitle}
        />
        <LegendRow
          color="chartNonBillable"
          hours={hours.nonBillable}
          title={t('common.nonBillableLegend')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  total: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  legend: { gap: 1 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
});
