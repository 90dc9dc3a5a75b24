import { Mutex } from 'async-mutex';

import type { ApiClient } from '@/lib/api/client';
import { MAX_BATCH_SIZE } from '@/lib/api/transactions';
import type { Transport } from '@/lib/api/transport';
import type { Transaction } from '@/lib/api/types';
import type { Connectivity } from '@/lib/connectivity';
import { ignoreError } from '@/lib/errors';
import type { QueueStore } from '@/lib/queue/queueStore';
import { getRetryDelayMs, hasStoppedRetrying } from '@/lib/queue/retry';
import { sendBatch, sendItem } from '@/lib/queue/sender';
import type { QueueItem, SendResult, SyncError } from '@/lib/queue/types';
import { createStore } from '@/lib/store';

interface QueueDependencies {
  store: QueueStore;
  api: ApiClient;
  transport: Transport;
  connectivity: Connectivity;
  /** Awaited before the items leave the queue, so that they are never absent from both places. */
  onStored(transactions: Transaction[]): Promise<void>;
}

export type QueueService = ReturnType<typeof createQueueService>;

export function createQueueService({ store, api, transport, connectivity, onStored }: QueueDependencies) {
  const isSyncing = createStore(false);
  const syncMutex = new Mutex();
  const inFlightIds = new Set<string>();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  const canSend = (): boolean => !isStopped && connectivity.isOnline.getState();

  function clearBackoffTimers(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  /** Items with the same count of attempts share one timer, and so stay in one batch. */
  function scheduleRetries(items: QueueItem[]): void {
    for (const attempts of new Set(items.map((item) => item.attempts))) {
      const ids = items.filter((item) => item.attempts === attempts).map((item) => item.id);
      const timer = setTimeout(
        () => {
          ids.forEach((id) => backoffTimers.delete(id));
          void sendDueItems();
        },
        getRetryDelayMs(attempts, Math.random()),
      );
      ids.forEach((id) => backoffTimers.set(id, timer));
    }
  }

  /** A failure uses no attempt when the device has gone offline. */
  async function recordFailures(errorsById: Map<string, SyncError>): Promise<void> {
    if (!canSend()) return;
    const written = store.updateRetryStates(({ id, attempts }) => {
      const lastError = errorsById.get(id);
      return lastError ? { attempts: attempts + 1, lastError } : null;
    });
    scheduleRetries(store.getItems().filter((item) => errorsById.has(item.id) && !hasStoppedRetrying(item)));
    await written;
  }

  async function sendItems(items: QueueItem[], send: () => Promise<SendResult[]>): Promise<void> {
    items.forEach((item) => inFlightIds.add(item.id));
    isSyncing.setState(true);
    try {
      const stored: Transaction[] = [];
      const errorsById = new Map<string, SyncError>();
      for (const result of await send()) {
        if ('stored' in result) stored.push(result.stored);
        else if (result.error.kind !== 'signedOut') errorsById.set(result.item.id, result.error);
      }
      if (stored.length > 0) await onStored(stored);
      await Promise.all([store.remove(stored.map(({ id }) => id)), recordFailures(errorsById)]);
    } finally {
      items.forEach((item) => inFlightIds.delete(item.id));
      isSyncing.setState(inFlightIds.size > 0);
    }
  }

  function getNextBatch(): QueueItem[] {
    const isDue = (item: QueueItem) =>
      !hasStoppedRetrying(item) && !backoffTimers.has(item.id) && !inFlightIds.has(item.id);
    return canSend() ? store.getItems().filter(isDue).slice(0, MAX_BATCH_SIZE) : [];
  }

  function sendDueItems(): Promise<void> {
    return syncMutex.runExclusive(async () => {
      for (let batch = getNextBatch(); batch.length > 0; batch = getNextBatch()) {
        await sendItems(batch, () => sendBatch(transport, batch));
      }
    });
  }

  const refreshState = () => Promise.all([connectivity.refresh(), store.load().catch(ignoreError)]);

  /** Sends every item that has attempts left, without waiting for its backoff. Needs no session. */
  async function sync(): Promise<void> {
    await refreshState();
    clearBackoffTimers();
    await sendDueItems();
  }

  return {
    contents: store.contents,
    isSyncing,
    add: store.add,
    sync,

    /** Sends a new item at once, ahead of any batch in progress. */
    async sendNewItem(item: QueueItem): Promise<void> {
      if (!canSend() || inFlightIds.has(item.id)) return;
      await sendItems([item], async () => [await sendItem(api, item)]);
      // If the session ended during the request, the item is still due, and a batch needs no token.
      void sendDueItems();
    },

    /** Gives every item a full set of attempts again, then syncs. */
    async retryNow(): Promise<void> {
      await refreshState();
      await store.updateRetryStates(({ attempts, lastError }) =>
        attempts > 0 ? { attempts: 0, lastError } : null,
      );
      clearBackoffTimers();
      await sendDueItems();
    },

    stop(): void {
      isStopped = true;
      clearBackoffTimers();
    },
  };
}
