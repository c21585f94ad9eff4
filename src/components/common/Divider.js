import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';

export function Divider() {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: {
      height: 1,
      marginHorizontal: 16,
      backgroundColor: colors.border,
    },
  });
