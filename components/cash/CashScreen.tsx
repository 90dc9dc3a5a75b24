import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

interface CashScreenProps<Data> {
  title: string;
  subtitle?: string;
  query: UseQueryResult<Data>;
  footer?: ReactNode;
  children(data: Data): ReactNode;
}

function CashSkeleton() {
  return (
    <>
      <Skeleton height={144} radius={radii.hero} />
      <ButtonRow>
        <Skeleton height={96} radius={radii.card} />
        <Skeleton height={96} radius={radii.card} />
      </ButtonRow>
      <SkeletonList rowCount={4} />
    </>
  );
}

/** The frame of a screen of cash figures, which says when they may be out of date. */
export function CashScreen<Data>({ query, children, ...screenProps }: CashScreenProps<Data>) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const refreshCash = () => queryClient.invalidateQueries({ queryKey: ['cash'] });
  const isOutOfDate = query.data !== undefined && (query.isRefetchError || !isOnline);

  return (
    <Screen {...screenProps} onRefresh={refreshCash}>
      {isOutOfDate ? (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={isOnline ? undefined : 'You are offline.'}
          message="These figures may be out of date."
          action={isOnline ? { label: 'Retry', onPress: () => void refreshCash() } : undefined}
        />
      ) : null}
      <QueryState query={query} skeleton={<CashSkeleton />} errorTitle="The cash figures could not be loaded">
        {children}
      </QueryState>
    </Screen>
  );
}
