import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { Notification } from '../hooks/queries/notifications';

import type { DelivererTabParamList, RootParamList } from './types';

function openScreen<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}

function openDelivererTab(screen: keyof DelivererTabParamList): NavigationAction {
  return CommonActions.navigate('DelivererTabs', { screen }, { pop: true });
}

/** Returns the navigation to the subject of `notification`. */
export function getNotificationAction(notification: Notification): NavigationAction {
  const subjectId = notification.subjectId ?? '';
  switch (notification.kind) {
    case 'route_alert':
      return openScreen('DeliveryDetail', {
        deliveryId: subjectId,
        routeId: notification.routeId ?? undefined,
      });
    case 'order_ready':
    case 'pickup_reminder':
    case 'pickup_confirmed':
    case 'booking_cancelled':
    case 'booking_expired':
    case 'delivery_failed':
    case 'handover_unlocked':
      return openScreen('ActiveDelivery', { deliveryId: subjectId });
    case 'booking_released':
      return openDelivererTab('Deliveries');
    case 'tip_received':
    case 'referral_bonus':
    case 'wallet_adjusted':
    case 'bank_account_changed':
      return openDelivererTab('Wallet');
    case 'withdrawal_paid':
    case 'withdrawal_failed':
      return openScreen('TransferStatus', { transactionId: subjectId });
    case 'account_suspended':
    case 'account_reinstated':
      return openDelivererTab('Profile');
    case 'badge_earned':
      return openScreen('Badges', undefined);
    case 'support_reply':
      return openScreen('Chat', undefined);
    case 'support_request':
      return openScreen('AgentThread', { threadId: subjectId });
    case 'order_booked':
    case 'order_released':
    case 'order_collected':
    case 'order_delivered':
    case 'order_failed':
    case 'order_expired':
    case 'order_cancelled':
    case 'order_unbooked':
      return openScreen('OrderDetail', { deliveryId: subjectId });
    default:
      // A kind that a newer server added.
      return openScreen('Notifications', undefined);
  }
}
