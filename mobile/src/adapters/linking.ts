import * as ExpoLinking from 'expo-linking';

import { buildCallUrl, buildNavigationUrl } from './linkUrls';
import { PHONE_PLATFORM } from './phonePlatform';
import type { Linking } from './types';

async function openUrl(url: string): Promise<void> {
  await ExpoLinking.openURL(url);
}

export const linking: Linking = {
  callPhone: (phone) => openUrl(buildCallUrl(phone)),
  openNavigation: (address) => openUrl(buildNavigationUrl(address, PHONE_PLATFORM)),
  openSettings: () => ExpoLinking.openSettings(),
};
