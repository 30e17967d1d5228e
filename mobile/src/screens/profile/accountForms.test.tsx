import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, getRequestBodies, mockApi, pressButton, renderScreen } from '../../../test';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { VehicleScreen } from './VehicleScreen';

function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('saves the typical fuel cost of the chosen engine in cents', async () => {
  mockApi.onPatch('/account').reply(200, buildUser({ fuelCostCentsPerKm: 4 }));
  const { getCurrentRoute } = renderScreen(VehicleScreen);

  fireEvent.press(screen.getByText('Electric'));
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(getRequestBodies('patch', '/account')).toMatchObject([{ fuelCostCentsPerKm: 4 }]);
});

test('refuses a fuel cost above the limit without a request', async () => {
  renderScreen(VehicleScreen);

  fillField('Cost per km', '12');
  await pressButton('Save');

  expect(await screen.findByText('Enter at most €1.00 per km.')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/account')).toEqual([]);
});

test('keeps the new password when the current one is wrong', async () => {
  mockApi.onPost('/account/password').reply(422, {
    code: 'wrong_password',
    message: 'Incorrect.',
    fieldErrors: { password: ['Incorrect.'] },
  });
  renderScreen(ChangePasswordScreen);

  fillField('Current password', 'wrong');
  fillField('New password', 'another-horse-77');
  await pressButton('Save');

  await screen.findByText('Incorrect.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('another-horse-77');
});

test('changes the phone after the password and the SMS code', async () => {
  mockApi.onPost('/account/phone').reply(204);
  mockApi.onPost('/auth/verify-phone').reply(200, buildUser({ phone: '+33698765432' }));
  const { getCurrentRoute, getSession } = renderScreen(ChangePhoneScreen);

  fillField('New mobile number', '0698765432');
  fillField('Current password', 'correct-horse-42');
  await pressButton('Send the code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '481516');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(getSession().user?.phone).toBe('+33698765432');
});

test('shares the data export as a JSON file', async () => {
  mockApi.onGet('/account/export').reply(200, { account: { firstName: 'Camille' } });
  const { device } = renderScreen(PersonalDataScreen);

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.stringContaining('"firstName": "Camille"') }),
    ),
  );
});
