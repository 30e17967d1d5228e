import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/DeviceContext';
import { getNotificationAction } from '../navigation/notificationTargets';

import { useMarkNotificationRead } from './queries/notifications';

/** Opens the subject of a tapped push. A push carries only an id, which the server resolves. */
export function useNotificationTaps(): void {
  const { push } = useDevice();
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();

  const openNotification = useEffectEvent((notificationId: string) =>
    markRead.mutate(notificationId, {
      onSuccess: (notification) => navigation.dispatch(getNotificationAction(notification)),
      onError(error) {
        // A 404 is a push for an account that used this phone earlier.
        if (error.status !== 404) navigation.navigate('Notifications');
      },
    }),
  );

  useEffect(() => push.subscribeToTaps((id) => openNotification(id)), [push]);
}
