import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { getRequests, mockApi } from '../../test/mockApi';
import { i18n } from '../locales/i18n';

import { api } from './api';
import { ApiError } from './apiError';
import { getApiUrl } from './apiUrl';
import { monitorConnectivity } from './connectivity';
import { setFormErrors } from './formErrors';
import { setCredentials } from './httpClient';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const UNAUTHENTICATED_BODY = { code: 'unauthenticated', message: 'Log in.' };

afterEach(() => {
  setCredentials(null);
  jest.useRealTimers();
});

describe('api', () => {
  test('sends the token, the language and a 10-second timeout', async () => {
    await i18n.changeLanguage('fr');
    setCredentials({ token: 'abc', onRevoked: jest.fn() });
    mockApi.onGet('/account').reply(200);

    await api.get('/account');

    expect(getRequests('get', '/account')[0]).toMatchObject({
      headers: { Authorization: 'Bearer abc', 'Accept-Language': 'fr' },
      timeout: 10_000,
    });
  });

  test('encodes path parameters', async () => {
    mockApi.onPost('/notifications/a%2Fb/read').reply(200, { id: 'a/b' });

    const notification = await api.post('/notifications/{id}/read', { path: { id: 'a/b' } });

    expect(notification.id).toBe('a/b');
  });

  test("throws the server's code and message on a refusal", async () => {
    mockApi.onGet('/account').reply(409, { code: 'already_booked', message: 'Already taken' });

    await expect(api.get('/account')).rejects.toMatchObject({
      status: 409,
      code: 'already_booked',
      message: 'Already taken',
    });
  });

  test('reports a 401 for the current token as a revocation', async () => {
    const onRevoked = jest.fn();
    setCredentials({ token: 'abc', onRevoked });
    mockApi.onGet('/account').reply(401, UNAUTHENTICATED_BODY);

    await expect(api.get('/account')).rejects.toThrow(ApiError);

    expect(onRevoked).toHaveBeenCalled();
  });

  test('ignores a late 401 for an earlier token', async () => {
    const onRevoked = jest.fn();
    setCredentials({ token: 'old', onRevoked });
    mockApi.onGet('/account').reply(() => {
      setCredentials({ token: 'new', onRevoked });
      return [401, UNAUTHENTICATED_BODY];
    });

    await expect(api.get('/account')).rejects.toThrow(ApiError);

    expect(onRevoked).not.toHaveBeenCalled();
  });
});

describe('connectivity', () => {
  test('goes offline when a request times out', async () => {
    mockApi.onGet('/account').timeout();

    await expect(api.get('/account')).rejects.toMatchObject({ isUnreachable: true });

    expect(onlineManager.isOnline()).toBe(false);
  });

  test.each([
    [500, true],
    [502, false],
  ])('after a bare %i, online is %s', async (status, isOnline) => {
    mockApi.onGet('/account').reply(status);

    await expect(api.get('/account')).rejects.toThrow(ApiError);

    expect(onlineManager.isOnline()).toBe(isOnline);
  });

  test('goes offline when the phone loses its network', () => {
    const stopMonitoring = monitorConnectivity();

    (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected: false });

    expect(onlineManager.isOnline()).toBe(false);
    stopMonitoring();
  });

  test('goes online by itself when the server responds again', async () => {
    jest.useFakeTimers();
    const stopMonitoring = monitorConnectivity();
    onlineManager.setOnline(false);
    mockApi.onGet('/health').reply(200);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(onlineManager.isOnline()).toBe(true);
    stopMonitoring();
  });
});

describe('setFormErrors', () => {
  function listFormErrors(fieldErrors?: Record<string, string[]>): [string, string][] {
    const form = { getValues: jest.fn().mockReturnValue({ tip: '' }), setError: jest.fn() };
    const error = new ApiError({ status: 422, code: 'invalid', message: 'Refused.', fieldErrors });
    setFormErrors<{ tip: string }>(form, error, { tipCents: 'tip' });
    return form.setError.mock.calls.map(([name, { message }]) => [name, message]);
  }

  test('sets a field error on the mapped field', () => {
    expect(listFormErrors({ tipCents: ['Too low.'] })).toEqual([['tip', 'Too low.']]);
  });

  test('sets the error of an unknown field on the root', () => {
    expect(listFormErrors({ lat: ['Too far.'] })).toEqual([['root', 'Too far.']]);
  });

  test('sets the message on the root when there is no field error', () => {
    expect(listFormErrors()).toEqual([['root', 'Refused.']]);
  });
});

describe('getApiUrl', () => {
  test('returns the configured address', () => {
    Object.assign(Constants, { expoConfig: { extra: { apiUrl: 'https://api.example.com/' } } });

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  test("defaults to port 8000 of Metro's host", () => {
    Object.assign(Constants, { expoConfig: { hostUri: '192.168.1.20:8081' } });

    expect(getApiUrl()).toBe('http://192.168.1.20:8000');
  });
});
