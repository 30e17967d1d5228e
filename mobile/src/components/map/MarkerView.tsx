import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_SHADOW } from '../../constants/mapColors';
import { createStyles, useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

import { getMarkerFrame, TIP_BUBBLE_HEIGHT, TIP_TAIL_HEIGHT } from './markerFrame';
import type { MapMarker } from './types';
import { useMapColors } from './useMapColors';

const BADGES = {
  store: { icon: Store, tone: 'primary' },
  dropOff: { icon: House, tone: 'success' },
  routeEnd: { icon: Flag, tone: 'success' },
  pin: { icon: MapPin, tone: 'primary' },
} as const;

type MarkerViewProps = {
  marker: MapMarker;
  /** Draws a tip's tail above its bubble. */
  isFlipped?: boolean;
};

/** Draws a marker at the size of its frame, for both the native and the schematic map. */
export function MarkerView({ marker, isFlipped = false }: MarkerViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const mapColors = useMapColors();
  const { width, height } = getMarkerFrame(marker);

  switch (marker.kind) {
    case 'tip': {
      const color = marker.isSelected ? colors.primary.solid : mapColors.bubble;
      return (
        <View style={[styles.pointingFrame, isFlipped && styles.flippedFrame, { width, height }]}>
          <View style={[styles.bubble, { backgroundColor: color }]}>
            <Text
              weight="bold"
              tone={marker.isSelected ? 'onPrimary' : 'default'}
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.tipLabel}
            >
              {marker.label}
            </Text>
          </View>
          <View style={[styles.tail, isFlipped && styles.flippedTail, { borderTopColor: color }]} />
        </View>
      );
    }
    case 'currentPosition':
    case 'routeStart':
      return (
        <View style={[styles.frame, { width, height }]}>
          <View style={[styles.halo, { backgroundColor: mapColors.positionHalo }]}>
            <View style={styles.dot} />
          </View>
        </View>
      );
    default: {
      const { icon, tone } = BADGES[marker.kind];
      const isPin = marker.kind === 'pin';
      return (
        <View style={[isPin ? styles.pointingFrame : styles.frame, { width, height }]}>
          <View style={[styles.badge, { backgroundColor: colors[tone].solid }]}>
            <Icon icon={icon} size="sm" tone="onPrimary" />
          </View>
          {isPin && <View style={styles.stem} />}
        </View>
      );
    }
  }
}

const useStyles = createStyles(({ colors, radius }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const circle = { ...centered, borderRadius: radius.full };
  return {
    frame: centered,
    pointingFrame: { alignItems: 'center', justifyContent: 'flex-end' },
    flippedFrame: { flexDirection: 'column-reverse' },
    bubble: {
      ...circle,
      alignSelf: 'stretch',
      height: TIP_BUBBLE_HEIGHT,
      boxShadow: MARKER_SHADOW,
    },
    tipLabel: { fontSize: 13, lineHeight: 16 },
    tail: {
      marginTop: -1,
      borderTopWidth: TIP_TAIL_HEIGHT + 1,
      borderLeftWidth: 5,
      borderRightWidth: 5,
      borderLeftColor: 'transparent',
      borderRightColor: 'transparent',
    },
    flippedTail: { marginTop: 0, marginBottom: -1, transform: [{ rotate: '180deg' }] },
    halo: { ...circle, width: 36, height: 36 },
    dot: {
      ...circle,
      width: 17,
      height: 17,
      borderWidth: 3,
      borderColor: colors.onPrimary,
      backgroundColor: colors.primary.solid,
    },
    badge: {
      ...circle,
      width: 34,
      height: 34,
      borderWidth: 2,
      borderColor: colors.onPrimary,
      boxShadow: MARKER_SHADOW,
    },
    stem: { width: 3, height: 11, borderRadius: 2, backgroundColor: colors.primary.solid },
  };
});
