import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/settings/settingsSlice';
import { THEMES } from '../theme/themes';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const themeMode = useSelector(state => selectSettings(state).themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeMode === 'system' ? systemScheme : themeMode];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
