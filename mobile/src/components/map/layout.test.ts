import { fitCamera } from './camera';
import { areColliding, getVisibleBox, placeLabels, placeMarkers } from './layout';
import type { MapMarker } from './types';

const VIEWPORT = { left: 0, top: 0, width: 400, height: 300 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const camera = fitCamera(
  { south: 47.1, west: -1.7, north: 47.3, east: -1.4 },
  VIEWPORT,
  NO_PADDING,
);
const position = { lat: 47.2, lon: -1.55 };

function buildTown(name: string, index = 0) {
  return { name, lat: position.lat + index * 0.01, lon: position.lon, population: 10_000 };
}

function buildTip(id: string, isSelected = false): MapMarker {
  return { id, kind: 'tip', label: '€6.00', position, isSelected };
}

test('placeLabels separates labels when towns are close together', () => {
  const towns = ['Nantes', 'Rezé', 'Orvault', 'Vertou', 'Couëron'].map(buildTown);

  const labels = placeLabels(towns, camera, VIEWPORT, []);

  const collisions = labels.filter((label) =>
    labels.some((other) => other !== label && areColliding(label.box, other.box, 0)),
  );
  expect(labels.length).toBeGreaterThan(1);
  expect(collisions).toEqual([]);
});

test('placeLabels omits a label when obstacles leave no room', () => {
  expect(placeLabels([buildTown('Nantes')], camera, VIEWPORT, [VIEWPORT])).toEqual([]);
});

test('placeMarkers flips the unselected tip when two tips collide', () => {
  const placed = placeMarkers([buildTip('first'), buildTip('selected', true)], camera, VIEWPORT);

  expect(placed.map(({ marker, variant }) => [marker.id, variant])).toEqual([
    ['selected', 'full'],
    ['first', 'flipped'],
  ]);
});

test('placeMarkers draws a dot when neither side has room for the bubble', () => {
  const placed = placeMarkers(
    ['first', 'second', 'third'].map((id) => buildTip(id)),
    camera,
    VIEWPORT,
  );

  expect(placed.at(-1)).toMatchObject({ marker: { id: 'third' }, variant: 'dot' });
});

test('placeMarkers does not flip a tip out of the viewport', () => {
  const viewport = { ...VIEWPORT, height: 160 };

  const placed = placeMarkers([buildTip('first'), buildTip('second')], camera, viewport);

  expect(placed.map(({ variant }) => variant)).toEqual(['full', 'dot']);
});

describe.each(['currentPosition', 'routeEnd'] as const)('placeMarkers beside a %s', (kind) => {
  test.each([-0.01, 0, 0.003, 0.015])('leaves it uncovered at %f degrees from a tip', (offset) => {
    const marker = { id: kind, kind, position: { ...position, lat: position.lat + offset } };

    const [markerBox, tipBox] = placeMarkers([marker, buildTip('tip', true)], camera, VIEWPORT).map(
      getVisibleBox,
    );

    expect(areColliding(markerBox!, tipBox!, 0)).toBe(false);
  });
});
