import type { ScreenGroup } from '../../navigation/types';

import { OrderDetailScreen } from './OrderDetailScreen';

export type StoreParamList = {
  OrderDetail: { deliveryId: string };
};

export const storeScreens: ScreenGroup<StoreParamList> = {
  OrderDetail: OrderDetailScreen,
};
