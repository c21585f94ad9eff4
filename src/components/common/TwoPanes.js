import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';

/** A list beside its detail, for use when useLayout() reports hasTwoPanes. */
export function TwoPanes({ primary, secondary }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.panes}>
      <View style={styles.primary}>{primary}</View>
      <View style={styles.secondary}>{secondary}</View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    primary: { width: '48%', maxWidth: 440 },
    secondary: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.border },
  });
