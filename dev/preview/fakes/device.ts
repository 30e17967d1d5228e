import { buildCallUrl, buildNavigationUrl } from 'cabas-mobile/src/adapters/linkUrls';
import type { Device } from 'cabas-mobile/src/adapters/types';
import { SchematicMap } from 'cabas-mobile/src/components/map/SchematicMap';
import { captureRef } from 'react-native-view-shot';

import { deviceLog, type RecordedShare } from '../controls';

import { DateTimePicker } from './DateTimePicker';
import { QrScanner } from './QrScanner';
import { backgroundLocation, location } from './location';
import { createFakePermission } from './permission';
import { pickers } from './pickers';

async function recordUrl(url: string): Promise<void> {
  deviceLog.openedUrls.push(url);
  console.info('Opened', url);
}

async function recordShare(share: RecordedShare): Promise<void> {
  deviceLog.shares.push(share);
  console.info('Shared', share);
}

export const fakeDevice: Device = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  location,
  backgroundLocation,
  camera: createFakePermission('camera', 'granted'),
  linking: {
    callPhone: (phone) => recordUrl(buildCallUrl(phone)),
    openNavigation: (address) => recordUrl(buildNavigationUrl(address, 'android')),
    openSettings: () => recordUrl('app-settings:'),
  },
  haptics: { playFeedback: (feedback) => void deviceLog.haptics.push(feedback) },
  clipboard: { copyText: async (text) => void deviceLog.copiedTexts.push(text) },
  sharing: {
    shareText: (text) => recordShare({ kind: 'text', text }),
    shareView: async (viewRef) =>
      recordShare({ kind: 'image', dataUri: await captureRef(viewRef, { result: 'data-uri' }) }),
    shareFile: (file) => recordShare({ kind: 'file', ...file }),
  },
  pickers,
  push: {
    ...createFakePermission('push', 'granted'),
    getToken: async () => ({ token: 'preview-push-token', platform: 'android' }),
    unregister: async () => undefined,
    subscribeToTaps(onTap) {
      window.tapNotification = onTap;
      return () => delete window.tapNotification;
    },
  },
  DateTimePicker,
  MapView: SchematicMap,
  QrScanner,
};
