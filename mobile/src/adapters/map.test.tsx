import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { renderWithProviders } from '../../test';
import type { MapMarker, MapViewProps } from '../components/map/types';

import { MapView } from './map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const TIP: MapMarker = {
  id: 'store-1',
  kind: 'tip',
  label: '€6.00',
  position: { lat: 47, lon: -1 },
};

async function renderMap(hasAndroidMapsKey: boolean, props: Partial<MapViewProps> = {}) {
  Object.assign(Constants.expoConfig!, { extra: { hasAndroidMapsKey } });
  renderWithProviders(<MapView accessibilityLabel="Map" markers={[TIP]} {...props} />);
  await screen.findByLabelText('Map');
}

test('without a Maps key, Android mounts only the schematic map and iOS the native one', async () => {
  await renderMap(false);

  const mountedIds = screen.getAllByTestId(/-map$/).map((map) => map.props.testID);
  expect(new Set(mountedIds)).toEqual(
    new Set([Platform.OS === 'android' ? 'schematic-map' : 'native-map']),
  );
});

test('with a Maps key, a press on the native map reports its position', async () => {
  const onPress = jest.fn();
  await renderMap(true, { onPress });

  fireEvent.press(screen.getByTestId('native-map'), {
    nativeEvent: { coordinate: { latitude: 47.2, longitude: -1.5 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 47.2, lon: -1.5 });
});

test('with a Maps key, a press on a tip reports its id', async () => {
  const onMarkerPress = jest.fn();
  await renderMap(true, { onMarkerPress });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(onMarkerPress).toHaveBeenCalledWith('store-1');
});
