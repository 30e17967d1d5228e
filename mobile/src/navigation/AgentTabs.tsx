import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxScreen } from '../screens/agent/InboxScreen';
import { LookupScreen } from '../screens/agent/LookupScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

import { buildTabOptions, tabNavigatorProps } from './tabOptions';
import type { AgentTabParamList } from './types';

const Tab = createBottomTabNavigator<AgentTabParamList>();

export function AgentTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator {...tabNavigatorProps}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={buildTabOptions(t('shell.tabs.inbox'), Inbox)}
      />
      <Tab.Screen
        name="Lookup"
        component={LookupScreen}
        options={buildTabOptions(t('shell.tabs.lookup'), Search)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(t('shell.tabs.profile'), User)}
      />
    </Tab.Navigator>
  );
}
