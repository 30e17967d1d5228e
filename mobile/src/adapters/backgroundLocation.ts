import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { getPermissionState } from './permissionState';
import type { BackgroundLocation } from './types';

const TASK_NAME = 'delivery-position';
const UPDATE_INTERVAL_MS = 30_000;
const UPDATE_DISTANCE_METERS = 100;

export const backgroundLocation: BackgroundLocation = {
  getPermission: () => Location.getBackgroundPermissionsAsync().then(getPermissionState),

  async requestPermission() {
    // Both systems offer the background permission only after the foreground one.
    const foregroundResponse = await Location.requestForegroundPermissionsAsync();
    if (!foregroundResponse.granted) return getPermissionState(foregroundResponse);
    return getPermissionState(await Location.requestBackgroundPermissionsAsync());
  },

  defineTask(onPosition) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK_NAME,
      async ({ data, error }) => {
        const coords = error ? undefined : data.locations.at(-1)?.coords;
        if (coords) await onPosition({ lat: coords.latitude, lon: coords.longitude });
      },
    );
  },

  start: (notice) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Balanced,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: UPDATE_INTERVAL_MS,
      deferredUpdatesInterval: UPDATE_INTERVAL_MS,
      distanceInterval: UPDATE_DISTANCE_METERS,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),

  async stop() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
