import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useStyles } from '../../hooks/useStyles';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

export const PLOT_HEIGHT = 92;
export const LABEL_HEIGHT = 21;
const MIN_BAR_HEIGHT = 3;

export function ChartText(textProps) {
  return (
    <AppText
      variant="tiny"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

/** One stacked column, with value above it and label below. fullValue is the total that fills the plot. */
export function ChartBar({ totals, fullValue, value, label, isNarrow }) {
  const styles = useStyles(createStyles);
  const height = Math.max(
    MIN_BAR_HEIGHT,
    (totals.total / fullValue) * PLOT_HEIGHT,
  );
  return (
    <View style={styles.column}>
      {Boolean(value) && (
        <View style={styles.text}>
          <ChartText>{value}</ChartText>
        </View>
      )}
      <View style={[styles.bar, isNarrow && styles.narrowBar, { height }]}>
        <View style={[styles.nonBillable, { flexGrow: totals.nonBillable }]} />
        <View style={[styles.billable, { flexGrow: totals.billable }]} />
      </View>
      <View style={[styles.text, styles.label]}>
        {Boolean(label) && <ChartText>{label}</ChartText>}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    column: { flex: 1, alignItems: 'center' },
    bar: {
      width: '68%',
      maxWidth: 48,
      marginTop: 3,
      overflow: 'hidden',
      borderRadius: 8,
      backgroundColor: colors.border,
    },
    // The axis already marks the empty columns of a chart with narrow bars.
    narrowBar: { borderRadius: 3, backgroundColor: colors.transparent },
    billable: { backgroundColor: colors.chartBillable },
    nonBillable: { backgroundColor: colors.chartNonBillable },
    // Wider than a narrow column, so that its text overflows on both sides.
    text: { width: 56 },
    label: { height: LABEL_HEIGHT, justifyContent: 'flex-end' },
  });
