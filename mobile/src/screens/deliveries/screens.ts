import type { ScreenGroup } from '../../navigation/types';

import { ActiveDeliveryScreen } from './ActiveDeliveryScreen';
import { DeliveryDetailScreen } from './DeliveryDetailScreen';

export type DeliveryParamList = {
  DeliveryDetail: { deliveryId: string; routeId?: string; origin?: { lat: number; lon: number } };
  ActiveDelivery: { deliveryId: string; hasArrived?: boolean };
};

export const deliveryScreens: ScreenGroup<DeliveryParamList> = {
  DeliveryDetail: DeliveryDetailScreen,
  ActiveDelivery: ActiveDeliveryScreen,
};
