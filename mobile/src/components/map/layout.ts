import type { MapTown } from '../../hooks/queries/towns';

import { projectPosition, type Camera, type Point } from './camera';
import { CITY_POPULATION } from './land';
import { getMarkerFrame, getMarkerZIndex, TIP_BUBBLE_HEIGHT, TIP_TAIL_HEIGHT } from './markerFrame';
import type { MapMarker } from './types';

export type Box = { left: number; top: number; width: number; height: number };

/** A tip is 'flipped' below its position, or else a 'dot', when its bubble would cover a marker. */
export type PlacedMarker = { marker: MapMarker; box: Box; variant: 'full' | 'flipped' | 'dot' };
export type PlacedLabel = { key: string; text: string; fontSize: number; box: Box };

const DOT_SIZE = 12;
const DOT_OVERLAP_TOLERANCE = 1;
const TIP_SPACING = 3;
/** The visible diameters of a position's dot, without its halo, and of a marker with an icon. */
const POSITION_DOT_SIZE = 20;
const ICON_MARKER_SIZE = 34;
/** In order of preference. An offset clears a marker that has the same position as the tip. */
const TIP_PLACEMENTS = [
  { variant: 'full', offset: 0 },
  { variant: 'flipped', offset: 0 },
  { variant: 'full', offset: 14 },
  { variant: 'flipped', offset: 14 },
] as const;
const LABEL_SPACING = 18;
const LABEL_CHARACTER_WIDTH_EM = 0.58;
/** A longer label beside its town would seem to name a neighbour. */
const MAX_SIDE_LABEL_WIDTH = 70;
const SCREEN_AREA_PER_LABEL = 13_000;
const MAX_LABEL_CANDIDATE_COUNT = 24;
const LINE_SAMPLE_STEP = 8;
const MAX_LINE_SAMPLE_COUNT = 80;

/** Positions the markers so that no tip covers another marker. The selected tip is placed first. */
export function placeMarkers(markers: MapMarker[], camera: Camera, viewport: Box): PlacedMarker[] {
  const placedMarkers = markers
    .filter(({ kind }) => kind !== 'tip')
    .map((marker) => placeMarker(marker, camera, TIP_PLACEMENTS[0]));
  const tips = markers
    .filter((marker) => marker.kind === 'tip')
    .sort((a, b) => getMarkerZIndex(b) - getMarkerZIndex(a));
  const isFree = (candidate: PlacedMarker, gap: number) =>
    !placedMarkers.some((other) =>
      areColliding(getVisibleBox(candidate), getVisibleBox(other), gap),
    );

  const collapsedTips: MapMarker[] = [];
  for (const tip of tips) {
    const candidates = TIP_PLACEMENTS.map((placement) => placeMarker(tip, camera, placement));
    // The first placement may leave the viewport, so that a tip follows the map past its edge.
    const freeCandidate = candidates
      .filter((candidate, index) => index === 0 || isInside(getVisibleBox(candidate), viewport))
      .find((candidate) => isFree(candidate, TIP_SPACING));
    const placedTip = freeCandidate ?? (tip.isSelected ? candidates[0] : undefined);
    if (placedTip) placedMarkers.push(placedTip);
    else collapsedTips.push(tip);
  }
  for (const marker of collapsedTips) {
    const box = centerBox(projectPosition(camera, marker.position), DOT_SIZE, DOT_SIZE);
    const dot: PlacedMarker = { marker, box, variant: 'dot' };
    if (isFree(dot, -DOT_OVERLAP_TOLERANCE)) placedMarkers.push(dot);
  }
  return placedMarkers;
}

function placeMarker(
  marker: MapMarker,
  camera: Camera,
  { variant, offset }: (typeof TIP_PLACEMENTS)[number],
): PlacedMarker {
  const { x, y } = projectPosition(camera, marker.position);
  const { width, height, anchorY } = getMarkerFrame(marker);
  const top = variant === 'flipped' ? y + offset : y - height * anchorY - offset;
  return { marker, variant, box: { left: x - width / 2, top, width, height } };
}

/** Returns the part of the box that must stay uncovered: no halo, tail or touch margin. */
export function getVisibleBox({ marker, box, variant }: PlacedMarker): Box {
  if (variant === 'dot') return box;
  if (marker.kind === 'tip') {
    const topMargin =
      variant === 'flipped' ? TIP_TAIL_HEIGHT : box.height - TIP_TAIL_HEIGHT - TIP_BUBBLE_HEIGHT;
    return { ...box, top: box.top + topMargin, height: TIP_BUBBLE_HEIGHT };
  }
  const isPositionDot = marker.kind === 'currentPosition' || marker.kind === 'routeStart';
  const size = isPositionDot ? POSITION_DOT_SIZE : ICON_MARKER_SIZE;
  return centerBox({ x: box.left + box.width / 2, y: box.top + box.height / 2 }, size, size);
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
