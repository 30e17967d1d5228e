import { MIN_TARGET_SIZE } from '../../constants/theme';

import type { MapMarker } from './types';

/** A marker's size, and the fraction of its height at which its position lies. */
export type MarkerFrame = { width: number; height: number; anchorY: number };

const TIP_CHARACTER_WIDTH = 8;
const TIP_PADDING = 20;

export function getMarkerFrame(marker: MapMarker): MarkerFrame {
  if (marker.kind === 'tip') {
    const width = marker.label.length * TIP_CHARACTER_WIDTH + TIP_PADDING;
    return { width, height: MIN_TARGET_SIZE, anchorY: 1 };
  }
  if (marker.kind === 'pin') {
    return { width: 40, height: 48, anchorY: 1 };
  }
  return { width: 40, height: 40, anchorY: 0.5 };
}

/** Returns the stacking order: tips cover other markers, and the selected tip covers all. */
export function getMarkerZIndex(marker: MapMarker): number {
  switch (marker.kind) {
    case 'tip':
      return marker.isSelected ? 4 : 3;
    case 'currentPosition':
    case 'routeStart':
      return 1;
    default:
      return 2;
  }
}
