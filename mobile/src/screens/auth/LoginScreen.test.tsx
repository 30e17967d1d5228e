import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, renderScreen } from '../../../test';

import { LoginScreen } from './LoginScreen';

function logIn(): void {
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'camille@example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-horse-42');
  fireEvent.press(screen.getByRole('button', { name: 'Log in' }));
}

test('starts the session when the server accepts the credentials', async () => {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token', user: buildUser() });
  const { getSession } = renderScreen(LoginScreen, { user: null });

  logIn();

  await waitFor(() => expect(getSession().token).toBe('new-token'));
});

test('shows the message of the server when it refuses the credentials', async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'invalid_credentials', message: 'Incorrect.' });
  renderScreen(LoginScreen, { user: null });

  logIn();

  expect(await screen.findByText('Incorrect.')).toBeOnTheScreen();
});

test('passes the typed e-mail to the password reset', () => {
  const { getCurrentRoute } = renderScreen(LoginScreen, { user: null });

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'camille@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));

  expect(getCurrentRoute()).toEqual({
    name: 'ForgotPassword',
    params: { email: 'camille@example.com' },
  });
});
