import type { StyleProp, ViewStyle } from 'react-native';

export type Position = { lat: number; lon: number };

export type MapMarker = {
  id: string;
  position: Position;
  accessibilityLabel?: string;
} & (
  | { kind: 'tip'; label: string; isSelected?: boolean }
  /** `isApproximate` draws the area in which the real address lies. */
  | { kind: 'dropOff'; isApproximate?: boolean }
  | { kind: 'store' | 'currentPosition' | 'routeStart' | 'routeEnd' | 'pin' }
);

export type MapLine = {
  id: string;
  positions: Position[];
  /** Solid is the path to drive; dashed is the path without the detour. */
  variant: 'solid' | 'dashed';
};

export type MapInsets = { top: number; right: number; bottom: number; left: number };

export type MapViewProps = {
  accessibilityLabel: string;
  markers: MapMarker[];
  lines?: MapLine[];
  /** Positions to keep in view. Defaults to all markers and lines. */
  focus?: Position[];
  /** Edges that other views cover, such as a bottom sheet. */
  insets?: Partial<MapInsets>;
  /** Enables pan, pinch and the zoom buttons. Leave it off inside a scroll view. */
  isInteractive?: boolean;
  onPress?: (position: Position) => void;
  /** Called for tip markers, the only pressable kind. */
  onMarkerPress?: (markerId: string) => void;
  /** Must give the map a size. */
  style?: StyleProp<ViewStyle>;
};
