import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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

describe('a list of 500 deliveries', () => {
  const offers = Array.from({ length: 500 }, (_, index) => buildOffer(`Store ${index}`, 600));

  /** Each render of a card formats its window once, so the spy counts the renders. */
  async function renderList() {
    mockApi.onGet('/deliveries').reply(200, buildPage(offers));
    mockApi.onGet(/^\/(routes|deliveries\/mine)$/).reply(200, buildPage([]));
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
        contentSize: { width: 400, height: 100_000 },
        layoutMeasurement: { width: 400, height: 600 },
      },
    });

    await waitFor(() => expect(listMountedStores()).not.toEqual(previousStores));
    const revealedStores = listMountedStores().filter((name) => !previousStores.includes(name));
    expect(cardRenderSpy).toHaveBeenCalledTimes(revealedStores.length);
  });
});
