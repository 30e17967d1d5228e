import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewOrderScreen } from '../screens/store/NewOrderScreen';
import { OrdersScreen } from '../screens/store/OrdersScreen';
import { ScanScreen } from '../screens/store/ScanScreen';
import { StoreScreen } from '../screens/store/StoreScreen';

import { buildTabOptions, tabNavigatorProps } from './tabOptions';
import type { StoreTabParamList } from './types';

const Tab = createBottomTabNavigator<StoreTabParamList>();

export function StoreTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator {...tabNavigatorProps}>
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={buildTabOptions(t('shell.tabs.orders'), ClipboardList)}
      />
      <Tab.Screen
        name="NewOrder"
        component={NewOrderScreen}
        options={buildTabOptions(t('shell.tabs.newOrder'), CirclePlus)}
      />
      <Tab.Screen
        name="Scan"
        component={ScanScreen}
        options={buildTabOptions(t('shell.tabs.scan'), ScanLine)}
      />
      <Tab.Screen
        name="Store"
        component={StoreScreen}
        options={buildTabOptions(t('shell.tabs.store'), Store)}
      />
    </Tab.Navigator>
  );
}
