import type {
  BackgroundLocation,
  ForegroundLocation,
  Permission,
  PermissionState,
  Position,
} from 'cabas-mobile/src/adapters/types';

import { deviceLog, previewOptions } from '../controls';

import { createFakePermission } from './permission';

const POSITION_TIMEOUT_MS = 5_000;
const BROWSER_PERMISSION_STATES = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
} as const;

function convertPosition({ coords }: GeolocationPosition): Position {
  return { lat: coords.latitude, lon: coords.longitude };
}

function getPosition(): Promise<Position> {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      timeout: POSITION_TIMEOUT_MS,
      maximumAge: Infinity,
    }),
  ).then(convertPosition);
}

async function getBrowserPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return BROWSER_PERMISSION_STATES[state];
}

const browserPermission: Permission = {
  getPermission: getBrowserPermission,
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      async () => ((await getBrowserPermission()) === 'granted' ? 'granted' : 'blocked'),
    ),
};

export const location: ForegroundLocation = {
  ...(previewOptions.permissions?.location
    ? createFakePermission('location', 'granted')
    : browserPermission),
  getPosition,
};

let handlePosition: (position: Position) => Promise<void>;
let watchId = 0;

export const backgroundLocation: BackgroundLocation = {
  ...createFakePermission('backgroundLocation', 'undetermined'),

  defineTask(onPosition) {
    handlePosition = onPosition;
  },

  async start() {
    if (deviceLog.isTrackingLocation) return;
    deviceLog.isTrackingLocation = true;
    watchId = navigator.geolocation.watchPosition(
      (position) => void handlePosition(convertPosition(position)),
    );
  },

  async stop() {
    deviceLog.isTrackingLocation = false;
    navigator.geolocation.clearWatch(watchId);
  },
};
