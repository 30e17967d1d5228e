import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { api, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';

/** Returns a function that puts the user of a response in the session and in the query cache. */
export function useCacheUser(): (user: Schema<'User'>) => void {
  const queryClient = useQueryClient();
  const { updateUser } = useSession();
  return (user) => {
    queryClient.setQueryData(['account'], user);
    updateUser(user);
  };
}

export function useUpdateProfile(): ApiMutation<Schema<'User'>, Schema<'PatchedProfileRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.patch('/account', { body }),
    onSuccess: useCacheUser(),
    invalidates: ['deliveries'],
  });
}

export function useChangeEmail(): ApiMutation<Schema<'User'>, Schema<'EmailChangeRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/account/email', { body }),
    onSuccess: useCacheUser(),
  });
}

export function useChangePassword(): ApiMutation<unknown, Schema<'PasswordChangeRequest'>> {
  return useApiMutation({ mutationFn: (body) => api.post('/account/password', { body }) });
}

export function useRequestPhoneChange(): ApiMutation<unknown, Schema<'PhoneChangeRequest'>> {
  return useApiMutation({ mutationFn: (body) => api.post('/account/phone', { body }) });
}

/** A mutation, so that the export runs only on request and stays out of the query cache. */
export function useDataExport(): ApiMutation<unknown> {
  return useApiMutation({ mutationFn: () => api.get('/account/export') });
}

export function useDeletionBlockers(): UseQueryResult<Schema<'DeletionBlockers'>> {
  return useApiQuery({
    queryKey: ['account', 'deletionBlockers'],
    queryFn: ({ signal }) => api.get('/account/deletion-blockers', { signal }),
  });
}

export function useDeleteAccount(): ApiMutation<unknown, Schema<'AccountDeletionRequest'>> {
  const queryClient = useQueryClient();
  const { signOut } = useSession();
  return useApiMutation({
    mutationFn: (body) => api.delete('/account', { body }),
    onSuccess: signOut,
    onError: () => void queryClient.invalidateQueries({ queryKey: ['account'] }),
  });
}

export function useOperator(): UseQueryResult<Schema<'Operator'>> {
  return useApiQuery({
    queryKey: ['account', 'operator'],
    queryFn: ({ signal }) => api.get('/operator', { signal }),
    refetchInterval: false,
  });
}
