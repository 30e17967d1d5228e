import { MIN_TARGET_SIZE } from '../../constants/theme';

import type { MapMarker } from './types';

/** A marker's size, and the fraction of its height at which its position lies. */
export type MarkerFrame = { width: number; height: number; anchorY: number };

export const TIP_BUBBLE_HEIGHT = 28;
export const TIP_TAIL_HEIGHT = 6;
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

/** Returns the stacking order: the selected tip, then the position and the stops, then other tips. */
export function getMarkerZIndex(marker: MapMarker): number {
  switch (marker.kind) {
    case 'tip':
      return marker.isSelected ? 4 : 1;
    case 'currentPosition':
    case 'routeStart':
      return 2;
    default:
      return 3;
  }
}
