import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { SplitBar } from '../../components/common/SplitBar';
import { TotalsSummary } from '../../components/entries/TotalsSummary';
import { useCountText } from './useCountText';

/** The hours and the records that an import adds; summary comes from summarizeImport. */
export function ImportTotals({ summary: { recordCounts, totals } }) {
  const getCountText = useCountText();
  const addedCounts = Object.entries(recordCounts).filter(
    ([, count]) => count > 0,
  );
  return (
    <View style={styles.totals}>
      {recordCounts.entries > 0 && (
        <>
          <TotalsSummary totals={totals} />
          <SplitBar
            billable={totals.billable}
            nonBillable={totals.nonBillable}
            fullValue={totals.total}
          />
        </>
      )}
      <View style={styles.badges}>
        {addedCounts.map(([collectionName, count]) => (
          <Badge
            key={collectionName}
            tone="primary"
            title={getCountText(`importing.added.${collectionName}`, count)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 10 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
