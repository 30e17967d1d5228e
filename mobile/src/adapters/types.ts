import type { ComponentType, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

import type { MapViewProps } from '../components/map/types';

export type Position = { lat: number; lon: number };

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type Permission = {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
};

/** Every method can reject while the phone is locked. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type ForegroundLocation = Permission & {
  /** Rejects when location services are off or no position arrives before the timeout. */
  getPosition: () => Promise<Position>;
};

export type BackgroundLocation = Permission & {
  /** Must be called at module scope: the system can start the task without mounting the app. */
  defineTask: (onPosition: (position: Position) => Promise<void>) => void;
  /** `notice` is the persistent notification that Android shows while the task runs. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
};

export type QrScannerProps = {
  /** Called for every camera frame that holds a code, so several times for one scan. */
  onScan: (content: string) => void;
  style?: StyleProp<ViewStyle>;
};

export type DateTimePickerProps = {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  date?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
};

/** Every method rejects when no installed app handles the request. */
export type Linking = {
  callPhone: (phone: string) => Promise<void>;
  /** Opens the maps app with `address` (street, postal code and town) as the destination. */
  openNavigation: (address: string) => Promise<void>;
  openSettings: () => Promise<void>;
};

export type HapticFeedback = 'success' | 'error' | 'selection';

export type TextFile = { name: string; mimeType: string; content: string };

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Shares the view as a PNG image. On Android the view needs `collapsable={false}`. */
  shareView: (viewRef: RefObject<View | null>) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
};

/** A value that the platform's `FormData` uploads as a file. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export type PickedFile = { name: string; uri: string; part: FilePart };

export type PhotoSource = 'camera' | 'library';

export type Pickers = {
  /** Resolves to a downscaled JPEG, or null on cancellation. `camera` needs `camera`'s permission. */
  pickPhoto: (source: PhotoSource) => Promise<PickedFile | null>;
  /** Resolves to null on cancellation. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedFile | null>;
};

export type PushToken = { token: string; platform: 'ios' | 'android' };

export type Push = Permission & {
  /** Resolves to null when this build or phone cannot receive remote notifications. */
  getToken: () => Promise<PushToken | null>;
  /** Invalidates the token and removes the delivered notifications. */
  unregister: () => Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscriber. */
  subscribeToTaps: (onTap: (notificationId: string) => void) => () => void;
};

/** Everything that only a phone provides. The entry point passes it to `App`. */
export type Device = {
  secureStorage: SecureStorage;
  location: ForegroundLocation;
  backgroundLocation: BackgroundLocation;
  camera: Permission;
  linking: Linking;
  haptics: { playFeedback: (feedback: HapticFeedback) => void };
  clipboard: { copyText: (text: string) => Promise<void> };
  sharing: Sharing;
  pickers: Pickers;
  push: Push;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
};
