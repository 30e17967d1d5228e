import type { UseQueryResult } from '@tanstack/react-query';

import type { FilePart } from '../../adapters/types';
import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type StoreProfile = Schema<'StoreProfile'>;
export type ImportPreview = Schema<'ImportPreview'>;
type StatementLine = Schema<'StatementLine'>;
export type TimeWindow = { windowStart: string; windowEnd: string };
type DropOff = { postalCode: string; town: string; lat?: number; lon?: number };

export function useStoreProfile(): UseQueryResult<StoreProfile> {
  return useApiQuery({
    queryKey: ['account', 'store'],
    queryFn: ({ signal }) => api.get('/store', { signal }),
  });
}

/** One row for each of `windows`, in the same order. */
export function useCoverage(
  windows: TimeWindow[],
  dropOff: DropOff | undefined,
): UseQueryResult<Page<Schema<'Coverage'>>> {
  const query = {
    windows: windows.map(({ windowStart, windowEnd }) => `${windowStart}/${windowEnd}`).join(','),
    ...dropOff,
  };
  return useApiQuery({
    queryKey: ['routes', 'coverage', query],
    queryFn: ({ signal }) => api.get('/store/coverage', { query, signal }),
    enabled: windows.length > 0,
  });
}

/** `month` is 'YYYY-MM'. */
export function useStatement(month: string): UseQueryResult<Schema<'Statement'>> {
  return useApiQuery({
    queryKey: ['orders', 'statement', month],
    queryFn: ({ signal }) => api.get('/store/statements/{month}', { path: { month }, signal }),
  });
}

export function useStatementLines(month: string): PagedQueryResult<Page<StatementLine>> {
  return usePagedQuery({
    queryKey: ['orders', 'statement', month, 'lines'],
    queryFn: ({ signal }) =>
      api.get('/store/statements/{month}/lines', { path: { month }, signal }),
  });
}

export function fetchStatementCsv(month: string): Promise<string> {
  return api.get('/store/statements/{month}/csv', { path: { month } });
}

export function fetchImportTemplate(): Promise<string> {
  return api.get('/store/imports/template');
}

export function useImportPreview(): ApiMutation<ImportPreview, FilePart> {
  return useApiMutation({
    mutationFn: (file) => api.postForm('/store/imports/preview', { body: { file } }),
  });
}

export function useOrderImport(): ApiMutation<Schema<'ImportResult'>, FilePart> {
  return useApiMutation({
    mutationFn: (file) => api.postForm('/store/imports', { body: { file } }),
    invalidates: ['orders'],
  });
}
