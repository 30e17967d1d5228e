import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, pressAndroidBack, renderScreen, testOnAndroid } from '../../../test';

import { VerifyPhoneScreen } from './VerifyPhoneScreen';

const user = { status: 'pending_phone' } as const;

afterEach(() => jest.useRealTimers());

test('activates the account as soon as the last digit is typed', async () => {
  mockApi.onPost('/auth/verify-phone', { code: '481516' }).reply(200, buildUser());
  const { getSession } = renderScreen(VerifyPhoneScreen, { user });

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '481516');

  await waitFor(() => expect(getSession().user?.status).toBe('active'));
});

test('activates the account when the response to the right code is lost', async () => {
  mockApi.onPost('/auth/verify-phone').networkError();
  const { getSession, queryClient } = renderScreen(VerifyPhoneScreen, { user });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockApi.onGet('/account').reply(200, buildUser());

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '481516');

  await waitFor(() => expect(getSession().user?.status).toBe('active'));
});

test('clears a wrong code and shows the error', async () => {
  mockApi.onPost('/auth/verify-phone').reply(422, {
    code: 'invalid_verification_code',
    message: 'Incorrect.',
    fieldErrors: { code: ['Incorrect.'] },
  });
  renderScreen(VerifyPhoneScreen, { user });

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '000000');

  expect(await screen.findByText('Incorrect.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('offers a new code only after 30 seconds', () => {
  jest.useFakeTimers();
  renderScreen(VerifyPhoneScreen, { user });
  expect(screen.getByRole('button', { name: /Send a new code/ })).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('sends the code to a corrected phone', async () => {
  mockApi
    .onPost('/auth/resend-code', { phone: '0698765432' })
    .reply(200, buildUser({ ...user, phone: '+33698765432' }));
  renderScreen(VerifyPhoneScreen, { user });

  fireEvent.press(screen.getByRole('button', { name: 'Wrong number?' }));
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0698765432');
  fireEvent.press(screen.getByRole('button', { name: 'Send the code' }));

  expect(await screen.findByText(/SMS to 06 98 76 54 32/)).toBeOnTheScreen();
});

testOnAndroid('returns from the phone correction to the code on back', async () => {
  renderScreen(VerifyPhoneScreen, { user });
  fireEvent.press(screen.getByRole('button', { name: 'Wrong number?' }));

  pressAndroidBack();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
