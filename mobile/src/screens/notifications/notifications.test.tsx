import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildPage,
  createFakeDevice,
  createFakePermission,
  getRequestBodies,
  getRequests,
  goOffline,
  mockApi,
  renderScreen,
} from '../../../test';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import type { Notification } from '../../hooks/queries/notifications';
import { useNotificationTaps } from '../../hooks/useNotificationTaps';
import { usePushRegistration } from '../../hooks/usePushRegistration';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

const ORDER_READY: Notification = {
  id: 'notification-1',
  kind: 'order_ready',
  title: 'Order ready for pickup',
  body: 'Order 48213 is waiting for you.',
  subjectId: 'delivery-1',
  routeId: null,
  readAt: null,
  createdAt: '2027-01-05T16:30:00Z',
};
const READ_PATH = '/notifications/notification-1/read';
const ACTIVE_DELIVERY_ROUTE = { name: 'ActiveDelivery', params: { deliveryId: 'delivery-1' } };

function mockInbox(notification: Notification): void {
  mockApi.onGet('/notifications').reply(200, buildPage([notification]));
  mockApi.onGet('/notifications/summary').reply(200, { notificationCount: 1, chatMessageCount: 2 });
}

describe('inbox', () => {
  test('marks a pressed notification as read', async () => {
    mockInbox(ORDER_READY);
    renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByRole('button', { name: /^Unread\. Order ready/ }));

    await waitFor(() => expect(getRequests('post', READ_PATH)).toHaveLength(1));
  });

  test('opens a route alert in the view of its route', async () => {
    mockInbox({ ...ORDER_READY, kind: 'route_alert', routeId: 'route-1' });
    const { getCurrentRoute } = renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByText(ORDER_READY.title));

    expect(getCurrentRoute()).toEqual({
      name: 'DeliveryDetail',
      params: { deliveryId: 'delivery-1', routeId: 'route-1' },
    });
  });

  test('keeps its rows under the offline banner when a refetch fails', async () => {
    mockInbox(ORDER_READY);
    const { queryClient } = renderScreen(NotificationsScreen);
    await screen.findByText(ORDER_READY.title);

    goOffline();
    await act(() => queryClient.refetchQueries());

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText(ORDER_READY.title)).toBeOnTheScreen();
  });

  test('the header buttons name their unread counts', async () => {
    mockInbox(ORDER_READY);

    renderScreen(HeaderActions);

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat with support, 2 unread')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  const SWITCH_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';
  const SETTINGS = { deliveries: true, routes: true, wallet: true, rewards: true, support: true };

  beforeEach(() => {
    mockApi.onGet('/notifications/settings').reply(200, SETTINGS);
  });

  test('sends only the switched category', async () => {
    renderScreen(NotificationSettingsScreen);

    fireEvent(await screen.findByLabelText('Route alerts'), 'valueChange', false);

    await waitFor(() =>
      expect(getRequestBodies('patch', '/notifications/settings')).toEqual([{ routes: false }]),
    );
  });

  test('restores the switch and shows the error when the save fails', async () => {
    mockApi.onPatch('/notifications/settings').reply(500);
    renderScreen(NotificationSettingsScreen);

    fireEvent(await screen.findByLabelText('Route alerts'), 'valueChange', false);

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.getByLabelText('Route alerts')).toHaveProp(SWITCH_VALUE_PROP, true),
    );
  });

  test('lists only the categories of the role', async () => {
    renderScreen(NotificationSettingsScreen, { user: { role: 'retailer_staff' } });

    expect(await screen.findByLabelText('Orders')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Wallet')).toBeNull();
  });

  test('opens the system settings when the permission is blocked', async () => {
    const device = createFakeDevice();
    Object.assign(device.push, createFakePermission('blocked'));
    renderScreen(NotificationSettingsScreen, { device });

    fireEvent.press(await screen.findByText('Open settings'));

    expect(device.linking.openSettings).toHaveBeenCalled();
  });
});

describe('push', () => {
  function PushEffects(): null {
    usePushRegistration();
    useNotificationTaps();
    return null;
  }

  function launchFromTap() {
    const device = createFakeDevice();
    jest.mocked(device.push.subscribeToTaps).mockImplementation((onTap) => {
      onTap(ORDER_READY.id);
      return () => undefined;
    });
    return renderScreen(PushEffects, { device });
  }

  test("registers the phone's token", async () => {
    const device = createFakeDevice();
    const pushToken = { token: 'native-token', platform: 'ios' } as const;
    jest.mocked(device.push.getToken).mockResolvedValue(pushToken);

    renderScreen(PushEffects, { device });

    await waitFor(() =>
      expect(getRequestBodies('put', '/notifications/device')).toEqual([pushToken]),
    );
  });

  test('the tap that launched the app opens its delivery once', async () => {
    mockApi.onPost(READ_PATH).reply(200, ORDER_READY);

    const { getCurrentRoute } = launchFromTap();

    await waitFor(() => expect(getCurrentRoute()).toEqual(ACTIVE_DELIVERY_ROUTE));
    expect(getRequests('post', READ_PATH)).toHaveLength(1);
  });

  test('a tap opens the inbox while offline', async () => {
    mockApi.onPost(READ_PATH).networkError();

    const { getCurrentRoute } = launchFromTap();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Notifications'));
  });

  test("a tap on another account's push opens nothing", async () => {
    mockApi.onPost(READ_PATH).reply(404, { code: 'not_found', message: 'Not found.' });

    const { getCurrentRoute, queryClient } = launchFromTap();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getCurrentRoute().name).toBe('Tested');
  });
});
