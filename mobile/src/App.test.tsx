import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildUser, createFakeDevice, mockApi } from '../test';

import { App } from './App';
import { ErrorBoundary } from './components/data/ErrorBoundary';
import { Text } from './components/ui/Text';
import { type User, writeSession } from './services/sessionStorage';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('./services/liveConnection', () => ({ openLiveConnection: () => () => undefined }));

// The cache's garbage collection timers would keep Jest's process alive.
jest.useFakeTimers();

async function launchOffline(user: User | null): Promise<void> {
  const device = createFakeDevice();
  await writeSession(device.secureStorage, user && { token: 'stored-token', user });
  mockApi.onAny().networkError();
  render(<App device={device} />);
}

test('opens Welcome without a stored session', async () => {
  await launchOffline(null);

  expect(await screen.findByRole('button', { name: 'Log in' })).toBeOnTheScreen();
});

test.each([
  ['deliverer', 'Routes'],
  ['retailer_staff', 'Scan'],
  ['agent', 'Lookup'],
] as const)('opens the tabs of a stored %s without a network', async (role, tabName) => {
  await launchOffline(buildUser({ role }));

  expect(await screen.findByRole('tab', { name: tabName })).toBeOnTheScreen();
});

test('opens the phone verification for an unverified user', async () => {
  await launchOffline(buildUser({ status: 'pending_phone' }));

  expect(await screen.findByText(/06.12.34.56.78/)).toBeOnTheScreen();
});

test('ErrorBoundary remounts its children when the user retries after a crash', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn((): React.ReactElement => {
    throw new Error('Render failed.');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  Child.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
