import type { ApiClient } from '@/lib/api/client';
import { downloadCustomerCache } from '@/lib/api/customers';
import type { CustomerSummary } from '@/lib/api/types';
import { deduplicateById, splitIntoChunks } from '@/lib/arrays';
import { createSearchIndex, type SearchIndex } from '@/lib/customers/search';
import type { SessionService } from '@/lib/session/sessionService';
import type { SessionStorage } from '@/lib/session/sessionStorage';
import { createStore } from '@/lib/store';

/** Keeps each row near 100 KB; Android cannot read a row of over 2 MB. */
const CUSTOMERS_PER_ROW = 250;
const MANIFEST_NAME = 'customers/manifest';

interface Manifest {
  rowCount: number;
  recentCount: number;
}

export interface CachedCustomers {
  /** The agent's `recentCount` most recent customers come first. */
  customers: CustomerSummary[];
  recentCount: number;
  index: SearchIndex;
}

const getRowName = (rowIndex: number): string => `customers/${rowIndex}`;

export function createCustomerCache(api: ApiClient, session: SessionService, storage: SessionStorage) {
  /** Null until the first download of the session. */
  const store = createStore<CachedCustomers | null>(null);
  let pendingRefresh: Promise<void> | null = null;

  function setCustomers(customers: CustomerSummary[], recentCount: number): void {
    store.setState({ customers, recentCount, index: createSearchIndex(customers) });
  }

  async function load(): Promise<void> {
    const manifest = await storage.readValue<Manifest>(MANIFEST_NAME);
    if (!manifest) return;
    const rows = await Promise.all(
      Array.from({ length: manifest.rowCount }, (_, index) =>
        storage.readValue<CustomerSummary[]>(getRowName(index)),
      ),
    );
    // An interrupted refresh leaves rows from two downloads, which can overlap.
    setCustomers(deduplicateById(rows.flatMap((row) => row ?? [])), manifest.recentCount);
  }

  async function downloadCustomers(): Promise<void> {
    const { items, recentCount } = await downloadCustomerCache(api);
    if (session.getSessionId() === null) return;
    setCustomers(items, recentCount);
    const rows = splitIntoChunks(items, CUSTOMERS_PER_ROW);
    await Promise.all([
      ...rows.map((row, index) => storage.writeValue(getRowName(index), row)),
      storage.writeValue(MANIFEST_NAME, { rowCount: rows.length, recentCount } satisfies Manifest),
    ]);
  }

  function refresh(): Promise<void> {
    const download = downloadCustomers().finally(() => {
      if (pendingRefresh === download) pendingRefresh = null;
    });
    return (pendingRefresh = download);
  }

  session.registerScope({
    load,
    clear() {
      pendingRefresh = null;
      store.setState(null);
    },
  });

  return {
    store,
    refresh,
    /** Downloads the cache unless it is filled or a download is in progress. */
    async fill(): Promise<void> {
      if (store.getState() === null) await (pendingRefresh ?? refresh());
    },
  };
}
