import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from './adapters/types';
import { ErrorBoundary } from './components/data/ErrorBoundary';
import { fontSources } from './constants/fonts';
import { DeviceContext } from './context/DeviceContext';
import { InterfaceProviders } from './context/InterfaceProviders';
import { SessionProvider } from './context/SessionContext';
import { useRestoredSession } from './hooks/useRestoredSession';
import { RootNavigator } from './navigation/RootNavigator';
import { monitorConnectivity } from './services/connectivity';

void SplashScreen.preventAutoHideAsync();

/** The navigator hides the splash screen once its first screen is mounted. */
export function App({ device }: { device: Device }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const restoredSession = useRestoredSession(device.secureStorage);
  useEffect(() => monitorConnectivity(), []);

  if (restoredSession === undefined || !(areFontsLoaded || fontError)) return null;

  return (
    <DeviceContext value={device}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <InterfaceProviders>
          <SessionProvider initialSession={restoredSession}>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </SessionProvider>
        </InterfaceProviders>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
