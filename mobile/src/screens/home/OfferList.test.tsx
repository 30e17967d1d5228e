import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage, mockApi, renderScreen } from '../../../test';
import { buildOffer } from '../../../test/deliveries';
import * as dates from '../../utils/dates';

import { HomeScreen } from './HomeScreen';

// The measurements of FlashList's own `jestSetup`. Without a row height, it mounts every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 200 }),
}));

const START_TIMESTAMP = Date.parse('2027-03-22T08:00:00Z');
const OFFERS = Array.from({ length: 500 }, (_, index) => ({
  ...buildOffer(`Store ${index}`, 600),
  windowStart: new Date(START_TIMESTAMP + index * 1000).toISOString(),
}));

function listMountedStores(): string[] {
  return screen.getAllByText(/^Store \d+$/).map(({ props }) => props.children);
}

async function renderList() {
  mockApi.onGet('/deliveries').reply(200, buildPage(OFFERS));
  mockApi.onGet(/^\/(routes|deliveries\/mine)$/).reply(200, buildPage([]));
  const { queryClient } = renderScreen(HomeScreen);
  await screen.findByText('Store 2');
  const mountedStores = listMountedStores();
  // Each render of a card formats its window once, and `windowStart` identifies the card.
  const renderSpy = jest.spyOn(dates, 'formatWindow').mockClear();
  const listRerenderedStores = () =>
    renderSpy.mock.calls
      .map(([start]) => OFFERS.find(({ windowStart }) => windowStart === start)!.store.name)
      .filter((name) => mountedStores.includes(name));
  return { queryClient, listRerenderedStores };
}

describe('a list of 500 deliveries', () => {
  test('re-renders only the row that a refetch changes', async () => {
    const { queryClient, listRerenderedStores } = await renderList();
    const changedOffers = OFFERS.map((offer, index) =>
      index === 1 ? { ...offer, bags: 9 } : offer,
    );
    mockApi.onGet('/deliveries').reply(200, buildPage(changedOffers));

    await act(() => queryClient.invalidateQueries({ queryKey: ['deliveries'] }));

    await screen.findByText('9 bags');
    expect(listRerenderedStores()).toEqual(['Store 1']);
  });

  test('re-renders no mounted row when a scroll reveals others', async () => {
    const { listRerenderedStores } = await renderList();

    fireEvent.scroll(screen.getByText('Store 0'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 800 },
        contentSize: { width: 400, height: 100_000 },
        layoutMeasurement: { width: 400, height: 600 },
      },
    });

    await screen.findByText('Store 7');
    expect(listRerenderedStores()).toEqual([]);
  });
});
