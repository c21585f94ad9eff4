import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getColorIndex, getInitials } from '../../domain/projects/clientAvatar';
import { AppText } from '../common/AppText';

export function ClientAvatar({ client, size = 38 }) {
  const { avatars } = useTheme().colors;
  const { text, background } =
    avatars[getColorIndex(client?.id ?? '', avatars.length)];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: background,
        },
      ]}
    >
      <AppText
        variant="bodyBold"
        maxFontSizeMultiplier={1}
        style={{ color: text, fontSize: size * 0.35 }}
      >
        {getInitials(client?.name ?? '')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
