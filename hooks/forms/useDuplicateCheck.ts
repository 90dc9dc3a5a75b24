import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { isValidIdentifier, normaliseIdentifier } from '@/lib/forms/fields';

interface DuplicateCheckOptions<Holder> {
  /** The start of the query key: the topic, and whatever else scopes the identifier. */
  keyPrefix: string[];
  /** An ID or registration number, as typed. */
  identifier: string;
  /** The id under which this form stores its record. An earlier attempt is not a duplicate. */
  ownId: string;
  findHolder(identifier: string): Promise<Holder | null>;
}

export interface DuplicateCheck<Holder> {
  status: 'idle' | 'checking' | 'failed' | 'unique' | 'duplicate';
  duplicate: Holder | null;
  retryCheck(): void;
}

export const DUPLICATE_CHECK_DEBOUNCE_MS = 400;
const STALE_TIME_MS = 60_000;

/** Looks up who holds `identifier` as soon as the agent stops typing it. */
export function useDuplicateCheck<Holder extends { id: string }>({
  keyPrefix,
  identifier,
  ownId,
  findHolder,
}: DuplicateCheckOptions<Holder>): DuplicateCheck<Holder> {
  const normalised = normaliseIdentifier(identifier);
  const isValid = isValidIdentifier(identifier);
  const [debounced] = useDebounce(normalised, DUPLICATE_CHECK_DEBOUNCE_MS);
  const { data, isPending, isFetching, isError, refetch } = useQuery({
    queryKey: [...keyPrefix, 'match', normalised],
    queryFn: () => findHolder(normalised),
    enabled: isValid && debounced === normalised,
    staleTime: STALE_TIME_MS,
  });
  const duplicate = data && data.id !== ownId ? data : null;

  function getStatus(): DuplicateCheck<Holder>['status'] {
    if (!isValid) return 'idle';
    if (duplicate) return 'duplicate';
    if (isPending || isFetching) return 'checking';
    return isError ? 'failed' : 'unique';
  }

  return { status: getStatus(), duplicate, retryCheck: () => void refetch() };
}
