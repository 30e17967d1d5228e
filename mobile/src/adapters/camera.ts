import { Camera } from 'expo-camera';

import { getPermissionState } from './permissionState';
import type { Permission } from './types';

export const camera: Permission = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(getPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionState),
};
