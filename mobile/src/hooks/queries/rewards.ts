import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type Dashboard = Schema<'Dashboard'>;
export type Badge = Schema<'Badge'>;
export type BadgeCode = Badge['code'];
export type Referral = Schema<'Referral'>;

export function useDashboard(): UseQueryResult<Dashboard> {
  return useApiQuery({
    queryKey: ['rewards', 'dashboard'],
    queryFn: ({ signal }) => api.get('/dashboard', { signal }),
    meta: { persist: true },
  });
}

export function useBadges(): UseQueryResult<Badge[]> {
  return useApiQuery({
    queryKey: ['rewards', 'badges'],
    queryFn: async ({ signal }) => (await api.get('/badges', { signal })).results,
    meta: { persist: true },
  });
}

export function useMarkBadgesCelebrated(): ApiMutation<void, BadgeCode[]> {
  return useApiMutation({
    mutationFn: (codes) => api.post('/badges/celebrations', { body: { codes } }),
    invalidates: ['rewards'],
  });
}

export function useReferrals(): PagedQueryResult<Page<Referral>> {
  return usePagedQuery({
    queryKey: ['rewards', 'referrals'],
    queryFn: ({ signal }) => api.get('/referrals', { signal }),
    meta: { persist: true },
  });
}
