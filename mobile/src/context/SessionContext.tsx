import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '../adapters/types';
import { getLanguage, type Language } from '../locales/i18n';
import { activateAccountStorage } from '../services/accountStorage';
import { setCredentials } from '../services/httpClient';
import { saveLanguage } from '../services/languagePreference';
import { revokeToken, revokeTokenWhenOnline } from '../services/logout';
import { stopTracking } from '../services/positionTracking';
import { writeRecipients } from '../services/recipientStorage';
import {
  retryUntilUnlocked,
  type StoredSession,
  type User,
  writeSession,
} from '../services/sessionStorage';

import { useDevice } from './DeviceContext';

export type Session = {
  user: User | null;
  token: string | null;
  /** The user whose token the server revoked, until the next login. */
  expiredUser: User | null;
  language: Language;
  /** Starts a session, or replaces the token of the current one. */
  signIn: (session: StoredSession) => void;
  /** Ends the session at once, also offline, and erases the account's data from the phone. */
  signOut: () => void;
  updateUser: (user: User) => void;
  setLanguage: (language: Language) => Promise<void>;
};

type SessionState = { session: StoredSession | null; expiredUser: User | null };

const SessionContext = createContext<Session | null>(null);

async function eraseDeliveryData(device: Device): Promise<void> {
  await Promise.all([stopTracking(device), writeRecipients(device.secureStorage, {})]);
}

export function SessionProvider({
  initialSession,
  children,
}: PropsWithChildren<{ initialSession: StoredSession | null }>): ReactElement {
  const device = useDevice();
  const [{ session, expiredUser }, setState] = useState<SessionState>({
    session: initialSession,
    expiredUser: null,
  });
  // Subscribes to language changes.
  useTranslation();
  const language = getLanguage();
  const userId = session?.user.id ?? null;

  // A layout effect runs before the screens' first requests.
  useLayoutEffect(() => {
    if (!session) return;
    setCredentials({
      token: session.token,
      onRevoked() {
        setState({ session: null, expiredUser: session.user });
        void device.push.unregister();
      },
    });
    return () => setCredentials(null);
  }, [device, session]);

  useEffect(() => revokeTokenWhenOnline(device.secureStorage), [device]);

  useEffect(
    () => retryUntilUnlocked(() => writeSession(device.secureStorage, session)),
    [device, session],
  );

  useEffect(() => {
    void activateAccountStorage(userId);
    if (userId === null) return retryUntilUnlocked(() => eraseDeliveryData(device));
  }, [device, userId]);

  const value = useMemo<Session>(
    () => ({
      user: session?.user ?? null,
      token: session?.token ?? null,
      expiredUser,
      language,
      signIn: ({ token, user }) => setState({ session: { token, user }, expiredUser: null }),
      signOut() {
        setCredentials(null);
        setState({ session: null, expiredUser: null });
        if (session) void revokeToken(device.secureStorage, session.token);
        void device.push.unregister();
      },
      updateUser: (user) =>
        setState((state) =>
          state.session?.user.id === user.id && state.session.user !== user
            ? { ...state, session: { ...state.session, user } }
            : state,
        ),
      setLanguage: saveLanguage,
    }),
    [device, expiredUser, language, session],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider.');
  return session;
}

/** The signed-in user, for screens that only a signed-in user reaches. */
export function useUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useUser was called while signed out.');
  return user;
}
