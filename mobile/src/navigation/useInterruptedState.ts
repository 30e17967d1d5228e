import type { InitialState } from '@react-navigation/native';
import { useRef, useState, useEffect } from 'react';

import { useSession } from '../context/SessionContext';

type UserState = { userId: string; state: InitialState | undefined };

type InterruptedState = {
  /** The screens that the current user had open when their token was revoked. */
  interruptedState: InitialState | undefined;
  recordState: (state: InitialState | undefined) => void;
};

export function useInterruptedState(): InterruptedState {
  const { user, expiredUser } = useSession();
  const latestState = useRef<UserState | null>(null);
  const [interruption, setInterruption] = useState<UserState | null>(null);

  useEffect(() => {
    if (user) return;
    setInterruption(expiredUser ? latestState.current : null);
    latestState.current = null;
  }, [expiredUser, user]);

  return {
    interruptedState: interruption?.userId === user?.id ? interruption?.state : undefined,
    recordState(state) {
      if (user) latestState.current = { userId: user.id, state };
    },
  };
}
