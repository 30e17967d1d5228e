import { useEffect } from 'react';

import type { Push } from '../adapters/types';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { api } from '../services/api';

import { useIsOffline } from './useIsOffline';

/** Registers also without the permission, which the user can grant later in the settings. */
async function registerDevice(push: Push): Promise<void> {
  const body = await push.getToken();
  if (!body) return;
  await api.put('/notifications/device', { body });
  if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
}

export function usePushRegistration(): void {
  const { push } = useDevice();
  const { token } = useSession();
  const isOffline = useIsOffline();

  useEffect(() => {
    // After a failure the inbox still works, and the next launch or reconnection registers again.
    if (token && !isOffline) registerDevice(push).catch(() => undefined);
  }, [isOffline, push, token]);
}
