import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '../../test/fakeDevice';
import { getRequests, mockApi } from '../../test/mockApi';
import { buildUser } from '../../test/users';
import { useRestoredSession } from '../hooks/useRestoredSession';
import { api } from '../services/api';
import { readSession, writeSession } from '../services/sessionStorage';

import { DeviceContext } from './DeviceContext';
import { SessionProvider, useSession } from './SessionContext';

const SESSION = { token: 'first-token', user: buildUser() };

let device: FakeDevice;

function renderSession() {
  return renderHook(useSession, {
    wrapper: ({ children }) => (
      <DeviceContext value={device}>
        <SessionProvider initialSession={SESSION}>{children}</SessionProvider>
      </DeviceContext>
    ),
  }).result;
}

beforeEach(() => {
  device = createFakeDevice();
});

test('restores the session once a locked secure store can be read', async () => {
  await writeSession(device.secureStorage, SESSION);
  jest.mocked(device.secureStorage.getItem).mockRejectedValueOnce(new Error('Locked.'));

  const { result } = renderHook(() => useRestoredSession(device.secureStorage));

  await waitFor(() => expect(result.current).not.toBeUndefined());
  expect(result.current).toEqual(SESSION);
});

test('stores the session once a locked secure store can be written', async () => {
  jest.mocked(device.secureStorage.setItem).mockRejectedValueOnce(new Error('Locked.'));

  renderSession();

  await waitFor(async () => expect(await readSession(device.secureStorage)).toEqual(SESSION));
});

test('signOut revokes the token on the server', async () => {
  const session = renderSession();

  await act(async () => session.current.signOut());

  expect(getRequests('post', '/auth/logout')).toMatchObject([
    { headers: { Authorization: 'Bearer first-token' } },
  ]);
});

test('signOut erases the token and the recipients while offline', async () => {
  await device.secureStorage.setItem('recipients', '{"id":{}}');
  mockApi.onAny().networkError();
  const session = renderSession();

  await act(async () => session.current.signOut());

  expect(await readSession(device.secureStorage)).toBeNull();
  expect(await device.secureStorage.getItem('recipients')).toBeNull();
});

test('signOut while offline revokes the token at the reconnection', async () => {
  mockApi.onPost('/auth/logout').networkErrorOnce().onPost('/auth/logout').reply(204);
  const session = renderSession();
  await act(async () => session.current.signOut());

  await act(async () => onlineManager.setOnline(true));

  expect(getRequests('post', '/auth/logout')[1]?.headers?.Authorization).toBe('Bearer first-token');
});

test('signOut stops the location task and the pushes', async () => {
  const session = renderSession();

  await act(async () => session.current.signOut());

  expect(device.backgroundLocation.stop).toHaveBeenCalled();
  expect(device.push.unregister).toHaveBeenCalled();
});

test('a 401 ends the session and keeps who was signed in', async () => {
  mockApi.onGet('/account').reply(401, { code: 'unauthenticated', message: 'Log in.' });
  const session = renderSession();

  await act(() => api.get('/account').catch(() => undefined));

  expect(session.current).toMatchObject({ user: null, expiredUser: SESSION.user });
});

test("a 401 removes the account's delivered pushes", async () => {
  mockApi.onGet('/account').reply(401, { code: 'unauthenticated', message: 'Log in.' });
  renderSession();

  await act(() => api.get('/account').catch(() => undefined));

  expect(device.push.unregister).toHaveBeenCalled();
});

test("updateUser ignores another account's late response", () => {
  const session = renderSession();

  act(() => session.current.updateUser(buildUser({ id: 'other-user' })));

  expect(session.current.user).toEqual(SESSION.user);
});
