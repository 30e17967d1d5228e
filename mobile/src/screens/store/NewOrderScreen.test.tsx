import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, getRequestBodies, getRequests, mockApi, renderScreen } from '../../../test';
import { buildOrder, STAFF, STORE_PROFILE } from '../../../test/storeOrders';

import { NewOrderScreen } from './NewOrderScreen';

const NOW = '2027-03-12T14:30:00Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true });
  mockApi.onGet('/store').reply(200, STORE_PROFILE);
  mockApi.onGet('/towns').reply(200, buildPage([]));
  mockApi
    .onGet('/store/coverage')
    .reply(200, buildPage([{ driverCount: null }, { driverCount: 7 }]));
  mockApi.onPost('/store/deliveries').reply(201, buildOrder());
});

afterEach(() => jest.useRealTimers());

async function renderFilledForm(): Promise<void> {
  renderScreen(NewOrderScreen, { user: STAFF });
  fireEvent.changeText(await screen.findByLabelText('Order number'), '48213');
  fireEvent.changeText(screen.getByLabelText('Customer’s name'), 'Léa Moreau');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '02 40 12 34 56');
  fireEvent.changeText(screen.getByLabelText('Street address'), '8 rue des Tilleuls');
  fireEvent.changeText(screen.getByLabelText('Postal code'), '44700');
  fireEvent.changeText(screen.getByLabelText('Town'), 'Orvault');
}

function chooseWindow(): void {
  fireEvent.press(screen.getByText('18:00–20:00'));
}

function submitForm(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Create order' }));
}

test('sends the preset in the zone of the store, with a default tip of €6', async () => {
  await renderFilledForm();
  chooseWindow();

  submitForm();

  await screen.findByText('Order 48213 is published.');
  expect(getRequestBodies('post', '/store/deliveries')).toMatchObject([
    {
      windowStart: '2027-03-12T17:00:00.000Z',
      windowEnd: '2027-03-12T19:00:00.000Z',
      tipCents: 600,
    },
  ]);
});

test('sends one request for a double tap', async () => {
  await renderFilledForm();
  chooseWindow();

  submitForm();
  submitForm();

  await screen.findByText('Order 48213 is published.');
  expect(getRequests('post', '/store/deliveries')).toHaveLength(1);
});

test('keeps what was typed when the server refuses a field', async () => {
  const message = 'Enter a mobile number: the code is sent by SMS.';
  const refusal = { code: 'invalid_input', message, fieldErrors: { recipientPhone: [message] } };
  mockApi.onPost('/store/deliveries').reply(422, refusal);
  await renderFilledForm();
  chooseWindow();

  submitForm();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer’s name')).toHaveDisplayValue('Léa Moreau');
});

test('asks for a window when none is chosen', async () => {
  await renderFilledForm();

  submitForm();

  expect(await screen.findByText('Choose a window.')).toBeOnTheScreen();
  expect(getRequests('post', '/store/deliveries')).toEqual([]);
});

test('clears the window error once a preset is chosen', async () => {
  await renderFilledForm();
  submitForm();
  await screen.findByText('Choose a window.');

  chooseWindow();

  await waitFor(() => expect(screen.queryByText('Choose a window.')).toBeNull());
});

test('shows the coverage of each preset that can still be booked', async () => {
  renderScreen(NewOrderScreen, { user: STAFF });

  await screen.findByText('7 drivers');

  expect(screen.getByText('Few drivers')).toBeOnTheScreen();
  expect(screen.queryByText('14:00–16:00')).toBeNull();
});
