import { fitCamera, getTownBounds, panCamera, projectPosition, zoomCamera } from './camera';

const SIZE = { width: 400, height: 300 };
const PADDING = { top: 20, right: 20, bottom: 100, left: 20 };
const BOUNDS = { south: 47.1, west: -1.6, north: 47.3, east: -1.5 };
const NANTES = { lat: 47.2172, lon: -1.5534 };
const camera = fitCamera(BOUNDS, SIZE, PADDING);

test('fitCamera fills the padded height when the bounds are tall', () => {
  const northY = projectPosition(camera, { lat: BOUNDS.north, lon: BOUNDS.west }).y;
  const southY = projectPosition(camera, { lat: BOUNDS.south, lon: BOUNDS.west }).y;

  expect([northY, southY]).toEqual([expect.closeTo(20), expect.closeTo(200)]);
});

test('zoomCamera keeps the position under the focal point', () => {
  const { x, y } = projectPosition(camera, NANTES);

  expect(projectPosition(zoomCamera(camera, 2, { x, y }), NANTES)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test('getTownBounds is unchanged after a small pan', () => {
  const pannedCamera = panCamera(camera, { x: 2, y: 2 });

  expect(getTownBounds(pannedCamera, SIZE)).toEqual(getTownBounds(camera, SIZE));
});
