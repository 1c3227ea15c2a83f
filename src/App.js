import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary } from 'components/ErrorBoundary';
import { SystemBars } from 'components/SystemBars';
import { hideToast, ToastHost } from 'components/Toast';
import { ServicesContext, useServices } from 'context/ServicesContext';
import { ThemeProvider } from 'context/ThemeContext';
import { useDeviceEvents } from 'hooks/useDeviceEvents';
import { RootStack } from 'navigation/RootStack';
import { CrashScreen, LoadFailureScreen } from 'screens/status/ErrorScreens';
import { StorageBannerLayout } from 'screens/status/StorageBannerLayout';
import { createAppStore } from 'store';
import { selectLoadStatus } from 'store/app/slice';
import { loadApp } from 'store/app/thunks';
import { selectSettings } from 'store/settings/slice';
import { FONT_ASSETS } from 'theme/fonts';

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const dispatch = useDispatch();
  const { crashReporter } = useServices();
  const loadStatus = useSelector(selectLoadStatus);
  const theme = useSelector((state) => selectSettings(state).theme);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = loadStatus === 'loading' || !(areFontsLoaded || fontError);
  useDeviceEvents();

  useEffect(() => {
    dispatch(loadApp());
  }, [dispatch]);

  useEffect(() => {
    // A wipe reloads the app. An Undo from before it would restore the previous account's record.
    if (isLoading) hideToast();
    else SplashScreen.hide();
  }, [isLoading]);

  return (
    <ThemeProvider preference={theme}>
      <SystemBars />
      {!isLoading && (
        <ErrorBoundary
          onError={crashReporter.reportError}
          renderFallback={(retry) => <CrashScreen onRetry={retry} />}
        >
          {loadStatus === 'failed' ? (
            <LoadFailureScreen onRetry={() => dispatch(loadApp())} />
          ) : (
            <StorageBannerLayout>
              <RootStack />
            </StorageBannerLayout>
          )}
        </ErrorBoundary>
      )}
      <ToastHost />
    </ThemeProvider>
  );
}

/** @param {{ services: import('services').Services }} props */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppContent />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
