import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useApi } from '@/context/ServicesContext';
import { type LoanTerms, quoteLoan } from '@/lib/api/applications';
import type { Schemas } from '@/lib/api/types';

const QUOTE_DEBOUNCE_MS = 300;
const STALE_TIME_MS = 60_000;

/** The server's quote for exactly these terms; it has no data while they are being typed. */
export function useLoanQuote({ amountMinor, termMonths }: LoanTerms): UseQueryResult<Schemas['LoanQuote']> {
  const api = useApi();
  const termsKey = `${amountMinor}/${termMonths}`;
  const [debouncedKey] = useDebounce(termsKey, QUOTE_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['loan-quote', termsKey],
    queryFn: () => quoteLoan(api, { amountMinor, termMonths }),
    enabled: debouncedKey === termsKey,
    staleTime: STALE_TIME_MS,
  });
}
