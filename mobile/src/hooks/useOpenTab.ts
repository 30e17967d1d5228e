import { StackActions, useNavigation } from '@react-navigation/native';

import type { DelivererTabParamList } from '../navigation/types';

type OpenTab = <Name extends keyof DelivererTabParamList>(
  screen: Name,
  params?: DelivererTabParamList[Name],
) => void;

/** Returns a function that closes the stacked screens and shows a bottom tab with its filters. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.dispatch(StackActions.popTo('DelivererTabs', { screen, params, merge: true }));
}
