import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { ChartText, LABEL_HEIGHT, PLOT_HEIGHT } from './ChartBar';

export const AXIS_WIDTH = 34;
const LINE_HEIGHT = 16;
const LINE_FRACTIONS = [0, 0.5, 1];

/** Grid lines behind the bars; maximum is the top line's value in hundredths of an hour. */
export function ChartAxis({ maximum }) {
  const styles = useStyles(createStyles);
  const { formatCount } = useFormatter();
  return LINE_FRACTIONS.map(fraction => (
    <View
      key={fraction}
      style={[
        styles.row,
        { bottom: LABEL_HEIGHT + fraction * PLOT_HEIGHT - LINE_HEIGHT / 2 },
      ]}
    >
      <ChartText>{formatCount((maximum * fraction) / 100)}</ChartText>
      <View style={styles.line} />
    </View>
  ));
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: LINE_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
    },
    line: {
      position: 'absolute',
      left: AXIS_WIDTH,
      right: 0,
      top: LINE_HEIGHT / 2,
      height: 1,
      backgroundColor: colors.border,
    },
  });
