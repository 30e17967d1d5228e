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
  renderScreen,
  type FakeDevice,
} from '../../../test';
import { buildRoute, mockTownSuggestions } from '../../../test/geography';
import type { PermissionState } from '../../adapters/types';
import type { DeliveryOffer } from '../../hooks/queries/search';
import * as dates from '../../utils/dates';

import { HomeScreen } from './HomeScreen';

const ROUNDED_POSITION = { lat: 47.218, lon: -1.554 };

function buildOffer(storeName: string, tipCents: number): DeliveryOffer {
  return {
    id: `delivery-${storeName}`,
    status: 'open',
    store: {
      id: `store-${storeName}`,
      name: storeName,
      category: 'supermarket',
      lat: 47.22,
      lon: -1.56,
      timeZone: 'Europe/Paris',
    },
    postalCode: '44700',
    town: 'Orvault',
    windowStart: '2027-03-22T16:30:00Z',
    windowEnd: '2027-03-22T18:00:00Z',
    bags: 3,
    weightClass: 'medium',
    tipCents,
    requiresAgeCheck: false,
    offer: { storeDistanceKm: 1.8, extraKm: 2, extraMinutes: 6, netGainCents: tipCents - 40 },
  };
}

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

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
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

describe('a list of 500 deliveries', () => {
  const offers = Array.from({ length: 500 }, (_, index) => buildOffer(`Store ${index}`, 600));

  /** Each render of a card formats its window once, so the spy counts the renders. */
  async function renderList() {
    mockApi.onGet('/deliveries').reply(200, buildPage(offers));
    const { queryClient } = renderScreen(HomeScreen);
    await screen.findByText('Store 2');
    return { queryClient, cardRenderSpy: jest.spyOn(dates, 'formatWindow').mockClear() };
  }

  function listMountedStores(): string[] {
    return screen.getAllByText(/^Store \d+$/).map(({ props }) => props.children);
  }

  test('re-renders only the row that a refetch changes', async () => {
    const { queryClient, cardRenderSpy } = await renderList();
    const [first, , ...others] = offers;
    mockApi
      .onGet('/deliveries')
      .reply(200, buildPage([first, buildOffer('Store 1', 500), ...others]));

    await act(() => queryClient.invalidateQueries({ queryKey: ['deliveries'] }));

    await screen.findByText('€5.00');
    expect(cardRenderSpy).toHaveBeenCalledTimes(1);
  });

  test('renders only the rows that a scroll reveals', async () => {
    const { cardRenderSpy } = await renderList();
    const previousStores = listMountedStores();

    fireEvent.scroll(screen.getByText('Store 0'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 800 },
        contentSize: { width: 400, height: 50_000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    await waitFor(() => expect(listMountedStores()).not.toEqual(previousStores));
    const revealedStores = listMountedStores().filter((name) => !previousStores.includes(name));
    expect(cardRenderSpy).toHaveBeenCalledTimes(revealedStores.length);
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
