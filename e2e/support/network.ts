import type { Route } from '@playwright/test';

import { API_URL } from '../stack/settings';

import type { HttpMethod } from './api';
import type { App } from './app';

/** Matches "METHOD /path" without the query: `'GET /wallet'` or `/^POST .*\/book$/`. */
type Endpoint = `${HttpMethod} /${string}` | RegExp;

/** Ends an interception, so that requests reach the server again. */
type Restore = () => void;

async function interceptRequests(
  app: App,
  endpoint: Endpoint,
  handle: (route: Route) => Promise<void>,
): Promise<Restore> {
  let isActive = true;
  await app.page.route(`${API_URL}/**`, (route) => {
    const request = route.request();
    const target = `${request.method()} ${new URL(request.url()).pathname}`;
    const isMatch = typeof endpoint === 'string' ? endpoint === target : endpoint.test(target);
    return isActive && isMatch ? handle(route) : route.fallback();
  });
  return () => {
    isActive = false;
  };
}

/** Leaves the requests pending until the returned function is called. */
export async function holdRequests(app: App, endpoint: Endpoint): Promise<Restore> {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await interceptRequests(app, endpoint, (route) => released.then(() => route.fallback()));
  return release;
}

export function stubResponses(
  app: App,
  endpoint: Endpoint,
  json: object,
  status = 200,
): Promise<Restore> {
  return interceptRequests(app, endpoint, (route) => route.fulfill({ json, status }));
}

export function stubEmptyList(app: App, endpoint: Endpoint): Promise<Restore> {
  return stubResponses(app, endpoint, { results: [], next: null });
}

/** Answers with a 500 that has no body, as a proxy does when the server is down. */
export function failRequests(app: App, endpoint: Endpoint): Promise<Restore> {
  return interceptRequests(app, endpoint, (route) => route.fulfill({ status: 500 }));
}

/** Lets the server process the requests, then drops the connection before the response. */
export function dropResponses(app: App, endpoint: Endpoint): Promise<Restore> {
  return interceptRequests(app, endpoint, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

export async function setOffline(app: App, isOffline: boolean): Promise<void> {
  await app.page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's emulation does not always fire.
  await app.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}
