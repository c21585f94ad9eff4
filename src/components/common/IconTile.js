import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** An icon on a tinted square; tone is a key of theme.tones. */
export function IconTile({ icon: Icon, tone = 'primary' }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon size={18} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
