import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { Divider } from './Divider';

/** One slice of a card, so that the rows of a virtualized list look like one card. */
export function CardRow({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    last: {
      // Keeps every slice equally tall, so that a recycled row leaves no seam.
      marginBottom: -1,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
  });
