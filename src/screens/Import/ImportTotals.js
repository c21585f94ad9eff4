import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { SplitBar } from '../../components/common/SplitBar';
import { TotalsSummary } from '../../components/entries/TotalsSummary';
import { useCountText } from '../../hooks/useCountText';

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
      <BadgeRow>
        {addedCounts.map(([collectionName, count]) => (
          <Badge
            key={collectionName}
            tone="primary"
            title={getCountText(`importing.added.${collectionName}`, count)}
          />
        ))}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: 10 },
});
