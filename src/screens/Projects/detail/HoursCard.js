import mapValues from 'lodash-es/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { SplitBar } from '../../../components/common/SplitBar';
import { TotalsSummary } from '../../../components/entries/TotalsSummary';
import { formatHours } from '../../../domain/entries/hours';

/** The billable and non-billable hours of a project or a client. */
export function HoursCard({ monthTotals, allTimeTotals }) {
  const { t } = useTranslation();
  const allTimeHours = mapValues(allTimeTotals, formatHours);
  return (
    <RowGroup>
      <View style={styles.month}>
        <AppText variant="label" color="textSecondary">
          {t('projects.hours.thisMonth')}
        </AppText>
        <TotalsSummary totals={monthTotals} />
        <SplitBar
          billable={monthTotals.billable}
          nonBillable={monthTotals.nonBillable}
          fullValue={monthTotals.total}
          height={8}
          style={styles.bar}
        />
      </View>
      <ListRow
        accessible
        title={t('projects.hours.allTime')}
        subtitle={t('common.totalsSplit', allTimeHours)}
        trailing={
          <AppText variant="subheading" isTabular>
            {allTimeHours.total}
          </AppText>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  month: { gap: 2, padding: 16 },
  bar: { marginTop: 8 },
});
