import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** color is a key of the palette. */
export function Dot({ color }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
