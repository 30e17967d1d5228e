import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type {
  DateTimePickerProps,
  Device,
  Permission,
  PermissionState,
  QrScannerProps,
} from '../src/adapters/types';
import type { MapViewProps } from '../src/components/map/types';

export const NANTES_POSITION = { lat: 47.2184, lon: -1.5536 };

/** An `undetermined` permission is granted on request; any other state stays. */
export function createFakePermission(initialState: PermissionState): jest.Mocked<Permission> {
  let state = initialState;
  return {
    getPermission: jest.fn(async () => state),
    requestPermission: jest.fn(async () => (state = state === 'undetermined' ? 'granted' : state)),
  };
}

function createResolvingMock(value?: unknown): jest.Mock {
  return jest.fn().mockResolvedValue(value);
}

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function DateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isVisible ? <View testID="date-time-picker" {...props} /> : null;
}

/** Drive it with `fireEvent.changeText(screen.getByTestId('qr-scanner'), content)`. */
function QrScanner({ onScan }: QrScannerProps): ReactElement {
  return <TextInput testID="qr-scanner" onChangeText={onScan} />;
}

/** Read its props, or fire its events, through `screen.getByTestId('map')`. */
function MapView(props: MapViewProps): ReactElement {
  return <View {...props} testID="map" />;
}

export type FakeDevice = jest.MockedObject<Device>;

/** Every method is a Jest mock that succeeds. The background location permission is undetermined. */
export function createFakeDevice(): FakeDevice {
  const secureItems = new Map<string, string>();
  const device: Device = {
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    location: {
      ...createFakePermission('granted'),
      getPosition: createResolvingMock(NANTES_POSITION),
    },
    backgroundLocation: {
      ...createFakePermission('undetermined'),
      defineTask: jest.fn(),
      start: createResolvingMock(),
      stop: createResolvingMock(),
    },
    camera: createFakePermission('granted'),
    linking: {
      callPhone: createResolvingMock(),
      openNavigation: createResolvingMock(),
      openSettings: createResolvingMock(),
    },
    haptics: { playFeedback: jest.fn() },
    clipboard: { copyText: createResolvingMock() },
    sharing: {
      shareText: createResolvingMock(),
      shareView: createResolvingMock(),
      shareFile: createResolvingMock(),
    },
    pickers: { pickPhoto: createResolvingMock(null), pickDocument: createResolvingMock(null) },
    push: {
      ...createFakePermission('granted'),
      getToken: createResolvingMock(null),
      unregister: createResolvingMock(),
      subscribeToTaps: jest.fn(() => () => undefined),
    },
    DateTimePicker,
    MapView,
    QrScanner,
  };
  return jest.mocked(device);
}
