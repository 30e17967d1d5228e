import * as Clipboard from 'expo-clipboard';

import type { Device } from './types';

export const clipboard: Device['clipboard'] = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
