import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import type { MapTown } from '../../hooks/queries/towns';

import { APPROXIMATE_AREA_RADIUS_KM } from './bounds';
import { convertKmToPoints, projectPosition, type Camera, type Size } from './camera';
import { buildLand, LAND_UNITS_PER_DEGREE } from './land';
import type { MapLine, MapMarker } from './types';
import { useMapColors } from './useMapColors';

type SchematicDrawingProps = {
  camera: Camera;
  size: Size;
  towns: MapTown[];
  markers: MapMarker[];
  lines: MapLine[];
};

const BORDER_WIDTH = 1.6;
const MIN_AREA_RADIUS = 30;

/** The vector layer of the schematic map: land, approximate areas and lines. */
export function SchematicDrawing({
  camera,
  size,
  towns,
  markers,
  lines,
}: SchematicDrawingProps): ReactElement {
  const colors = useMapColors();
  const land = useMemo(() => buildLand(towns), [towns]);
  const landScale = camera.scale / LAND_UNITS_PER_DEGREE;
  const areas = markers.filter((marker) => marker.kind === 'dropOff' && marker.isApproximate);

  return (
    <Svg width={size.width} height={size.height}>
      {land && (
        <G
          transform={`translate(${land.origin.x * camera.scale + camera.x} ${
            land.origin.y * camera.scale + camera.y
          }) scale(${landScale})`}
          stroke={colors.border}
          strokeWidth={BORDER_WIDTH / landScale}
          strokeLinejoin="round"
        >
          {land.paths.map(({ tone, path }) => (
            <Path key={tone} d={path} fill={colors.land[tone]} />
          ))}
        </G>
      )}
      {areas.map(({ id, position }) => {
        const { x, y } = projectPosition(camera, position);
        const radius = convertKmToPoints(camera, APPROXIMATE_AREA_RADIUS_KM, position.lat);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={Math.max(radius, MIN_AREA_RADIUS)}
            fill={colors.approximateArea}
          />
        );
      })}
      {lines.map(({ id, positions, variant }) => (
        <Polyline
          key={id}
          points={positions
            .map((position) => projectPosition(camera, position))
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={variant === 'solid' ? colors.line : colors.dashedLine}
          strokeWidth={4}
          strokeDasharray={variant === 'dashed' ? '2 8' : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
