import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** An inline message; actions is `[{ title, onPress }]`. */
export function Notice({
  tone = 'warning',
  icon: Icon = CircleAlert,
  title,
  message,
  actions = [],
  style,
}) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }, style]}
    >
      <Icon size={18} color={text} />
      <View style={styles.content}>
        {Boolean(title) && (
          <AppText variant="captionBold" style={{ color: text }}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Touchable
                key={action.title}
                onPress={action.onPress}
                style={styles.action}
              >
                <AppText
                  variant="captionBold"
                  style={[styles.actionTitle, { color: text }]}
                >
                  {action.title}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADII.field,
  },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: -6,
    marginBottom: -12,
  },
  action: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  actionTitle: { textDecorationLine: 'underline' },
});
