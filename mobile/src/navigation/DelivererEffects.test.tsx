import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createFakeDevice,
  createFakePermission,
  type FakeDevice,
  mockApi,
  renderWithProviders,
} from '../../test';
import { LocationSharingCard } from '../components/cards/LocationSharingCard';
import { readRecipients } from '../services/recipientStorage';

import { DelivererEffects } from './DelivererEffects';

const SWITCH_LABEL = 'Share my arrival time';
const RECIPIENT = { firstName: 'Léa', address: '8 rue des Tilleuls' };
const DELIVERY = { id: 'delivery-1', status: 'collected', recipient: RECIPIENT };

let device: FakeDevice;

function renderEffects() {
  return renderWithProviders(
    <>
      <DelivererEffects />
      <LocationSharingCard />
    </>,
    { device },
  );
}

async function answerDisclosure(buttonName: string): Promise<void> {
  fireEvent(await screen.findByLabelText(SWITCH_LABEL), 'valueChange', true);
  const button = await screen.findByRole('button', { name: buttonName });
  await act(async () => fireEvent.press(button));
}

async function renderWhileTracking() {
  const rendered = renderEffects();
  await answerDisclosure('Continue');
  await waitFor(() => expect(device.backgroundLocation.start).toHaveBeenCalled());
  jest.mocked(device.backgroundLocation.stop).mockClear();
  return rendered;
}

async function waitForStoredRecipients(expectedRecipients: object): Promise<void> {
  await waitFor(async () =>
    expect(await readRecipients(device.secureStorage)).toEqual(expectedRecipients),
  );
}

beforeEach(() => {
  device = createFakeDevice();
  mockApi.onGet('/deliveries/mine').reply(200, buildPage([DELIVERY]));
  mockApi.onGet('/deliveries/delivery-1').reply(200, DELIVERY);
});

describe('background location', () => {
  test('does not start without consent, although the permission is granted', async () => {
    Object.assign(device.backgroundLocation, createFakePermission('granted'));

    renderEffects();

    await waitForStoredRecipients({ 'delivery-1': RECIPIENT });
    expect(device.backgroundLocation.start).not.toHaveBeenCalled();
  });

  test('does not request the permission when the disclosure is declined', async () => {
    renderEffects();

    await answerDisclosure('Not now');

    expect(device.backgroundLocation.requestPermission).not.toHaveBeenCalled();
  });

  test('does not start when the permission is denied', async () => {
    Object.assign(device.backgroundLocation, createFakePermission('denied'));
    renderEffects();

    await answerDisclosure('Continue');

    expect(await screen.findByText(/^Needs location/)).toBeOnTheScreen();
    expect(device.backgroundLocation.start).not.toHaveBeenCalled();
  });

  test('stops when the switch is turned off', async () => {
    await renderWhileTracking();

    fireEvent(screen.getByLabelText(SWITCH_LABEL), 'valueChange', false);

    await waitFor(() => expect(device.backgroundLocation.stop).toHaveBeenCalled());
  });

  test('stops when the last collected delivery ends', async () => {
    const { queryClient } = await renderWhileTracking();
    mockApi.onGet('/deliveries/mine').reply(200, buildPage([]));

    await act(() => queryClient.invalidateQueries({ queryKey: ['deliveries'] }));

    await waitFor(() => expect(device.backgroundLocation.stop).toHaveBeenCalled());
  });
});

describe('stored recipients', () => {
  test('keep their copy when the detail cannot be loaded', async () => {
    const storedJson = JSON.stringify({ 'delivery-1': RECIPIENT });
    jest.mocked(device.secureStorage.getItem).mockResolvedValue(storedJson);
    mockApi.onGet('/deliveries/delivery-1').networkError();

    renderEffects();

    await waitFor(() =>
      expect(device.secureStorage.setItem).toHaveBeenCalledWith('recipients', storedJson),
    );
  });

  test('are erased when the delivery ends', async () => {
    const { queryClient } = renderEffects();
    await waitForStoredRecipients({ 'delivery-1': RECIPIENT });
    mockApi.onGet('/deliveries/mine').reply(200, buildPage([]));

    await act(() => queryClient.invalidateQueries({ queryKey: ['deliveries'] }));

    await waitForStoredRecipients({});
  });
});
