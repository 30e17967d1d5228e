import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { getLanguage } from '../locales/i18n';

import { convertAxiosError } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;

type Credentials = { token: string; onRevoked: () => void };

let credentials: Credentials | null = null;

/** Sets the token of later requests. `onRevoked` is called when the server answers it with 401. */
export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

export function buildAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `status=a&status=b`, which is how Django reads them.
  paramsSerializer: { indexes: null },
  formSerializer: { indexes: null },
});

httpClient.interceptors.request.use((config) => {
  config.headers['Accept-Language'] = getLanguage();
  if (credentials) config.headers.Authorization ??= buildAuthorization(credentials.token);
  return config;
});

httpClient.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  (error: unknown) => {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) throw error;

    const apiError = convertAxiosError(error);
    onlineManager.setOnline(!apiError.isUnreachable);
    // A late 401 for an earlier token must not end the current session.
    const sentAuthorization = error.config?.headers.Authorization;
    if (
      apiError.status === 401 &&
      credentials &&
      sentAuthorization === buildAuthorization(credentials.token)
    ) {
      credentials.onRevoked();
    }
    throw apiError;
  },
);
