import { expect } from '@playwright/test';

import { API_URL } from '../stack/settings';

import type { App } from './app';

/** Returns everything that the app has stored on the phone, outside or inside the secure store. */
export function readStorage(app: App, store: 'plain' | 'secure'): Promise<string> {
  return app.page.evaluate(
    (isSecure) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('secure.') === isSecure)
        .join(),
    store === 'secure',
  );
}

/** Waits for the query cache, which is written at most once a second, to hold `text`. */
export async function waitForPersistedText(app: App, text: string): Promise<void> {
  await expect.poll(() => readStorage(app, 'plain')).toContain(text);
}

/** Restarts the app with the API unreachable. The returned function makes it reachable again. */
export async function restartWithoutServer(app: App): Promise<() => Promise<void>> {
  await app.page.route(`${API_URL}/**`, (route) => route.abort());
  await app.page.reload();
  return () => app.page.unroute(`${API_URL}/**`);
}

/** Sends the app to the background or brings it back, as react-native-web's `AppState` sees it. */
export async function setAppVisibility(app: App, value: 'hidden' | 'visible'): Promise<void> {
  await app.page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}
