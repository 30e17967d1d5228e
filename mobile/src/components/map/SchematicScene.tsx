import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMapTowns } from '../../hooks/queries/towns';

import { getControlsBox, MapControls } from './MapControls';
import { ScaleBar } from './ScaleBar';
import { SchematicDrawing } from './SchematicDrawing';
import { SchematicMarker } from './SchematicMarker';
import { TownLabel } from './TownLabel';
import { getFocusBounds, getFocusPadding } from './bounds';
import {
  fitCamera,
  getTownBounds,
  panCamera,
  projectPosition,
  unprojectPoint,
  zoomCamera,
  type Size,
} from './camera';
import { placeLabels, placeMarkers, sampleLine, type Box } from './layout';
import type { MapInsets, MapViewProps } from './types';
import { useCamera } from './useCamera';

const VIEWPORT_MARGIN = 6;

/** The content of `SchematicMap`, once its size is known. */
export function SchematicScene({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const { markers, lines = [], insets, isInteractive = false, onPress, onMarkerPress } = props;
  const focusBounds = getFocusBounds(props);
  const { camera, isMoved, moveCamera, resetCamera } = useCamera(
    fitCamera(focusBounds, size, getFocusPadding(props)),
    JSON.stringify(focusBounds),
  );
  const towns = useMapTowns(getTownBounds(camera, size));

  const viewport = getViewport(size, insets);
  const placedMarkers = placeMarkers(markers, camera, viewport);
  const labels = placeLabels(towns, camera, viewport, [
    ...placedMarkers.map(({ box }) => box),
    ...lines.flatMap((line) =>
      sampleLine(line.positions.map((position) => projectPosition(camera, position))),
    ),
    ...(isInteractive ? [getControlsBox(size.width, insets)] : []),
  ]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveCamera((current) => panCamera(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((current) => zoomCamera(current, scaleChange, { x: focalX, y: focalY })),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPress !== undefined)
    .withTestId('map-tap')
    .onStart((point) => onPress?.(unprojectPoint(camera, point)));
  const center = { x: viewport.left + viewport.width / 2, y: viewport.top + viewport.height / 2 };

  const background = (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
      <SchematicDrawing camera={camera} size={size} towns={towns} markers={markers} lines={lines} />
      {labels.map((label) => (
        <TownLabel key={label.key} label={label} />
      ))}
    </View>
  );

  return (
    <>
      {isInteractive || onPress ? (
        <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
          {background}
        </GestureDetector>
      ) : (
        background
      )}
      {placedMarkers.map((placed) => (
        <SchematicMarker key={placed.marker.id} {...placed} onPress={onMarkerPress} />
      ))}
      {onPress && <ScaleBar camera={camera} lat={focusBounds.north} />}
      {isInteractive && (
        <MapControls
          insets={insets}
          onZoom={(factor) => moveCamera((current) => zoomCamera(current, factor, center))}
          onRecenter={isMoved ? resetCamera : undefined}
        />
      )}
    </>
  );
}

/** Returns the part of the map that no other view covers. */
function getViewport(size: Size, insets: Partial<MapInsets> = {}): Box {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return {
    left: left + VIEWPORT_MARGIN,
    top: top + VIEWPORT_MARGIN,
    width: size.width - left - right - 2 * VIEWPORT_MARGIN,
    height: size.height - top - bottom - 2 * VIEWPORT_MARGIN,
  };
}
