import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
