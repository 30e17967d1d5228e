import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { httpClient } from './httpClient';

const PROBE_INTERVAL_MS = 4_000;

/** The response, whatever its status, reaches `onlineManager` through the client's interceptor. */
function probeServerIfOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  httpClient.get('/health').catch(() => undefined);
}

/**
 * Feeds React Query's online and focus state, and returns the function that stops it. The app goes
 * offline when the phone loses its network or a request gets no response, and online at the next
 * response.
 */
export function monitorConnectivity(): () => void {
  // By default NetInfo tests reachability against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServerIfOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const probeTimer = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
