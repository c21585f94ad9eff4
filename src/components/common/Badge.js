import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADII } from '../../theme/metrics';
import { AppText } from './AppText';

/** A status pill; tone is a key of theme.tones. */
export function Badge({ title, icon: Icon, tone = 'neutral', style }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon && <Icon size={14} color={text} />}
      <AppText
        variant="smallBold"
        numberOfLines={1}
        style={[styles.title, { color: text }]}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  title: { flexShrink: 1 },
});
