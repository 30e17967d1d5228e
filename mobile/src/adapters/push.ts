import * as Notifications from 'expo-notifications';

import { i18n } from '../locales/i18n';

import { getPermissionState } from './permissionState';
import { PHONE_PLATFORM } from './phonePlatform';
import type { Push } from './types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 shows the permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (PHONE_PLATFORM !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: i18n.t('shell.pushChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Custom fields are in `content.data` for FCM, and in the trigger's payload for APNs. */
function getNotificationId({ content, trigger }: Notifications.NotificationRequest): unknown {
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return content.data?.notificationId ?? payload?.notificationId;
}

export const push: Push = {
  getPermission: () => Notifications.getPermissionsAsync().then(getPermissionState),

  async requestPermission() {
    await createAndroidChannel();
    return getPermissionState(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    try {
      await createAndroidChannel();
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: PHONE_PLATFORM };
    } catch {
      // Expo Go and builds without push credentials have no token.
      return null;
    }
  },

  async unregister() {
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  subscribeToTaps(onTap) {
    let lastNotificationId: string | undefined;

    // The tap that launches the app can arrive both as the last response and as an event.
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const notificationId = getNotificationId(response.notification.request);
      if (typeof notificationId !== 'string' || notificationId === lastNotificationId) return;
      lastNotificationId = notificationId;
      onTap(notificationId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
