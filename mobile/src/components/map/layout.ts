import type { MapTown } from '../../hooks/queries/towns';

import { projectPosition, type Camera, type Point } from './camera';
import { CITY_POPULATION } from './land';
import { getMarkerFrame, getMarkerZIndex } from './markerFrame';
import type { MapMarker } from './types';

export type Box = { left: number; top: number; width: number; height: number };

/** A collapsed marker is drawn as a dot, because a tip bubble already covers its box. */
export type PlacedMarker = { marker: MapMarker; box: Box; isCollapsed: boolean };
export type PlacedLabel = { key: string; text: string; fontSize: number; box: Box };

const DOT_SIZE = 12;
/** The transparent top and the tail of a tip's frame may overlap another tip. */
const TIP_OVERLAP_TOLERANCE = 5;
const LABEL_SPACING = 18;
const LABEL_CHARACTER_WIDTH_EM = 0.58;
/** A longer label beside its town would seem to name a neighbour. */
const MAX_SIDE_LABEL_WIDTH = 70;
const SCREEN_AREA_PER_LABEL = 13_000;
const MAX_LABEL_CANDIDATE_COUNT = 24;
const LINE_SAMPLE_STEP = 8;
const MAX_LINE_SAMPLE_COUNT = 80;

/** Positions the markers. Of two colliding tips, the selected or else the first one stays. */
export function placeMarkers(markers: MapMarker[], camera: Camera): PlacedMarker[] {
  const tipBoxes: Box[] = [];
  const topFirst = [...markers].sort((a, b) => getMarkerZIndex(b) - getMarkerZIndex(a));
  return topFirst.map((marker) => {
    const point = projectPosition(camera, marker.position);
    const { width, height, anchorY } = getMarkerFrame(marker);
    const box = { left: point.x - width / 2, top: point.y - height * anchorY, width, height };
    if (marker.kind === 'tip') {
      if (tipBoxes.some((other) => areColliding(box, other, -TIP_OVERLAP_TOLERANCE))) {
        return { marker, box: centerBox(point, DOT_SIZE, DOT_SIZE), isCollapsed: true };
      }
      tipBoxes.push(box);
    }
    return { marker, box, isCollapsed: false };
  });
}

/** Labels the largest towns of `viewport`, each at the first free spot around its centre. */
export function placeLabels(
  towns: MapTown[],
  camera: Camera,
  viewport: Box,
  obstacles: Box[],
): PlacedLabel[] {
  const maxCount = Math.ceil((viewport.width * viewport.height) / SCREEN_AREA_PER_LABEL);
  const candidates = towns
    .map((town) => ({ town, point: projectPosition(camera, town) }))
    .filter(({ point }) => isInside(centerBox(point, 0, 0), viewport))
    .slice(0, MAX_LABEL_CANDIDATE_COUNT);
  const labels: PlacedLabel[] = [];
  const isFree = (box: Box) =>
    isInside(box, viewport) &&
    !obstacles.some((obstacle) => areColliding(box, obstacle, 0)) &&
    !labels.some((label) => areColliding(box, label.box, LABEL_SPACING));

  for (const { town, point } of candidates) {
    const fontSize = town.population >= CITY_POPULATION ? 14 : 12;
    const box = listLabelBoxes(point, town.name, fontSize)
      .map((candidate) => shiftIntoWidth(candidate, viewport))
      .find(isFree);
    if (box && labels.length < maxCount) {
      labels.push({ key: `${town.name},${town.lat}`, text: town.name, fontSize, box });
    }
  }
  return labels;
}

/** Approximates a polyline by small boxes, so that labels can avoid it. */
export function sampleLine(points: Point[]): Box[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1] ?? from;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const count = Math.min(Math.ceil(length / LINE_SAMPLE_STEP), MAX_LINE_SAMPLE_COUNT);
    return Array.from({ length: count }, (_, step) => {
      const x = from.x + ((to.x - from.x) * step) / count;
      const y = from.y + ((to.y - from.y) * step) / count;
      return centerBox({ x, y }, 4, 4);
    });
  });
}

export function areColliding(a: Box, b: Box, gap: number): boolean {
  return (
    a.left < b.left + b.width + gap &&
    b.left < a.left + a.width + gap &&
    a.top < b.top + b.height + gap &&
    b.top < a.top + a.height + gap
  );
}

function listLabelBoxes({ x, y }: Point, text: string, fontSize: number): Box[] {
  const width = text.length * fontSize * LABEL_CHARACTER_WIDTH_EM;
  const sideOffset = width / 2 + 22;
  const sideCenters =
    width <= MAX_SIDE_LABEL_WIDTH ? [sideOffset, -sideOffset].map((dx) => ({ x: x + dx, y })) : [];
  const centers = [{ x, y }, { x, y: y + 14 }, ...sideCenters, { x, y: y + 30 }, { x, y: y - 30 }];
  return centers.map((center) => centerBox(center, width, fontSize + 4));
}

function shiftIntoWidth(box: Box, container: Box): Box {
  const maxLeft = container.left + container.width - box.width;
  return { ...box, left: Math.max(container.left, Math.min(box.left, maxLeft)) };
}

function centerBox({ x, y }: Point, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

function isInside(box: Box, container: Box): boolean {
  return (
    box.left >= container.left &&
    box.top >= container.top &&
    box.left + box.width <= container.left + container.width &&
    box.top + box.height <= container.top + container.height
  );
}
