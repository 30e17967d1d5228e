import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createFakeDevice, createFakePermission, renderWithProviders } from '../../../../test';
import { mockTownSuggestions } from '../../../../test/geography';

import { AddressFields } from './AddressFields';
import { EMPTY_ADDRESS } from './addressSchema';

function AddressForm(): ReactElement {
  const { control } = useForm({ defaultValues: { home: EMPTY_ADDRESS } });
  return <AddressFields control={control} name="home" canUsePosition />;
}

async function typePostalCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Postal code'), text);
}

async function openPinPicker() {
  await typePostalCode('44000');
  fireEvent.press(await screen.findByText('Place a pin on the map'));
}

beforeEach(mockTownSuggestions);

test('fills the town when the postal code has only one', async () => {
  renderWithProviders(<AddressForm />);

  await typePostalCode('44 880');

  await waitFor(() => expect(screen.getByLabelText('Town')).toHaveDisplayValue('Sautron'));
});

test('leaves the town empty when its field is focused before the suggestions load', async () => {
  renderWithProviders(<AddressForm />);
  await typePostalCode('44880');

  fireEvent(screen.getByLabelText('Town'), 'focus');

  expect(await screen.findByRole('button', { name: 'Sautron' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('');
});

test('fills the town when its field loses focus while empty', async () => {
  renderWithProviders(<AddressForm />);
  fireEvent(await screen.findByLabelText('Town'), 'focus');
  await typePostalCode('44880');
  await screen.findByRole('button', { name: 'Sautron' });

  fireEvent(screen.getByLabelText('Town'), 'blur');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Sautron');
});

test('offers the towns when the postal code has several', async () => {
  renderWithProviders(<AddressForm />);
  await typePostalCode('44360');

  fireEvent.press(await screen.findByRole('button', { name: 'Cordemais' }));

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Cordemais');
});

test('fills the postal code when a suggestion for a town name is pressed', async () => {
  renderWithProviders(<AddressForm />);
  fireEvent.changeText(await screen.findByLabelText('Town'), 'Saut');

  fireEvent.press(await screen.findByRole('button', { name: '44880 Sautron' }));

  expect(screen.getByLabelText('Postal code')).toHaveDisplayValue('44880');
});

test('restores a lost leading zero when the field loses focus', async () => {
  renderWithProviders(<AddressForm />);
  await typePostalCode('6240');

  fireEvent(screen.getByLabelText('Postal code'), 'blur');

  await waitFor(() => expect(screen.getByLabelText('Town')).toHaveDisplayValue('Beausoleil'));
});

test('warns when the postal code is unknown', async () => {
  renderWithProviders(<AddressForm />);

  await typePostalCode('44319');

  expect(await screen.findByText(/We don’t know this code/)).toBeOnTheScreen();
});

test('prompts for a pin when the town is large', async () => {
  renderWithProviders(<AddressForm />);

  await typePostalCode('44000');

  expect(await screen.findByText(/Nantes is large/)).toBeOnTheScreen();
});

test('replaces the town and drops the pin when the postal code changes', async () => {
  renderWithProviders(<AddressForm />);
  await openPinPicker();
  fireEvent.press(screen.getByTestId('map'), { lat: 47.23, lon: -1.53 });
  fireEvent.press(screen.getByRole('button', { name: 'Use this spot' }));
  await screen.findByText('Pin placed');

  await typePostalCode('44880');

  await waitFor(() => expect(screen.getByLabelText('Town')).toHaveDisplayValue('Sautron'));
  expect(screen.queryByText('Pin placed')).toBeNull();
});

test('asks to tap the map when the location permission is refused', async () => {
  const device = createFakeDevice();
  Object.assign(device.location, createFakePermission('blocked'));
  renderWithProviders(<AddressForm />, { device });
  await openPinPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

  expect(await screen.findByText(/Tap the map instead/)).toBeOnTheScreen();
});
