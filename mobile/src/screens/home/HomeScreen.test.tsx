import BottomSheet from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildPage,
  buildUser,
  createFakeDevice,
  createFakePermission,
  getRequests,
  goOffline,
  mockApi,
  pressAndroidBack,
  pressButton,
  renderScreen,
  testOnAndroid,
  type FakeDevice,
} from '../../../test';
import { buildOffer } from '../../../test/deliveries';
import { buildRoute, mockTownSuggestions } from '../../../test/geography';
import type { PermissionState } from '../../adapters/types';

import { HomeScreen } from './HomeScreen';

const ROUNDED_POSITION = { lat: 47.218, lon: -1.554 };

const BELLEVUE = buildOffer('Bellevue', 600);
const HALLES = buildOffer('Halles', 750);

function createDevice(permission: PermissionState): FakeDevice {
  const device = createFakeDevice();
  Object.assign(device.location, createFakePermission(permission));
  return device;
}

function getLastSearch(): unknown {
  return getRequests('get', '/deliveries').at(-1)?.params;
}

beforeEach(() => {
  mockTownSuggestions();
  mockApi.onGet('/routes').reply(200, buildPage([buildRoute()]));
  mockApi.onGet('/deliveries').reply(200, buildPage([BELLEVUE, HALLES]));
  mockApi.onGet('/deliveries/mine').reply(200, buildPage([]));
});

describe('the search origin', () => {
  test('is the rounded position when the permission is granted', async () => {
    renderScreen(HomeScreen);

    await screen.findByText('2 deliveries near you');

    expect(getLastSearch()).toEqual({ ...ROUNDED_POSITION, radius: 10, sort: 'closest' });
  });

  test('is requested only after the user reads why', async () => {
    const { device } = renderScreen(HomeScreen, { device: createDevice('undetermined') });
    await screen.findByText('Find deliveries near you');
    expect(device.location.requestPermission).not.toHaveBeenCalled();

    await pressButton('Use my location');

    expect(await screen.findByText('2 deliveries near you')).toBeOnTheScreen();
  });

  test('is a chosen town when the permission is denied', async () => {
    renderScreen(HomeScreen, { device: createDevice('denied') });

    fireEvent.changeText(await screen.findByLabelText('Postal code or town'), '44880');
    await pressButton('44880 Sautron');

    await screen.findByText('2 deliveries in the area');
    expect(getLastSearch()).toMatchObject({ lat: 47.263, lon: -1.671 });
  });

  test('is the position once the permission is granted in the settings', async () => {
    const { device } = renderScreen(HomeScreen, { device: createDevice('blocked') });
    await pressButton('Allow it in Settings');

    device.location.getPermission.mockResolvedValue('granted');
    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(await screen.findByText('2 deliveries near you')).toBeOnTheScreen();
  });

  test('is asked for when the phone finds no position', async () => {
    const device = createFakeDevice();
    device.location.getPosition.mockRejectedValue(new Error('Location services are off.'));

    renderScreen(HomeScreen, { device });

    expect(await screen.findByText('We can’t find your location')).toBeOnTheScreen();
  });

  test('is the stored position until the phone reports a new one', async () => {
    await AsyncStorage.setItem(
      `account.${buildUser().id}.preference.searchOrigin`,
      JSON.stringify({ kind: 'position', lat: 48, lon: -2 }),
    );
    const device = createFakeDevice();
    let reportPosition = (): void => {};
    device.location.getPosition.mockReturnValue(
      new Promise((resolve) => (reportPosition = () => resolve(ROUNDED_POSITION))),
    );
    renderScreen(HomeScreen, { device });
    await waitFor(() => expect(getLastSearch()).toMatchObject({ lat: 48, lon: -2 }));

    reportPosition();

    await waitFor(() => expect(getLastSearch()).toMatchObject(ROUNDED_POSITION));
  });
});

describe('the list', () => {
  test('opens a delivery with the route when a route is selected', async () => {
    const { getCurrentRoute } = renderScreen(HomeScreen);
    await screen.findByText('Bellevue');
    await pressButton('On a route');
    fireEvent.press(await screen.findByText('Work → home'));
    await screen.findByText('2 deliveries on your way');

    fireEvent.press(screen.getByText('Bellevue'));

    expect(getCurrentRoute()).toEqual({
      name: 'DeliveryDetail',
      params: { deliveryId: BELLEVUE.id, routeId: 'route-1' },
    });
  });

  test('is requested again in the chosen order', async () => {
    renderScreen(HomeScreen);
    await pressButton('Sort by: Closest');

    fireEvent.press(screen.getByText('Soonest'));

    await waitFor(() => expect(getLastSearch()).toMatchObject({ sort: 'soonest' }));
  });

  test('marks the delivery with the best gain', async () => {
    renderScreen(HomeScreen);

    const card = await screen.findByRole('button', { name: 'Halles' });

    expect(within(card).getByText('Best gain')).toBeOnTheScreen();
  });

  test('starts with the store whose bubble is pressed', async () => {
    renderScreen(HomeScreen);
    await screen.findByText('Bellevue');

    fireEvent(screen.getByTestId('map'), 'markerPress', HALLES.store.id);

    const [firstStore] = await screen.findAllByText(/^(Bellevue|Halles)$/);
    expect(firstStore).toHaveTextContent('Halles');
  });

  test('offers all times when the time filter leaves nothing', async () => {
    renderScreen(HomeScreen);
    await screen.findByText('Bellevue');
    mockApi.onGet('/deliveries').reply(({ params }) => {
      return [200, buildPage(params.windowFrom ? [] : [BELLEVUE])];
    });
    await pressButton('Any time');
    fireEvent.press(screen.getByText('Tomorrow'));

    await pressButton('Show all times');

    expect(await screen.findByText('Bellevue')).toBeOnTheScreen();
  });

  test('stays visible under the banner when the phone goes offline', async () => {
    const { queryClient } = renderScreen(HomeScreen);
    await screen.findByText('Bellevue');

    goOffline();
    await act(() => queryClient.invalidateQueries());

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Bellevue')).toBeOnTheScreen();
  });
});

test('a suspended user sees the reason', async () => {
  renderScreen(HomeScreen, { user: { status: 'suspended', suspensionReason: 'Missed pickups.' } });
  await screen.findByText('Bellevue');

  expect(screen.getByText(/Reason: Missed pickups\./)).toBeOnTheScreen();
});

test('the banner opens the delivery in progress', async () => {
  const collected = { ...buildOffer('Fleurs', 600), status: 'collected' };
  mockApi.onGet('/deliveries/mine').reply(200, buildPage([collected]));
  const { getCurrentRoute } = renderScreen(HomeScreen);
  await screen.findByText('Bellevue');

  await pressButton(/Delivery in progress/);

  expect(getCurrentRoute()).toEqual({
    name: 'ActiveDelivery',
    params: { deliveryId: collected.id },
  });
});

test('the banner opens My deliveries when several are in progress', async () => {
  mockApi.onGet('/deliveries/mine').reply(200, buildPage([BELLEVUE, HALLES]));
  const { getCurrentRoute } = renderScreen(HomeScreen);

  await pressButton('2 deliveries in progress');

  expect(getCurrentRoute().params).toEqual({
    screen: 'Deliveries',
    params: { tab: 'in_progress' },
  });
});

testOnAndroid('the back button lowers the expanded list', async () => {
  renderScreen(HomeScreen);
  await screen.findByText('Bellevue');
  const sheet = screen.UNSAFE_getByType(BottomSheet);
  const snapToIndex = jest.spyOn(sheet.instance, 'snapToIndex');
  fireEvent(sheet, 'change', 2);

  pressAndroidBack();

  expect(snapToIndex).toHaveBeenCalledWith(1);
});
