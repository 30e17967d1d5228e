import type { ScreenGroup } from '../../navigation/types';

import { ChatScreen } from './ChatScreen';
import { HelpScreen } from './HelpScreen';

export type HelpParamList = {
  Help: undefined;
  Chat: { deliveryId?: string } | undefined;
};

export const helpScreens: ScreenGroup<HelpParamList> = {
  Help: HelpScreen,
  Chat: ChatScreen,
};
