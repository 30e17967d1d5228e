import { helpScreens } from '../screens/help/screens';
import { legalScreens } from '../screens/legal/screens';
import { notificationScreens } from '../screens/notifications/screens';
import { profileScreens } from '../screens/profile/screens';

/** The stack screens that every signed-in role reaches. */
export const signedInScreens = {
  ...helpScreens,
  ...legalScreens,
  ...notificationScreens,
  ...profileScreens,
};
