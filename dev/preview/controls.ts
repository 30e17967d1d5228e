import type { HapticFeedback, PermissionState, TextFile } from 'cabas-mobile/src/adapters/types';

export type PermissionName = 'backgroundLocation' | 'camera' | 'location' | 'push';

/** Set as `window.previewOptions` before the page loads. */
export type PreviewOptions = {
  /** Defaults to `EXPO_PUBLIC_API_URL`, else to the page's host on port 8000. */
  apiUrl?: string;
  insets?: { top: number; bottom: number };
  fontScale?: number;
  /** Initial states. `undetermined` is granted on request; `denied` and `blocked` are not. */
  permissions?: Partial<Record<PermissionName, PermissionState>>;
};

export type RecordedShare =
  | { kind: 'text'; text: string }
  | { kind: 'image'; dataUri: string }
  | ({ kind: 'file' } & TextFile);

/** What the app asked the phone to do, as `window.deviceLog`. */
export type DeviceLog = {
  openedUrls: string[];
  shares: RecordedShare[];
  copiedTexts: string[];
  haptics: HapticFeedback[];
  isTrackingLocation: boolean;
};

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    deviceLog: DeviceLog;
    /** Simulates a tap on the push notification of `notificationId`. */
    tapNotification?: (notificationId: string) => void;
  }
}

export const previewOptions: PreviewOptions = window.previewOptions ?? {};

export const deviceLog: DeviceLog = {
  openedUrls: [],
  shares: [],
  copiedTexts: [],
  haptics: [],
  isTrackingLocation: false,
};

window.deviceLog = deviceLog;
