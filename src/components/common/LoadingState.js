import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';

export function LoadingState({ message }) {
  const { colors } = useTheme();
  return (
    <View aria-busy aria-live="polite" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 14, padding: 32 },
});
