import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** Scrolling content with the screen padding and a gap between children. */
export function ScrollContent({ contentStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: 24,
  },
});
