import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PlatformMap, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';

import { MapControls } from '../components/map/MapControls';
import { MarkerView } from '../components/map/MarkerView';
import {
  APPROXIMATE_AREA_RADIUS_KM,
  getFocusBounds,
  getFocusPadding,
  listCorners,
  type Bounds,
} from '../components/map/bounds';
import { getMarkerFrame, getMarkerZIndex } from '../components/map/markerFrame';
import type { MapViewProps, Position } from '../components/map/types';
import { useMapColors } from '../components/map/useMapColors';
import { useTheme } from '../context/ThemeContext';

const MAX_REGION_SPAN_DEGREES = 60;

/** Apple Maps on iOS, Google Maps on Android. It only draws: no geocoding or directions. */
export function NativeMap(props: MapViewProps): ReactElement {
  const { markers, lines = [], insets, isInteractive = false, onPress, onMarkerPress } = props;
  const { isDark } = useTheme();
  const colors = useMapColors();
  const isTouchable = isInteractive || Boolean(onPress ?? onMarkerPress);
  const bounds = getFocusBounds(props);
  // The map adds its own `mapPadding`, which holds the insets.
  const edgePadding = getFocusPadding({ ...props, insets: undefined });
  const mapRef = useRef<PlatformMap>(null);
  const regionRef = useRef(toRegion(bounds));
  const [isReady, setIsReady] = useState(false);
  // Android throws when it fits coordinates before the map has a size.
  const [hasSize, setHasSize] = useState(false);

  function fitFocus() {
    mapRef.current?.fitToCoordinates(listCorners(bounds).map(toLatLng), {
      edgePadding,
      animated: isInteractive,
    });
  }

  function zoomMap(factor: number) {
    const region = regionRef.current;
    mapRef.current?.animateToRegion({
      ...region,
      latitudeDelta: Math.min(region.latitudeDelta / factor, MAX_REGION_SPAN_DEGREES),
      longitudeDelta: Math.min(region.longitudeDelta / factor, MAX_REGION_SPAN_DEGREES),
    });
  }

  const onFocusChange = useEffectEvent(fitFocus);
  const focusKey = JSON.stringify([bounds, edgePadding, insets]);
  useEffect(() => {
    if (isReady && hasSize) {
      onFocusChange();
    }
  }, [isReady, hasSize, focusKey]);

  return (
    <View
      aria-label={props.accessibilityLabel}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      style={[styles.container, !isTouchable && styles.inert, props.style]}
    >
      <PlatformMap
        ref={mapRef}
        testID="native-map"
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(bounds)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        // Keeps the provider's attribution visible above whatever covers the map.
        mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...insets } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => {
          regionRef.current = region;
        }}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') {
            onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
          }
        }}
      >
        {markers
          .filter((marker) => marker.kind === 'dropOff' && marker.isApproximate)
          .map(({ id, position }) => (
            <Circle
              key={id}
              center={toLatLng(position)}
              radius={APPROXIMATE_AREA_RADIUS_KM * 1000}
              fillColor={colors.approximateArea}
              strokeColor={colors.approximateArea}
            />
          ))}
        {lines.map(({ id, positions, variant }) => (
          <Polyline
            key={id}
            coordinates={positions.map(toLatLng)}
            strokeColor={variant === 'solid' ? colors.line : colors.dashedLine}
            strokeWidth={4}
            lineDashPattern={variant === 'dashed' ? [2, 8] : undefined}
          />
        ))}
        {markers.map((marker) => {
          const { height, anchorY } = getMarkerFrame(marker);
          return (
            <Marker
              key={marker.id}
              coordinate={toLatLng(marker.position)}
              // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
              anchor={{ x: 0.5, y: anchorY }}
              centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
              zIndex={getMarkerZIndex(marker)}
              accessibilityLabel={marker.accessibilityLabel}
              onPress={marker.kind === 'tip' ? () => onMarkerPress?.(marker.id) : undefined}
            >
              <MarkerView marker={marker} />
            </Marker>
          );
        })}
      </PlatformMap>
      {isInteractive && <MapControls insets={insets} onZoom={zoomMap} onRecenter={fitFocus} />}
    </View>
  );
}

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
