import type { LocationAdapter, Position } from '@/lib/adapters';
import { raceWithTimeout } from '@/lib/timeout';

export type LocationFailure = 'denied' | 'switchedOff' | 'noFix';

export const LOCATION_TIMEOUT_MS = 20_000;
/** A position this imprecise may lie in another street. */
export const POOR_ACCURACY_METRES = 100;

/** Returns the phone's position, or the reason that it has none. */
export async function findShopPosition(
  location: LocationAdapter,
  { canPrompt }: { canPrompt: boolean },
): Promise<Position | LocationFailure> {
  // iOS reports the permission as denied while location services are off, so they are checked first.
  if (!(await location.getIsServiceEnabled())) return 'switchedOff';
  const permission = await (canPrompt ? location.requestPermission() : location.getPermission());
  if (permission !== 'granted') return 'denied';
  return (await raceWithTimeout(location.getPosition(), LOCATION_TIMEOUT_MS).catch(() => null)) ?? 'noFix';
}

export function formatAccuracy({ accuracyMetres }: Position): string {
  return accuracyMetres === null ? 'Location found' : `Accurate to ${Math.ceil(accuracyMetres)} m`;
}
