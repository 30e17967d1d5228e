import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_SHADOW } from '../../constants/mapColors';
import { createStyles } from '../../context/ThemeContext';
import { PressableScale } from '../ui/PressableScale';

import { MarkerView } from './MarkerView';
import type { PlacedMarker } from './layout';
import { getMarkerZIndex } from './markerFrame';

type SchematicMarkerProps = PlacedMarker & { onPress?: (markerId: string) => void };

export function SchematicMarker({
  marker,
  box,
  variant,
  onPress,
}: SchematicMarkerProps): ReactElement {
  const styles = useStyles();
  if (variant === 'dot') {
    return <View style={[styles.marker, styles.inert, styles.dot, box]} />;
  }
  const markerView = <MarkerView marker={marker} isFlipped={variant === 'flipped'} />;
  const style = [styles.marker, box, { zIndex: getMarkerZIndex(marker) }];
  if (marker.kind === 'tip' && onPress) {
    return (
      <PressableScale
        aria-label={marker.accessibilityLabel}
        onPress={() => onPress(marker.id)}
        style={style}
      >
        {markerView}
      </PressableScale>
    );
  }
  const hasLabel = Boolean(marker.accessibilityLabel);
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={marker.accessibilityLabel}
      style={[style, styles.inert]}
    >
      {markerView}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
  dot: {
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.neutral.solid,
    boxShadow: MARKER_SHADOW,
  },
}));
