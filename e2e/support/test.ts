import { test as base, type BrowserContext, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { PreviewOptions } from '../../dev/preview/controls';
import { en } from '../../mobile/src/locales/en';
import { fr } from '../../mobile/src/locales/fr';
import { API_URL, PREVIEW_URL } from '../stack/settings';

import type { Account } from './accounts';
import { callApi } from './api';
import { App } from './app';
import type { Position } from './stores';

export type PhoneOptions = Pick<PreviewOptions, 'fontScale' | 'insets'>;

type OpenAppOptions = Pick<PreviewOptions, 'permissions'> & {
  /** Starts signed in as this account. */
  account?: Account;
  /** Grants the location permission. Without it, the browser denies the location. */
  position?: Position;
  timezoneId?: string;
  /** Opens a server-rendered page instead of the app. */
  url?: string;
  /** Runs before the first request, for instance to intercept it. */
  beforeLoad?: (app: App) => Promise<unknown>;
};

type Fixtures = {
  /** Opens the app in a new browser context, so each call is another phone. */
  openApp: (options?: OpenAppOptions) => Promise<App>;
  /** Translates a key of the app's catalogues into the project's language. */
  t: TFunction;
};

async function createSessionStorageItem(
  account: Account,
): Promise<{ name: string; value: string }> {
  const user = await callApi<object>('GET', '/account', { account });
  return { name: 'secure.session', value: JSON.stringify({ token: account.token, user }) };
}

export const test = base.extend<PhoneOptions & Fixtures>({
  fontScale: [undefined, { option: true }],
  insets: [undefined, { option: true }],

  openApp: async ({ browser, fontScale, insets }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async ({ account, position, permissions, timezoneId, url, beforeLoad } = {}) => {
      const localStorage = account ? [await createSessionStorageItem(account)] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
        ...(timezoneId && { timezoneId }),
      });
      contexts.push(context);
      context.on('weberror', (error) => pageErrors.push(error.error().stack ?? `${error.error()}`));
      await context.addInitScript(
        (options) => {
          window.previewOptions = options;
        },
        { apiUrl: API_URL, fontScale, insets, permissions },
      );

      const app = new App(await context.newPage());
      if (position) await app.setPosition(position);
      await beforeLoad?.(app);
      await app.page.goto(url ?? '/');
      return app;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'Uncaught errors in the app').toEqual([]);
  },

  t: async ({ locale }, provide) => {
    const t = await createInstance().init({
      resources: { en: { translation: en }, fr: { translation: fr } },
      lng: locale,
      interpolation: { escapeValue: false },
    });
    await provide(t);
  },
});
