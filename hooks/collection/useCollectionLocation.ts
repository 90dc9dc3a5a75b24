import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import type { LocationAdapter, Position } from '@/lib/adapters';

export type CollectionLocation =
  | { status: 'found'; position: Position }
  | { status: 'searching' | 'denied' | 'unavailable'; position: null };

const UNAVAILABLE: CollectionLocation = { status: 'unavailable', position: null };

/** Prompts only once ever, so that an agent who declined is not interrupted at each collection. */
async function findLocation(location: LocationAdapter): Promise<CollectionLocation> {
  const currentPermission = await location.getPermission();
  const permission =
    currentPermission === 'undetermined' ? await location.requestPermission() : currentPermission;
  if (permission !== 'granted') return { status: 'denied', position: null };
  if (!(await location.getIsServiceEnabled())) return UNAVAILABLE;
  return { status: 'found', position: await location.getPosition() };
}

/** Searches in the background from mount. A collection uses what has been found, and never waits. */
export function useCollectionLocation(): CollectionLocation {
  const { location } = useAdapters();
  const [result, setResult] = useState<CollectionLocation>({ status: 'searching', position: null });

  useEffect(() => {
    findLocation(location).then(setResult, () => setResult(UNAVAILABLE));
  }, [location]);

  return result;
}
