import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { startTracking, stopTracking } from '../services/positionTracking';

import { useIsAppActive } from './useIsAppActive';
import { useLocationConsent } from './useLocationConsent';

/** Runs the location task while there are `collectedIds`, consent and the system permission. */
export function usePositionTracking(collectedIds: string[] | undefined): void {
  const device = useDevice();
  const { consentedAt } = useLocationConsent();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (collectedIds === undefined || consentedAt === undefined) return;
    let isCurrent = true;

    async function updateTracking(deliveryIds: string[]): Promise<void> {
      const shouldTrack =
        deliveryIds.length > 0 &&
        consentedAt !== null &&
        (await device.backgroundLocation.getPermission()) === 'granted';
      if (!isCurrent) return;
      if (!shouldTrack) await stopTracking(device);
      // Android starts a foreground service only while the app is in the foreground.
      else if (isAppActive) await startTracking(device, deliveryIds);
    }

    // Without the task, the recipient only lacks the arrival estimate.
    updateTracking(collectedIds).catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [collectedIds, consentedAt, device, isAppActive]);
}
