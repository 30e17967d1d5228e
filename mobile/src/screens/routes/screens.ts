import type { ScreenGroup } from '../../navigation/types';

import { RouteFormScreen } from './RouteFormScreen';

export type RouteParamList = {
  RouteForm: { routeId: string } | undefined;
};

export const routeScreens: ScreenGroup<RouteParamList> = {
  RouteForm: RouteFormScreen,
};
