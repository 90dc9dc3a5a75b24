import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'fetchStatus'> & { refetch(): unknown };
  children(data: Data): ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
  isCompact?: boolean;
}

/** Renders the data of `query` if it has any, even after a failed refetch, and otherwise the reason. */
export function QueryState<Data>({
  query,
  children,
  skeleton,
  errorTitle,
  isCompact,
}: QueryStateProps<Data>) {
  const retryQuery = () => void query.refetch();

  if (query.data !== undefined) return children(query.data);
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} title={errorTitle} onRetry={retryQuery} isCompact={isCompact} />;
  }
  return skeleton ?? <SkeletonList rowCount={isCompact ? 2 : 5} />;
}
