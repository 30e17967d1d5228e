import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AgentParamList } from '../screens/agent/screens';
import type { AuthParamList } from '../screens/auth/screens';
import type { DeliveryParamList } from '../screens/deliveries/screens';
import type { HelpParamList } from '../screens/help/screens';
import type { LegalParamList } from '../screens/legal/screens';
import type { NotificationParamList } from '../screens/notifications/screens';
import type { ProfileParamList } from '../screens/profile/screens';
import type { RewardParamList } from '../screens/rewards/screens';
import type { RouteParamList } from '../screens/routes/screens';
import type { StoreParamList } from '../screens/store/screens';
import type { WalletParamList } from '../screens/wallet/screens';

export type DelivererTabParamList = {
  Home: { routeId: string } | undefined;
  Deliveries: { tab: 'upcoming' | 'in_progress' | 'history' } | undefined;
  Routes: undefined;
  Wallet: undefined;
  Profile: undefined;
};

export type StoreTabParamList = {
  Orders: undefined;
  NewOrder: undefined;
  Scan: undefined;
  Store: undefined;
};

export type AgentTabParamList = {
  Inbox: undefined;
  Lookup: undefined;
  Profile: undefined;
};

export type RootParamList = {
  VerifyPhone: undefined;
  DelivererTabs: NavigatorScreenParams<DelivererTabParamList> | undefined;
  StoreTabs: NavigatorScreenParams<StoreTabParamList> | undefined;
  AgentTabs: NavigatorScreenParams<AgentTabParamList> | undefined;
} & AgentParamList &
  AuthParamList &
  DeliveryParamList &
  HelpParamList &
  LegalParamList &
  NotificationParamList &
  ProfileParamList &
  RewardParamList &
  RouteParamList &
  StoreParamList &
  WalletParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

/** The stack screens of one feature, by route name. */
export type ScreenGroup<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: ComponentType<ScreenProps<Name>>;
};

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends AppParamList {}
  }
}
