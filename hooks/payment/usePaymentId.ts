import { useRef } from 'react';

import { useAdapters } from '@/context/AdaptersContext';

/** Returns a getter of the flow's idempotency key, which its first call creates. */
export function usePaymentId(existingId?: string): () => string {
  const { crypto } = useAdapters();
  const idRef = useRef(existingId);

  return function getPaymentId() {
    idRef.current ??= crypto.createUuid();
    return idRef.current;
  };
}
