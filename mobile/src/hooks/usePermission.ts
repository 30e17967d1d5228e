import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { Permission, PermissionState } from '../adapters/types';
import { useDevice } from '../context/DeviceContext';

type PermissionControl = {
  /** Null until the first read. It is read again when the app returns from the system settings. */
  state: PermissionState | null;
  /** Shows the system prompt, or opens the system settings when the state is `blocked`. */
  request: () => Promise<PermissionState>;
};

export function usePermission(permission: Permission): PermissionControl {
  const { linking } = useDevice();
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    const readState = () => permission.getPermission().then(setState, () => setState('blocked'));
    void readState();
    return focusManager.subscribe((isFocused) => isFocused && void readState());
  }, [permission]);

  const request = useCallback(async () => {
    if (state === 'blocked') {
      await linking.openSettings();
      return state;
    }
    const newState = await permission.requestPermission().catch(() => 'blocked' as const);
    setState(newState);
    return newState;
  }, [linking, permission, state]);

  return { state, request };
}
