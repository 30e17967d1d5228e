import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getRequestBodies,
  getRequests,
  goOffline,
  mockApi,
  pressButton,
  renderScreen,
} from '../../../test';
import {
  buildBooking,
  buildCollectedDelivery,
  buildDelivery,
  buildReadyDelivery,
} from '../../../test/deliveries';

import { ActiveDeliveryScreen } from './ActiveDeliveryScreen';

const DELIVERY_URL = '/deliveries/delivery-1';
const HANDOVER_URL = `${DELIVERY_URL}/handover`;
const WRONG_CODE_ERROR = { code: 'invalid_handover_code', message: 'That code is not right.' };

function renderDelivery(delivery: object, { hasArrived = false } = {}) {
  mockApi.onGet(DELIVERY_URL).reply(200, delivery);
  return renderScreen(ActiveDeliveryScreen, { params: { deliveryId: 'delivery-1', hasArrived } });
}

/** Answers `action` with `error` or `nextDelivery`, and later reads with `nextDelivery`. */
function mockAction(action: string, nextDelivery: object, error?: [number, object]): void {
  mockApi.onPost(`${DELIVERY_URL}/${action}`).reply(() => {
    mockApi.onGet(DELIVERY_URL).reply(200, nextDelivery);
    return error ?? [200, nextDelivery];
  });
}

async function submitCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Handover code'), code);
  await pressButton('Complete delivery');
}

describe('collect step', () => {
  test('disables the confirmation until the order is ready', async () => {
    renderDelivery(buildReadyDelivery({ status: 'booked' }));

    expect(await screen.findByLabelText('Pickup QR code')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I have collected the order' })).toBeDisabled();
  });

  test('shows the address once the pickup is confirmed', async () => {
    mockAction('collect', buildCollectedDelivery());
    renderDelivery(buildReadyDelivery());

    fireEvent.press(await screen.findByRole('button', { name: 'I have collected the order' }));

    expect(await screen.findByText(/12 bis rue de l’Église/)).toBeOnTheScreen();
  });
});

describe('drive step', () => {
  test('passes the whole address to the maps app', async () => {
    const { device } = renderDelivery(buildCollectedDelivery());

    await pressButton('Navigate');

    expect(device.linking.openNavigation).toHaveBeenCalledWith(
      '12 bis rue de l’Église, Bât. A&B #3, 01000 Bourg-en-Bresse',
    );
  });

  test('shows the number when the phone cannot call', async () => {
    const { device } = renderDelivery(buildCollectedDelivery());
    device.linking.callPhone = jest.fn().mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Call');

    expect(await screen.findByText(/06 98 76 54 32/)).toBeOnTheScreen();
  });

  test('leads to the code entry on arrival', async () => {
    renderDelivery(buildCollectedDelivery());

    await pressButton('I have arrived');

    expect(await screen.findByText('Ask Léa for the code')).toBeOnTheScreen();
  });
});

describe('handover step', () => {
  const renderHandover = (overrides = {}) =>
    renderDelivery(buildCollectedDelivery(overrides), { hasArrived: true });

  test('shows the tip with haptic feedback after the right code', async () => {
    mockAction('handover', buildCollectedDelivery({ status: 'delivered' }));
    const { device } = renderHandover();

    await submitCode('4072');

    expect(await screen.findByText('+€7.50')).toBeOnTheScreen();
    expect(getRequestBodies('post', HANDOVER_URL)).toEqual([{ code: '4072' }]);
    expect(device.haptics.playFeedback).toHaveBeenCalledWith('success');
  });

  test('shows the error and the attempts left after a wrong code', async () => {
    const nextDelivery = buildCollectedDelivery({ booking: buildBooking({ attemptsLeft: 4 }) });
    mockAction('handover', nextDelivery, [422, WRONG_CODE_ERROR]);
    renderHandover();

    await submitCode('0000');

    expect(await screen.findByText('4 attempts left')).toBeOnTheScreen();
    expect(screen.getByText(WRONG_CODE_ERROR.message)).toBeOnTheScreen();
  });

  test('clears the error when the next code is typed', async () => {
    mockAction('handover', buildCollectedDelivery(), [422, WRONG_CODE_ERROR]);
    renderHandover();
    await submitCode('0000');
    await screen.findByText(WRONG_CODE_ERROR.message);

    fireEvent.changeText(screen.getByLabelText('Handover code'), '4');

    await waitFor(() => expect(screen.queryByText(WRONG_CODE_ERROR.message)).toBeNull());
  });

  test('opens the chat when the code entry locks', async () => {
    const nextDelivery = buildCollectedDelivery({ booking: buildBooking({ attemptsLeft: 0 }) });
    mockAction('handover', nextDelivery, [409, { code: 'handover_locked', message: 'Locked.' }]);
    const { getCurrentRoute } = renderHandover();

    await submitCode('0000');

    expect(await screen.findByText('Code entry is locked')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Chat');
  });

  test('shows the success when the response is lost after the commit', async () => {
    mockAction('handover', buildCollectedDelivery({ status: 'delivered' }), [504, {}]);
    renderHandover();

    await submitCode('4072');

    expect(await screen.findByText('+€7.50')).toBeOnTheScreen();
  });

  test('sends no code before the age check is confirmed', async () => {
    renderHandover({ requiresAgeCheck: true });

    await submitCode('4072');

    expect(await screen.findByText(/Check their age/)).toBeOnTheScreen();
    expect(getRequests('post', HANDOVER_URL)).toEqual([]);
  });

  test('offers support after the last resend', async () => {
    mockAction(
      'resend-code',
      buildCollectedDelivery({ booking: buildBooking({ resendsLeft: 0 }) }),
    );
    renderHandover();

    await pressButton('Send the code again');

    expect(await screen.findByText('Still no code? Ask support')).toBeOnTheScreen();
  });

  test('disables the code entry while offline', async () => {
    renderHandover();
    await screen.findByLabelText('Handover code');

    goOffline();

    expect(screen.getByLabelText('Handover code')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Complete delivery' })).toBeDisabled();
  });
});

describe('problems', () => {
  test('opens the chat after a report', async () => {
    mockAction('problems', buildReadyDelivery());
    const { getCurrentRoute } = renderDelivery(buildReadyDelivery());

    await pressButton('Problem');
    await pressButton(/Store closed/);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Chat'));
    expect(getRequestBodies('post', `${DELIVERY_URL}/problems`)).toEqual([
      { problemType: 'store_closed' },
    ]);
  });

  test('prompts to call before an absent recipient is reported', async () => {
    renderDelivery(buildCollectedDelivery());

    await pressButton('Problem');
    await pressButton(/Recipient absent/);

    expect(screen.getByRole('button', { name: 'Call Léa' })).toBeOnTheScreen();
    expect(getRequests('post', `${DELIVERY_URL}/problems`)).toEqual([]);
  });

  test('asks for the return and opens the chat after an absent report', async () => {
    mockAction('problems', buildReadyDelivery({ status: 'failed' }));
    const { getCurrentRoute } = renderDelivery(buildCollectedDelivery());

    await pressButton('Problem');
    await pressButton(/Recipient absent/);
    await pressButton('No answer: report absent');

    expect(await screen.findByText('Take the order back')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('Chat');
  });
});

test.each([
  ['Delivered', buildReadyDelivery({ status: 'delivered' })],
  ['Order cancelled', buildReadyDelivery({ status: 'cancelled' })],
  ['Booking expired', buildReadyDelivery({ status: 'expired' })],
  ['No longer your booking', buildDelivery({ status: 'booked' })],
  [
    'Order returned',
    buildDelivery({ status: 'failed', booking: buildBooking({ returnedAt: '2027-01-10T12:00Z' }) }),
  ],
])('shows "%s" for a delivery that ended so', async (title, delivery) => {
  renderDelivery(delivery);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
