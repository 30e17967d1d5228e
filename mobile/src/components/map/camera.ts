import { KM_PER_LATITUDE_DEGREE, listCorners, type Bounds } from './bounds';
import type { MapInsets, Position } from './types';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** Maps Mercator coordinates to the screen: `screen = mercator * scale + (x, y)`. */
export type Camera = { scale: number; x: number; y: number };

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Screen points per degree of longitude. */
const MIN_SCALE = 8;
const MAX_SCALE = 12_000;
const MIN_FIT_LENGTH = 24;
/** Towns are requested on a grid of at least this step, so that nearby views share a response. */
const MIN_GRID_STEP_DEGREES = 1 / 8;

/** Returns Mercator coordinates in degrees of longitude, with y growing southwards. */
export function toMercator({ lat, lon }: Position): Point {
  return { x: lon, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE };
}

export function projectPosition(camera: Camera, position: Position): Point {
  const { x, y } = toMercator(position);
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

export function unprojectPoint(camera: Camera, point: Point): Position {
  const mercatorY = (point.y - camera.y) / camera.scale;
  return {
    lat: Math.atan(Math.sinh(-mercatorY * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
    lon: (point.x - camera.x) / camera.scale,
  };
}

export function convertKmToPoints(camera: Camera, km: number, lat: number): number {
  return (km * camera.scale) / (KM_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

export function fitCamera(bounds: Bounds, size: Size, padding: MapInsets): Camera {
  const [northWest, southEast] = listCorners(bounds);
  const topLeft = toMercator(northWest);
  const bottomRight = toMercator(southEast);
  const width = size.width - padding.left - padding.right;
  const height = size.height - padding.top - padding.bottom;
  const scale = clamp(
    Math.min(
      Math.max(width, MIN_FIT_LENGTH) / (bottomRight.x - topLeft.x),
      Math.max(height, MIN_FIT_LENGTH) / (bottomRight.y - topLeft.y),
    ),
    MIN_SCALE,
    MAX_SCALE,
  );
  return {
    scale,
    x: padding.left + width / 2 - ((topLeft.x + bottomRight.x) / 2) * scale,
    y: padding.top + height / 2 - ((topLeft.y + bottomRight.y) / 2) * scale,
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  return { ...camera, x: camera.x + offset.x, y: camera.y + offset.y };
}

/** Multiplies the scale by `factor`, keeping the position under `focalPoint` still. */
export function zoomCamera(camera: Camera, factor: number, focalPoint: Point): Camera {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const ratio = scale / camera.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - camera.x) * ratio,
    y: focalPoint.y - (focalPoint.y - camera.y) * ratio,
  };
}

/** Returns the visible area, enlarged to a grid and by one more step on each side. */
export function getTownBounds(camera: Camera, size: Size): Bounds {
  const northWest = unprojectPoint(camera, { x: 0, y: 0 });
  const southEast = unprojectPoint(camera, { x: size.width, y: size.height });
  const span = Math.max(southEast.lon - northWest.lon, northWest.lat - southEast.lat);
  const step = Math.max(2 ** Math.ceil(Math.log2(span / 6)), MIN_GRID_STEP_DEGREES);
  const snapDown = (degrees: number) => (Math.floor(degrees / step) - 1) * step;
  const snapUp = (degrees: number) => (Math.ceil(degrees / step) + 1) * step;
  return {
    south: clamp(snapDown(southEast.lat), -85, 85),
    west: clamp(snapDown(northWest.lon), -180, 180),
    north: clamp(snapUp(northWest.lat), -85, 85),
    east: clamp(snapUp(southEast.lon), -180, 180),
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
