import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { DeviceContext } from '../src/context/DeviceContext';
import { InterfaceProviders } from '../src/context/InterfaceProviders';
import { LiveContext } from '../src/context/LiveContext';
import { type Session, SessionProvider, useSession } from '../src/context/SessionContext';
import type { User } from '../src/services/sessionStorage';

import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { mockApi } from './mockApi';
import { createTestQueryClient } from './queryClient';
import { buildUser } from './users';

const TEST_TOKEN = 'test-token';

type RenderOptions = {
  /** Overrides of an active deliverer, such as `{ role: 'agent' }`; null renders signed out. */
  user?: Partial<User> | null;
  params?: object;
  device?: FakeDevice;
  isLiveConnected?: boolean;
};

type OpenedRoute = { name: string; params?: object };

type RenderedScreen = {
  device: FakeDevice;
  queryClient: QueryClient;
  getSession: () => Session;
  /** The last navigation's target; `Tested` before any, and `Previous` after going back. */
  getCurrentRoute: () => OpenedRoute;
};

const Stack = createNativeStackNavigator();

function PreviousScreen(): null {
  return null;
}

/** Renders `Screen` on a stack, inside the app's providers. Other screens are not mounted. */
export function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { user = {}, params, device = createFakeDevice(), isLiveConnected = true }: RenderOptions = {},
): RenderedScreen {
  const queryClient = createTestQueryClient();
  const navigationRef = createNavigationContainerRef();
  const recordSession = jest.fn<void, [Session]>();
  let openedRoute: OpenedRoute | undefined;

  function TestNavigator(): ReactElement | null {
    const session = useSession();
    recordSession(session);
    if (user && !session.user) return null;
    return (
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
        onUnhandledAction={({ payload }) => (openedRoute = payload as OpenedRoute)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Tested" component={Screen as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  render(
    <DeviceContext value={device}>
      <InterfaceProviders>
        <SessionProvider initialSession={user && { token: TEST_TOKEN, user: buildUser(user) }}>
          <QueryClientProvider client={queryClient}>
            <LiveContext value={isLiveConnected}>
              <TestNavigator />
            </LiveContext>
          </QueryClientProvider>
        </SessionProvider>
      </InterfaceProviders>
    </DeviceContext>,
  );

  return {
    device,
    queryClient,
    getSession: () => recordSession.mock.lastCall![0],
    getCurrentRoute() {
      const route: OpenedRoute = openedRoute ?? navigationRef.getCurrentRoute()!;
      return { name: route.name, params: route.params };
    },
  };
}

export function renderWithProviders(
  element: ReactElement,
  options?: RenderOptions,
): RenderedScreen {
  return renderScreen(() => element, options);
}

/** Airplane mode: the app is offline and every later request fails. */
export function goOffline(): void {
  mockApi.resetHandlers();
  mockApi.onAny().networkError();
  act(() => onlineManager.setOnline(false));
}
