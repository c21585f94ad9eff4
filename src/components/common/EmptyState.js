import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/metrics';
import { AppText } from './AppText';

/** An icon, a sentence and, as children, the next actions. Usually placed in a Card. */
export function EmptyState({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  children,
}) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon size={32} color={text} />
      </View>
      <AppText role="heading" variant="subheading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 16,
  },
  circle: {
    width: 72,
    height: 72,
    marginBottom: 14,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 380, marginTop: 3 },
  actions: { width: '100%', maxWidth: 380, marginTop: 18, gap: 10 },
});
