import { useAccountSync } from '../hooks/useAccountSync';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Runs the background work of a verified session. */
export function SessionEffects(): null {
  useAccountSync();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
