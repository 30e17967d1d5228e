import { useAccountSync } from '../hooks/useAccountSync';

/** Runs the background work of a verified session. */
export function SessionEffects(): null {
  useAccountSync();
  return null;
}
