import { useRef } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useServices } from '@/context/ServicesContext';
import { createPaymentId } from '@/lib/ids';

/** Returns a getter of the flow's idempotency key, which its first call creates. */
export function usePaymentId(existingId?: string): () => string {
  const { crypto } = useAdapters();
  const { clock } = useServices();
  const idRef = useRef(existingId);

  return function getPaymentId() {
    idRef.current ??= createPaymentId(crypto, clock.getServerTimeMs());
    return idRef.current;
  };
}
