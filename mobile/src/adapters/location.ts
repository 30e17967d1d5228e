import * as Location from 'expo-location';

import { getPermissionState } from './permissionState';
import type { ForegroundLocation, Position } from './types';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 10_000;

/** `getCurrentPositionAsync` has no timeout and stays pending where there is no signal. */
function measurePosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<Position> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const { coords } = recentPosition ?? (await measurePosition());
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: ForegroundLocation = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionState),
  getPosition,
};
