import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider, useDispatch } from 'react-redux';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { StorageGate } from './src/components/app/StorageGate';
import { DialogHost } from './src/components/common/DialogHost';
import { DialogProvider } from './src/context/DialogContext';
import { DictationProvider } from './src/context/DictationContext';
import { ModalProvider } from './src/context/ModalContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider, useTheme } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { i18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { reviewClosed } from './src/store/review/reviewSlice';

function AppContent() {
  const dispatch = useDispatch();
  const { colorScheme } = useTheme();
  useAppLifecycle();

  return (
    <ErrorBoundary onRetry={() => dispatch(reviewClosed())}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <StorageGate>
        <DictationProvider>
          <RootNavigator />
        </DictationProvider>
      </StorageGate>
      <DialogHost />
    </ErrorBoundary>
  );
}

export function App({ store, services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ToastProvider>
                  <ModalProvider>
                    <DialogProvider>
                      <AppContent />
                    </DialogProvider>
                  </ModalProvider>
                </ToastProvider>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
