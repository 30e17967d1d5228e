import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SkeletonList } from '../ui/SkeletonList';

import { QueryError } from './QueryError';

export type QueryStateProps<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data, also a cached copy after a failed refetch; else the error or the skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList variant="card" count={2} />,
  children,
}: QueryStateProps<Data>): ReactNode {
  // A 403 or 404 means that the user has lost access to the cached record.
  const isAccessLost = query.error?.status === 403 || query.error?.status === 404;
  if (query.data !== undefined && !isAccessLost) return children(query.data);
  if (query.error) return <QueryError error={query.error} onRetry={() => void query.refetch()} />;
  return skeleton;
}
