import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';

export function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      padding: 16,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  });
