import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useUser } from '../context/SessionContext';
import { getAccountStorage } from '../services/accountStorage';

/**
 * A JSON value that survives a restart and is erased at logout. It is undefined while it loads and
 * null when it is not set. Every component that uses the same `name` sees the same value.
 */
export function useAccountPreference<Value>(
  name: string,
): [value: Value | null | undefined, setValue: (value: Value | null) => void] {
  const userId = useUser().id;
  const queryClient = useQueryClient();

  const { data } = useQuery({
    queryKey: ['preference', name],
    queryFn: async (): Promise<Value | null> =>
      JSON.parse((await getAccountStorage(userId).getItem(`preference.${name}`)) ?? 'null'),
    staleTime: 'static',
  });

  const setValue = useCallback(
    (value: Value | null) => {
      void queryClient.cancelQueries({ queryKey: ['preference', name] });
      queryClient.setQueryData(['preference', name], value);
      void getAccountStorage(userId).setItem(`preference.${name}`, JSON.stringify(value));
    },
    [name, queryClient, userId],
  );

  return [data, setValue];
}
