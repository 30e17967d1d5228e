import type { Permission, PermissionState } from 'cabas-mobile/src/adapters/types';

import { type PermissionName, previewOptions } from '../controls';

export function createFakePermission(
  name: PermissionName,
  defaultState: PermissionState,
): Permission {
  let state = previewOptions.permissions?.[name] ?? defaultState;
  return {
    getPermission: async () => state,
    async requestPermission() {
      if (state === 'undetermined') state = 'granted';
      return state;
    },
  };
}
