import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

/** A bar of billable then non-billable time; fullValue is the amount that fills it. */
export function SplitBar({
  billable,
  nonBillable = 0,
  fullValue,
  height = 6,
  style,
}) {
  const styles = useStyles(createStyles);
  const remainder = Math.max(0, fullValue - billable - nonBillable);
  return (
    <View aria-hidden style={[styles.track, { height }, style]}>
      {billable > 0 && (
        <View style={[styles.billable, { flexGrow: billable }]} />
      )}
      {nonBillable > 0 && (
        <View style={[styles.nonBillable, { flexGrow: nonBillable }]} />
      )}
      {remainder > 0 && <View style={{ flexGrow: remainder }} />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      gap: 2,
      overflow: 'hidden',
      borderRadius: RADII.pill,
      backgroundColor: colors.inset,
    },
    billable: { backgroundColor: colors.chartBillable },
    nonBillable: { backgroundColor: colors.chartNonBillable },
  });
