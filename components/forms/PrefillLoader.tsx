import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

interface PrefillLoaderProps<Prefill> {
  title: string;
  query: UseQueryResult<Prefill>;
  children(prefill: Prefill): ReactNode;
}

/** Mounts a form once the records that it starts from have loaded. */
export function PrefillLoader<Prefill>({ title, query, children }: PrefillLoaderProps<Prefill>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query} errorTitle="This form could not be loaded">
        {children}
      </QueryState>
    </Screen>
  );
}
