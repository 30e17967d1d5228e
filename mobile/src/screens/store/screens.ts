import type { ScreenGroup } from '../../navigation/types';

import { EditOrderScreen } from './EditOrderScreen';
import { ImportOrdersScreen } from './ImportOrdersScreen';
import { OrderDetailScreen } from './OrderDetailScreen';
import { RateDelivererScreen } from './RateDelivererScreen';
import { RepublishOrderScreen } from './RepublishOrderScreen';
import { StatementScreen } from './StatementScreen';

export type StoreParamList = {
  OrderDetail: { deliveryId: string };
  EditOrder: { deliveryId: string };
  RepublishOrder: { deliveryId: string };
  RateDeliverer: { deliveryId: string };
  ImportOrders: undefined;
  Statement: undefined;
};

export const storeScreens: ScreenGroup<StoreParamList> = {
  OrderDetail: OrderDetailScreen,
  EditOrder: EditOrderScreen,
  RepublishOrder: RepublishOrderScreen,
  RateDeliverer: RateDelivererScreen,
  ImportOrders: ImportOrdersScreen,
  Statement: StatementScreen,
};
