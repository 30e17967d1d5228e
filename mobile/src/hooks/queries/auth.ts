import { useSession } from '../../context/SessionContext';
import { api, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';

import { useCacheUser } from './account';

type SessionMutation<Input> = ApiMutation<Schema<'Session'>, Input>;

export function useSignUp(): SessionMutation<Schema<'SignUpRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/auth/signup', { body }),
    onSuccess: useSession().signIn,
  });
}

export function useLogin(): SessionMutation<Schema<'LoginRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/auth/login', { body }),
    onSuccess: useSession().signIn,
  });
}

export function useVerifyPhone(): ApiMutation<Schema<'User'>, Schema<'VerifyPhoneRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/auth/verify-phone', { body }),
    onSuccess: useCacheUser(),
    invalidates: ['account'],
  });
}

export function useResendCode(): ApiMutation<Schema<'User'>, Schema<'ResendCodeRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/auth/resend-code', { body }),
    onSuccess: useCacheUser(),
  });
}

export function useRequestPasswordReset(): ApiMutation<unknown, Schema<'PasswordResetRequest'>> {
  return useApiMutation({ mutationFn: (body) => api.post('/auth/password-reset', { body }) });
}

export function useResetPassword(): SessionMutation<Schema<'PasswordResetConfirmationRequest'>> {
  return useApiMutation({
    mutationFn: (body) => api.post('/auth/password-reset/confirm', { body }),
    onSuccess: useSession().signIn,
  });
}
