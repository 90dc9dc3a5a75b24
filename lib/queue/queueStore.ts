import { Mutex } from 'async-mutex';

import { deduplicateById } from '@/lib/arrays';
import { DeviceError, ignoreError } from '@/lib/errors';
import { INITIAL_RETRY_STATE } from '@/lib/queue/retry';
import type { QueueItem, QueueRecord, RetryState } from '@/lib/queue/types';
import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createStore } from '@/lib/store';

const ITEM_PREFIX = 'queue/items/';
const RETRY_STATES_STORAGE_KEY = 'queue/retry-states';

type RetryStates = Record<string, RetryState>;

export interface QueueContents {
  /** Every agent's items, oldest first. */
  items: QueueItem[];
  /** Items that stay in storage but cannot be decrypted. */
  unreadableCount: number;
}

export type QueueStore = ReturnType<typeof createQueueStore>;

/**
 * One encrypted row for each item, so that adding one costs the same at any queue length and no
 * write can damage another item. Retry states share a separate row, whose loss only restarts retries.
 */
export function createQueueStore(storage: EncryptedStorage) {
  const contents = createStore<QueueContents>({ items: [], unreadableCount: 0 });
  const removedIds = new Set<string>();
  const retryStatesMutex = new Mutex();

  const getItems = (): QueueItem[] => contents.getState().items;
  const setItems = (items: QueueItem[]): void => contents.setState({ ...contents.getState(), items });

  function writeRetryStates(): Promise<void> {
    return retryStatesMutex
      .runExclusive(() => {
        const entries = getItems()
          .filter((item) => item.lastError !== null)
          .map(({ id, attempts, lastError }) => [id, { attempts, lastError }]);
        return entries.length > 0
          ? storage.setItem(RETRY_STATES_STORAGE_KEY, Object.fromEntries(entries))
          : storage.removeItem(RETRY_STATES_STORAGE_KEY);
      })
      .catch(ignoreError);
  }

  /** Reads the rows that are not in memory, including those that were unreadable before. */
  async function load(): Promise<void> {
    const storageKeys = await storage.listKeys(ITEM_PREFIX);
    const loadedKeys = new Set(getItems().map((item) => ITEM_PREFIX + item.id));
    const [retryStates, results] = await Promise.all([
      storage.getItem<RetryStates>(RETRY_STATES_STORAGE_KEY).catch(() => null),
      Promise.allSettled(
        storageKeys.filter((key) => !loadedKeys.has(key)).map((key) => storage.getItem<QueueRecord>(key)),
      ),
    ]);

    const readItems = results
      .flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []))
      .filter((record) => !removedIds.has(record.id))
      .map((record) => ({ ...record, ...(retryStates?.[record.id] ?? INITIAL_RETRY_STATE) }));
    const unreadableCount = results.filter((result) => result.status === 'rejected').length;
    if (readItems.length === 0 && unreadableCount === contents.getState().unreadableCount) return;

    const items = deduplicateById([...readItems, ...getItems()]).sort(
      (a, b) => Date.parse(a.request.createdAt) - Date.parse(b.request.createdAt),
    );
    contents.setState({ items, unreadableCount });
  }

  /** Resolves only once the item is durable. */
  async function add(record: QueueRecord): Promise<QueueItem> {
    try {
      await storage.setItem(ITEM_PREFIX + record.id, record);
    } catch (error) {
      throw new DeviceError('storageFailed', { cause: error });
    }
    const item = { ...record, ...INITIAL_RETRY_STATE };
    if (!removedIds.has(item.id)) setItems(deduplicateById([...getItems(), item]));
    return item;
  }

  /** A row whose deletion fails is sent again after the next launch, and the server deduplicates it. */
  async function remove(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    ids.forEach((id) => removedIds.add(id));
    const hadRetryState = getItems().some((item) => removedIds.has(item.id) && item.lastError !== null);
    setItems(getItems().filter((item) => !removedIds.has(item.id)));
    await Promise.allSettled(ids.map((id) => storage.removeItem(ITEM_PREFIX + id)));
    if (hadRetryState) await writeRetryStates();
  }

  /** `getRetryState` returns null for an item that stays as it is. */
  async function updateRetryStates(getRetryState: (item: QueueItem) => RetryState | null): Promise<void> {
    const previousItems = getItems();
    const items = previousItems.map((item) => {
      const retryState = getRetryState(item);
      return retryState ? { ...item, ...retryState } : item;
    });
    if (items.every((item, index) => item === previousItems[index])) return;
    setItems(items);
    await writeRetryStates();
  }

  return { contents, getItems, load, add, remove, updateRetryStates };
}
