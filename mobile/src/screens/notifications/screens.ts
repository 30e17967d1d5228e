import type { ScreenGroup } from '../../navigation/types';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenGroup<NotificationParamList> = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
