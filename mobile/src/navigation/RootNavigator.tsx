import { type InitialState, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountQueryProvider } from '../context/AccountQueryProvider';
import { LiveProvider } from '../context/LiveContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import type { User } from '../services/sessionStorage';

import { AgentNavigator } from './AgentNavigator';
import { DelivererNavigator } from './DelivererNavigator';
import { SessionEffects } from './SessionEffects';
import { SignedOutNavigator } from './SignedOutNavigator';
import { StoreNavigator } from './StoreNavigator';
import { VerificationNavigator } from './VerificationNavigator';
import { useInterruptedState } from './useInterruptedState';
import { useNavigationTheme } from './useNavigationTheme';

const LOGIN_STATE: InitialState = { routes: [{ name: 'Welcome' }, { name: 'Login' }] };

const NAVIGATORS = {
  signedOut: SignedOutNavigator,
  pendingPhone: VerificationNavigator,
  deliverer: DelivererNavigator,
  retailer_staff: StoreNavigator,
  agent: AgentNavigator,
};

function getNavigatorName(user: User | null): keyof typeof NAVIGATORS {
  if (!user) return 'signedOut';
  return user.status === 'pending_phone' ? 'pendingPhone' : user.role;
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { user, expiredUser } = useSession();
  const { showInfo } = useToast();
  const theme = useNavigationTheme();
  const { interruptedState, recordState } = useInterruptedState();
  const navigatorName = getNavigatorName(user);
  const Navigator = NAVIGATORS[navigatorName];

  // The root view shows between two navigators, and behind screen transitions.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    if (expiredUser) showInfo(t('shell.sessionExpired'));
  }, [expiredUser, showInfo, t]);

  return (
    <AccountQueryProvider key={user?.id} userId={user?.id ?? null}>
      <NavigationContainer
        key={navigatorName}
        theme={theme}
        initialState={expiredUser ? LOGIN_STATE : interruptedState}
        onStateChange={recordState}
        onReady={SplashScreen.hide}
      >
        <LiveProvider>
          <Navigator />
        </LiveProvider>
        {user && user.status !== 'pending_phone' && <SessionEffects />}
      </NavigationContainer>
    </AccountQueryProvider>
  );
}
