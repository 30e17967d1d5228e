import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, getRequestBodies, mockApi, renderScreen } from '../../../test';

import { SignUpScreen } from './SignUpScreen';

async function pickBirthDate(date: Date): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: /Date of birth/ }));
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

async function fillForm(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('First name'), 'Inès');
  fireEvent.press(screen.getByRole('radio', { name: 'Yes, I have one' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ines@example.com');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '06 12 34 56 78');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-horse-42');
  await pickBirthDate(new Date(1994, 2, 12, 23, 30));
}

function submitForm(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Create my account' }));
}

test('sends the picked day as the birth date, whatever its time', async () => {
  mockApi.onPost('/auth/signup').reply(201, { token: 'new-token', user: buildUser() });
  const { getSession } = renderScreen(SignUpScreen, { user: null });

  await fillForm();
  submitForm();

  await waitFor(() => expect(getSession().token).toBe('new-token'));
  expect(getRequestBodies('post', '/auth/signup')).toMatchObject([{ birthDate: '1994-03-12' }]);
});

test('shows the age message as soon as an under-age date is picked', async () => {
  renderScreen(SignUpScreen, { user: null });

  await pickBirthDate(new Date(new Date().getFullYear() - 17, 0, 1));

  expect(await screen.findByText(/You must be 18 or older/)).toBeOnTheScreen();
});

test('sends nothing when the user has no car', async () => {
  renderScreen(SignUpScreen, { user: null });

  await fillForm();
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  submitForm();

  expect(await screen.findByText('You need a car to deliver with Cabas.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/signup')).toEqual([]);
});

test('asks about the car when the question is unanswered', async () => {
  renderScreen(SignUpScreen, { user: null });

  submitForm();

  expect(await screen.findByText('Tell us whether you have a car.')).toBeOnTheScreen();
});

test('keeps the form when the referral code is unknown', async () => {
  mockApi.onPost('/auth/signup').reply(422, {
    code: 'unknown_referral_code',
    message: 'Unknown code.',
    fieldErrors: { referralCode: ['Unknown code.'] },
  });
  renderScreen(SignUpScreen, { user: null });

  await fillForm();
  fireEvent.press(screen.getByRole('button', { name: 'I have a referral code' }));
  fireEvent.changeText(screen.getByLabelText('Referral code'), 'K7M2QX00');
  submitForm();

  expect(await screen.findByText('Unknown code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ines@example.com');
});
