import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
