import type { AxiosRequestConfig } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { Page } from '../src/services/api';
import { httpClient } from '../src/services/httpClient';

/** A request without a handler gets a 404. A later handler for a URL replaces the earlier one. */
export const mockApi = new AxiosMockAdapter(httpClient);

beforeEach(() => {
  mockApi.reset();
  mockApi.onGet('/notifications/summary').reply(200, { notificationCount: 0, chatMessageCount: 0 });
});

export function buildPage<Item>(results: Item[], next: string | null = null): Page<Item> {
  return { results, next };
}

export function getRequests(method: string, url: string): AxiosRequestConfig[] {
  return mockApi.history.filter((request) => request.method === method && request.url === url);
}

/** The parsed JSON bodies of the requests sent so far. */
export function getRequestBodies(method: string, url: string): unknown[] {
  return getRequests(method, url).map(({ data }) => (data ? JSON.parse(data) : undefined));
}
