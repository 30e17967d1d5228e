import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';

import { TabBar } from '../components/navigation/TabBar';
import { Icon } from '../components/ui/Icon';

export const tabNavigatorProps = {
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
};

export function buildTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon icon={icon} color={color} size={size} /> };
}
