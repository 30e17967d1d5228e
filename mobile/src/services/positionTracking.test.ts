import { createFakeDevice, type FakeDevice, NANTES_POSITION } from '../../test/fakeDevice';
import { getRequests, mockApi } from '../../test/mockApi';
import { buildUser } from '../../test/users';

import { reportPosition, startTracking } from './positionTracking';
import { writeSession } from './sessionStorage';

const FIRST_PATH = '/deliveries/first/position';
const SECOND_PATH = '/deliveries/second/position';

let device: FakeDevice;

beforeEach(async () => {
  device = createFakeDevice();
  await writeSession(device.secureStorage, { token: 'stored-token', user: buildUser() });
  await startTracking(device, ['first', 'second']);
});

test('sends the position for each delivery with the stored token', async () => {
  mockApi.onPost().reply(204);

  await reportPosition(device, NANTES_POSITION);

  const expectedRequest = {
    data: JSON.stringify(NANTES_POSITION),
    headers: { Authorization: 'Bearer stored-token' },
  };
  expect(getRequests('post', FIRST_PATH)).toMatchObject([expectedRequest]);
  expect(getRequests('post', SECOND_PATH)).toMatchObject([expectedRequest]);
});

test.each([401, 404, 409])('stops the task when every delivery returns %i', async (status) => {
  mockApi.onPost().reply(status, { code: 'refused', message: 'Refused.' });

  await reportPosition(device, NANTES_POSITION);

  expect(device.backgroundLocation.stop).toHaveBeenCalled();
});

test('keeps the task while one delivery accepts positions', async () => {
  mockApi.onPost(FIRST_PATH).reply(409).onPost(SECOND_PATH).reply(204);

  await reportPosition(device, NANTES_POSITION);

  expect(device.backgroundLocation.stop).not.toHaveBeenCalled();
});

test('keeps the task while the server is unreachable', async () => {
  mockApi.onPost().networkError();

  await reportPosition(device, NANTES_POSITION);

  expect(device.backgroundLocation.stop).not.toHaveBeenCalled();
});

test('keeps the task while the secure store is locked', async () => {
  jest.mocked(device.secureStorage.getItem).mockRejectedValue(new Error('Locked.'));

  await reportPosition(device, NANTES_POSITION);

  expect(device.backgroundLocation.stop).not.toHaveBeenCalled();
});

test('stops the task and sends nothing after logout', async () => {
  await writeSession(device.secureStorage, null);

  await reportPosition(device, NANTES_POSITION);

  expect(device.backgroundLocation.stop).toHaveBeenCalled();
  expect(mockApi.history).toHaveLength(0);
});
