import type {i18n as I18n} from 'i18next';
import {
  useCallback,
  useEffect,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {ErrorState} from './src/components/ErrorState';
import {ToastHost} from './src/components/Toast';
import {colors} from './src/constants/colors';
import {useAsyncResource} from './src/hooks/useAsyncResource';
import {useErrorMessage} from './src/hooks/useErrorMessage';
import {AppServicesContext} from './src/hooks/useServices';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createI18n} from './src/services/createI18n';
import {openAppServices} from './src/services/openAppServices';
import type {AppDependencies} from './src/types/dependencies';

interface AppProps {
  dependencies: AppDependencies;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function App({dependencies, children}: AppProps): JSX.Element {
  const [i18n] = useState(() => createI18n(dependencies.device.getLanguage()));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary onError={dependencies.device.hideSplashScreen}>
            <AppContent dependencies={dependencies} i18n={i18n} />
          </ErrorBoundary>
          <ToastHost />
          {children}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppContentProps {
  dependencies: AppDependencies;
  i18n: I18n;
}

/** Renders nothing behind the splash screen until storage has been read. */
function AppContent({dependencies, i18n}: AppContentProps): JSX.Element | null {
  const services = useAsyncResource(
    useCallback(
      () => openAppServices(dependencies, i18n),
      [dependencies, i18n],
    ),
  );
  const errorMessage = useErrorMessage(services.error);

  useEffect(() => {
    if (errorMessage) {
      dependencies.device.hideSplashScreen();
    }
  }, [dependencies, errorMessage]);

  if (!services.value) {
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={services.retry} />
    ) : null;
  }
  return (
    <AppServicesContext value={services.value}>
      <RootNavigator />
    </AppServicesContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
