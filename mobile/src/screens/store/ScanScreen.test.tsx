import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFakeDevice,
  createFakePermission,
  getRequests,
  goOffline,
  mockApi,
  renderScreen,
} from '../../../test';
import { buildOrder, STAFF } from '../../../test/storeOrders';

import { ScanScreen } from './ScanScreen';

const REFUSAL = { code: 'pickup_not_found', message: 'This QR code is not for your store.' };

beforeEach(() => {
  mockApi.onPost('/store/pickups', { pickupToken: 'valid' }).reply(200, buildOrder());
  mockApi.onPost('/store/pickups', { pickupToken: 'foreign' }).reply(404, REFUSAL);
});

async function scanFrames(...contents: string[]): Promise<void> {
  const scanner = await screen.findByTestId('qr-scanner');
  act(() => contents.forEach((content) => fireEvent.changeText(scanner, content)));
}

test('sends one request when the scanner fires five times', async () => {
  renderScreen(ScanScreen, { user: STAFF });

  await scanFrames('valid', 'valid', 'valid', 'valid', 'valid');

  await screen.findByText('Pickup confirmed');
  expect(getRequests('post', '/store/pickups')).toHaveLength(1);
});

test('plays the error feedback and shows the reason of a refusal', async () => {
  const { device } = renderScreen(ScanScreen, { user: STAFF });

  await scanFrames('foreign');

  expect(await screen.findByText(REFUSAL.message)).toBeOnTheScreen();
  expect(device.haptics.playFeedback).toHaveBeenCalledWith('error');
});

test('accepts the next scan after a refusal', async () => {
  renderScreen(ScanScreen, { user: STAFF });
  await scanFrames('foreign');

  fireEvent.press(await screen.findByRole('button', { name: 'Scan again' }));
  await scanFrames('valid');

  expect(await screen.findByText('Order 48213')).toBeOnTheScreen();
});

test('starts the camera once its permission is granted', async () => {
  const device = createFakeDevice();
  device.camera = createFakePermission('undetermined');
  renderScreen(ScanScreen, { user: STAFF, device });

  fireEvent.press(await screen.findByRole('button', { name: 'Allow the camera' }));

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test('opens the settings when the camera is blocked', async () => {
  const device = createFakeDevice();
  device.camera = createFakePermission('blocked');
  renderScreen(ScanScreen, { user: STAFF, device });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(device.linking.openSettings).toHaveBeenCalled();
});

test('stops the camera while offline', async () => {
  renderScreen(ScanScreen, { user: STAFF });
  await screen.findByTestId('qr-scanner');

  goOffline();

  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});
