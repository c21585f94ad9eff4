import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** What the text above becomes, behind an arrow. */
export function ExampleResult({ children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.result}>
      <CornerDownRight size={18} color={colors.textSecondary} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', gap: 8 },
  content: { flex: 1, gap: 6 },
});
