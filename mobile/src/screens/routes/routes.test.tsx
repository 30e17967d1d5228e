import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  getRequestBodies,
  getRequests,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../test';
import { buildRoute, mockTownSuggestions } from '../../../test/geography';
import * as announcement from '../../components/ui/useAnnouncement';

import { RouteFormScreen } from './RouteFormScreen';
import { RoutesScreen } from './RoutesScreen';

function mockRoutes(count: number) {
  const routes = Array.from({ length: count }, (_, index) =>
    buildRoute({ id: `route-${index + 1}` }),
  );
  mockApi.onGet('/routes').reply(200, buildPage(routes));
}

beforeEach(() => {
  mockTownSuggestions();
  mockRoutes(1);
  mockApi.onGet('/deliveries').reply(200, buildPage([{ id: 'a' }, { id: 'b' }]));
});

describe('My routes', () => {
  test.each([
    [5, 1],
    [6, 0],
  ])('with %i routes has %i add button', async (routeCount, expectedButtonCount) => {
    mockRoutes(routeCount);
    renderScreen(RoutesScreen);

    await screen.findByText(`${routeCount} of 6 routes saved`);

    expect(screen.queryAllByRole('button', { name: 'Add a route' })).toHaveLength(
      expectedButtonCount,
    );
  });

  test('shows the number of matching deliveries', async () => {
    renderScreen(RoutesScreen);

    expect(await screen.findByText('2 deliveries')).toBeOnTheScreen();
  });

  test('opens Home on the route when its card is pressed', async () => {
    const { getCurrentRoute } = renderScreen(RoutesScreen);

    await pressButton(/^Work → home, .*2 deliveries$/);

    expect(getCurrentRoute().params).toEqual({ screen: 'Home', params: { routeId: 'route-1' } });
  });

  test('turns alerts off once the server confirms', async () => {
    mockApi.onPatch('/routes/route-1').reply(200, buildRoute({ alertsEnabled: false }));
    renderScreen(RoutesScreen);

    fireEvent.press(await screen.findByRole('switch', { checked: true }));

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/routes/route-1')).toEqual([{ alertsEnabled: false }]);
  });
});

describe('the route form', () => {
  const renderEditForm = () => renderScreen(RouteFormScreen, { params: { routeId: 'route-1' } });

  test('names the missing fields and sends nothing when it is empty', async () => {
    renderScreen(RouteFormScreen);

    await pressButton('Save route');

    expect(await screen.findByText('Give this route a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose your departure time.')).toBeOnTheScreen();
    expect(getRequests('post', '/routes')).toEqual([]);
  });

  test('hides the town error while it offers the towns of a new postal code', async () => {
    renderScreen(RouteFormScreen);
    await pressButton('Save route');
    await screen.findAllByText('Choose the town.');

    screen
      .getAllByLabelText('Postal code')
      .forEach((input) => fireEvent.changeText(input, '44360'));

    await screen.findAllByText('Which town?');
    expect(screen.queryByText('Choose the town.')).toBeNull();
  });

  test('re-renders only the field that the user types in', async () => {
    renderEditForm();
    const nameInput = await screen.findByLabelText('Route name');
    // The first change makes the form dirty, which re-renders it for the discard guard.
    await act(async () => fireEvent.changeText(nameInput, 'W'));
    await screen.findByText('Pin placed');
    // Each render of a field renders its error, which calls this hook.
    const fieldRenderSpy = jest.spyOn(announcement, 'useAnnouncement');

    await act(async () => fireEvent.changeText(nameInput, 'Wo'));

    expect(fieldRenderSpy).toHaveBeenCalledTimes(1);
  });

  test('turns alerts off when their label is pressed', async () => {
    mockApi.onPut('/routes/route-1').reply(200, buildRoute());
    renderEditForm();

    fireEvent.press(await screen.findByText('Alert me about new deliveries'));
    await pressButton('Save route');

    await screen.findByText('Route saved');
    expect(getRequestBodies('put', '/routes/route-1')).toMatchObject([{ alertsEnabled: false }]);
  });

  test('sends the changed days, and coordinates for the pinned end only', async () => {
    mockApi.onPut('/routes/route-1').reply(200, buildRoute());
    const { getCurrentRoute } = renderEditForm();

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Wednesday' }));
    await pressButton('Save route');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(getRequestBodies('put', '/routes/route-1')).toEqual([
      {
        name: 'Work → home',
        start: { address: '', postalCode: '44000', town: 'Nantes', lat: 47.2, lon: -1.5 },
        end: { address: '', postalCode: '44880', town: 'Sautron' },
        days: [0, 1, 3, 4],
        departTime: '17:30',
        alertsEnabled: true,
      },
    ]);
  });

  test('shows the refusal and stays open when the pin is too far', async () => {
    const message = 'The pin is too far from Nantes.';
    mockApi
      .onPut('/routes/route-1')
      .reply(422, { code: 'invalid_input', message, fieldErrors: { 'start.lat': [message] } });
    const { getCurrentRoute } = renderEditForm();

    await pressButton('Save route');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Tested');
  });

  test('deletes the route and goes back after confirmation', async () => {
    mockApi.onDelete('/routes/route-1').reply(() => {
      mockRoutes(0);
      return [204];
    });
    const { getCurrentRoute } = renderEditForm();

    await pressButton('Delete this route');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });
});
