import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { ApiError } from '../services/apiError';

/** Bounds how long a screen stays out of date when a live event is lost. */
export const REFETCH_INTERVAL_MS = 60_000;

/** `useQuery` for screens: it observes only while its screen is focused, and refetches on focus. */
export function useApiQuery<Response, Data = Response>(
  options: UseQueryOptions<Response, ApiError, Data>,
): UseQueryResult<Data> {
  return useQuery({ refetchInterval: REFETCH_INTERVAL_MS, subscribed: useIsFocused(), ...options });
}
