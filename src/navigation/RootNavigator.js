import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ToastHost } from '../components/common/ToastHost';
import { useDictation } from '../context/DictationContext';
import { useTheme } from '../context/ThemeContext';
import { ListeningPanel } from '../screens/Log/ListeningPanel';
import { ReviewSheet } from '../screens/Review/ReviewSheet';
import { selectSettings } from '../store/settings/settingsSlice';
import { ROUTES } from './routes';
import { useReminderNavigation } from './useReminderNavigation';

const Stack = createNativeStackNavigator();

// A toast clears the tab bar or a screen's footer, and on Log also the entry field.
const TOAST_OFFSET = 76;
const LOG_TOAST_OFFSET = 146;

const SCREEN_OPTIONS = { headerShown: false };

function createNavigationTheme({ colorScheme, colors }) {
  const { primary, background, text, border, surface } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary,
      background,
      text,
      border,
      card: surface,
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const isListening = useDictation().session !== null;
  const handleReady = useReminderNavigation(navigationRef);
  const hasSeenWelcome = useSelector(
    state => selectSettings(state).hasSeenWelcome,
  );

  const [isOnLog, setIsOnLog] = useState(hasSeenWelcome);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={handleReady}
      onStateChange={() =>
        setIsOnLog(navigationRef.getCurrentRoute().name === 'Log')
      }
    >
      {/* Screen readers must not reach the screens under the listening panel. */}
      <View
        collapsable={false}
        aria-hidden={isListening}
        style={styles.screens}
      >
        <Stack.Navigator
          initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
          screenOptions={SCREEN_OPTIONS}
        >
          {Object.entries(ROUTES).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </View>
      <ToastHost bottomOffset={isOnLog ? LOG_TOAST_OFFSET : TOAST_OFFSET} />
      <ListeningPanel />
      <ReviewSheet />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
