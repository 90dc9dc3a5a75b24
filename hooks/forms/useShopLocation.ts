import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { Position } from '@/lib/adapters';
import { findShopPosition, type LocationFailure } from '@/lib/forms/shopLocation';

export interface ShopLocation {
  isLocating: boolean;
  /** Why the latest attempt gave no position. */
  failure: LocationFailure | null;
  locateShop(): void;
}

/** Looks for a position on mount unless `position` is set, and again on return from Settings. */
export function useShopLocation(
  position: Position | null,
  onPositionFound: (position: Position) => void,
): ShopLocation {
  const { location } = useAdapters();
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: (canPrompt: boolean) => findShopPosition(location, { canPrompt }),
  });
  const reportedFailure = typeof data === 'string' ? data : null;
  const failure = isError ? 'noFix' : reportedFailure;

  function findPosition(canPrompt: boolean): void {
    mutate(canPrompt, {
      onSuccess(result) {
        if (typeof result !== 'string') onPositionFound(result);
      },
    });
  }

  const findMissingPosition = useEffectEvent(() => {
    if (!position) findPosition(true);
  });
  useEffect(() => findMissingPosition(), []);
  // Android's permission prompt itself ends with a foreground event, so this attempt must not prompt.
  useOnForeground(() => {
    if (failure) findPosition(false);
  });

  return { isLocating: isPending, failure, locateShop: () => findPosition(true) };
}
