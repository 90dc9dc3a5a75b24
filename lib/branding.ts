import * as z from 'zod/mini';

import type { StorageAdapter } from '@/lib/adapters';
import { getBranding } from '@/lib/api/branding';
import type { Transport } from '@/lib/api/transport';
import { ignoreError } from '@/lib/errors';
import { createStore } from '@/lib/store';

const STORAGE_KEY = 'branding';

const brandingSchema = z.object({
  bankName: z.string(),
  logoUrl: z.nullable(z.string()),
  primaryColor: z.string(),
  currency: z.string(),
  minorUnits: z.number(),
  timeZone: z.string(),
});

/** `logoUrl` is absolute. */
export type Branding = z.infer<typeof brandingSchema>;

/** `XXX` is ISO 4217's code for "no currency". */
export const DEFAULT_BRANDING: Branding = {
  bankName: 'FieldTeller',
  logoUrl: null,
  primaryColor: '#111111',
  currency: 'XXX',
  minorUnits: 2,
  timeZone: 'UTC',
};

export type BrandingService = ReturnType<typeof createBrandingService>;

export function createBrandingService(apiUrl: string, transport: Transport, storage: StorageAdapter) {
  const store = createStore(DEFAULT_BRANDING);

  async function loadCache(): Promise<void> {
    const json = await storage.getItem(STORAGE_KEY);
    if (json !== null) store.setState(brandingSchema.parse(JSON.parse(json)));
  }

  async function downloadBranding(): Promise<void> {
    const response = brandingSchema.parse(await getBranding(transport));
    const branding = { ...response, logoUrl: response.logoUrl && `${apiUrl}${response.logoUrl}` };
    const json = JSON.stringify(branding);
    if (json === JSON.stringify(store.getState())) return;
    store.setState(branding);
    await storage.setItem(STORAGE_KEY, json);
  }

  return {
    store,
    getIsLoaded: (): boolean => store.getState() !== DEFAULT_BRANDING,
    /** Keeps the neutral default when the cache is absent or unreadable. */
    load: (): Promise<void> => loadCache().catch(ignoreError),
    /** Keeps the current values when the download fails. */
    refresh: (): Promise<void> => downloadBranding().catch(ignoreError),
  };
}
