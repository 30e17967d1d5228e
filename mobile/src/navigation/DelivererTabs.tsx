import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/navigation/TabBar';
import { MyDeliveriesScreen } from '../screens/deliveries/MyDeliveriesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { NewBadgeBanner } from '../screens/rewards/NewBadgeBanner';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';

import { buildTabOptions, tabNavigatorProps } from './tabOptions';
import type { DelivererTabParamList } from './types';

const Tab = createBottomTabNavigator<DelivererTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <NewBadgeBanner />
      <TabBar {...props} />
    </>
  );
}

export function DelivererTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator {...tabNavigatorProps} tabBar={renderTabBar}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('shell.tabs.home'), House)}
      />
      <Tab.Screen
        name="Deliveries"
        component={MyDeliveriesScreen}
        options={buildTabOptions(t('shell.tabs.deliveries'), Package)}
      />
      <Tab.Screen
        name="Routes"
        component={RoutesScreen}
        options={buildTabOptions(t('shell.tabs.routes'), Route)}
      />
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={buildTabOptions(t('shell.tabs.wallet'), Wallet)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(t('shell.tabs.profile'), User)}
      />
    </Tab.Navigator>
  );
}
