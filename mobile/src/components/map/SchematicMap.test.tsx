import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildPage, getRequests, goOffline, mockApi, renderWithProviders } from '../../../test';

import { SchematicMap } from './SchematicMap';
import type { MapMarker, MapViewProps } from './types';

const TOWNS = [
  { name: 'Nantes', lat: 47.2172, lon: -1.5534, population: 327_734 },
  { name: 'Rezé', lat: 47.1833, lon: -1.55, population: 43_000 },
  { name: 'Orvault', lat: 47.271, lon: -1.6236, population: 28_000 },
];
const FOCUS = [
  { lat: 47.3, lon: -1.7 },
  { lat: 47.1, lon: -1.4 },
];
const TIP: MapMarker = {
  id: 'store-1',
  kind: 'tip',
  label: '€6.00',
  accessibilityLabel: 'Tip',
  position: { lat: 47.15, lon: -1.45 },
};

async function renderMap(props: Partial<MapViewProps> = {}) {
  renderWithProviders(
    <SchematicMap accessibilityLabel="Map" markers={[TIP]} focus={FOCUS} {...props} />,
  );
  fireEvent(await screen.findByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  await screen.findByLabelText('Tip');
}

beforeEach(() => {
  mockApi.onGet('/towns/area').reply(200, buildPage(TOWNS));
});

test('labels the towns of the visible area', async () => {
  await renderMap();

  expect(await screen.findByText('Orvault', { includeHiddenElements: true })).toBeTruthy();
});

test('keeps its markers pressable when the towns cannot be loaded', async () => {
  mockApi.onGet('/towns/area').networkError();
  const onMarkerPress = jest.fn();
  await renderMap({ onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'Tip' }));

  expect(onMarkerPress).toHaveBeenCalledWith('store-1');
});

test('reports the position under a tap', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress, markers: [{ ...TIP, kind: 'pin' }] });

  act(() =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 200, y: 200 }]),
  );

  expect(onPress).toHaveBeenCalledWith({ lat: expect.closeTo(47.2), lon: expect.closeTo(-1.55) });
});

test('restores the fitted view when recentred after a zoom', async () => {
  await renderMap({ isInteractive: true });
  const fittedStyle = screen.getByLabelText('Tip').props.style;

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  expect(screen.getByLabelText('Tip').props.style).not.toEqual(fittedStyle);
  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

  expect(screen.getByLabelText('Tip').props.style).toEqual(fittedStyle);
});

test('keeps the cached towns when it is resized offline', async () => {
  await renderMap();
  await screen.findByText('Orvault', { includeHiddenElements: true });
  goOffline();

  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });

  await waitFor(() => expect(getRequests('get', '/towns/area')).toHaveLength(2));
  expect(screen.getByText('Orvault', { includeHiddenElements: true })).toBeTruthy();
});
