import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type Notification = Schema<'Notification'>;
export type PushSettings = Schema<'PushSettings'>;

const SETTINGS_KEY = ['notifications', 'settings'];

export function useNotifications(): PagedQueryResult<Page<Notification>> {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    queryFn: ({ signal }) => api.get('/notifications', { signal }),
    meta: { persist: true },
  });
}

export function useUnreadSummary(): UseQueryResult<Schema<'UnreadSummary'>> {
  return useApiQuery({
    queryKey: ['notifications', 'summary'],
    queryFn: ({ signal }) => api.get('/notifications/summary', { signal }),
    meta: { persist: true },
  });
}

export function useMarkNotificationRead(): ApiMutation<Notification, string> {
  return useApiMutation({
    mutationFn: (id) => api.post('/notifications/{id}/read', { path: { id } }),
    invalidates: ['notifications'],
  });
}

export function useMarkAllNotificationsRead(): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    invalidates: ['notifications'],
  });
}

export function usePushSettings(): UseQueryResult<PushSettings> {
  return useApiQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({ signal }) => api.get('/notifications/settings', { signal }),
    meta: { persist: true },
  });
}

export function useUpdatePushSettings(): ApiMutation<PushSettings, Partial<PushSettings>> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => api.patch('/notifications/settings', { body }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    invalidates: ['notifications'],
  });
}
