import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);

function buildResponse(request: object): Notifications.NotificationResponse {
  return { notification: { request } } as Notifications.NotificationResponse;
}

const FCM_RESPONSE = buildResponse({ content: { data: { notificationId: 'id-1' } } });
const APNS_RESPONSE = buildResponse({
  content: { data: null },
  trigger: { type: 'push', payload: { notificationId: 'id-1' } },
});

test('getToken returns the native token with the platform', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });

  expect(await push.getToken()).toEqual({ token: 'native-token', platform: Platform.OS });
});

test('getToken returns null when the request throws', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('No push credentials.'));

  expect(await push.getToken()).toBeNull();
});

test.each([
  ['FCM', FCM_RESPONSE],
  ['APNs', APNS_RESPONSE],
])('subscribeToTaps reports the %s tap that launched the app', (_, response) => {
  native.getLastNotificationResponse.mockReturnValue(response);
  const onTap = jest.fn();

  push.subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([['id-1']]);
});

test('subscribeToTaps reports the launch tap once when it also arrives as an event', () => {
  native.getLastNotificationResponse.mockReturnValue(FCM_RESPONSE);
  const onTap = jest.fn();
  push.subscribeToTaps(onTap);

  native.addNotificationResponseReceivedListener.mock.lastCall?.[0](FCM_RESPONSE);

  expect(onTap).toHaveBeenCalledTimes(1);
});

test('subscribeToTaps clears the launch tap, so that a later session does not get it', () => {
  native.getLastNotificationResponse.mockReturnValue(FCM_RESPONSE);

  push.subscribeToTaps(jest.fn());

  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
