import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { SplitBar } from '../../components/common/SplitBar';
import { TotalsSummary } from '../../components/entries/TotalsSummary';
import { useReportText } from './useReportText';

/** Totals with their billable share, under header. A split bar stands in when there is no chart. */
export function SummaryCard({ totals, header, chart }) {
  const { formatBillableShare } = useReportText();
  return (
    <Card style={header ? styles.cardWithHeader : styles.card}>
      {header}
      <TotalsSummary
        totals={totals}
        billableNote={formatBillableShare(totals)}
      />
      {chart || (
        <SplitBar
          billable={totals.billable}
          nonBillable={totals.nonBillable}
          fullValue={totals.total}
          height={8}
          style={styles.bar}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12 },
  cardWithHeader: { paddingTop: 2 },
  bar: { marginTop: 10 },
});
