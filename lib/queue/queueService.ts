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

  function scheduleRetry(id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      backoffTimers.delete(id);
      void sendDueItems();
    }, delayMs);
    backoffTimers.set(id, timer);
  }

  /** A failure uses no attempt when the device has gone offline, or when only the session has ended. */
  function recordFailures(errorsById: Map<string, SyncError>): Promise<void> {
    // One jitter for the whole response keeps its items in one batch on the retry.
    const jitter = Math.random();
    return store.updateRetryStates((item) => {
      const lastError = errorsById.get(item.id);
      if (!lastError || lastError.kind === 'signedOut' || !canSend()) return null;
      const retryState = { attempts: item.attempts + 1, lastError };
      if (!hasStoppedRetrying(retryState))
        scheduleRetry(item.id, getRetryDelayMs(retryState.attempts, jitter));
      return retryState;
    });
  }

  async function sendItems(items: QueueItem[], send: () => Promise<SendResult[]>): Promise<void> {
    items.forEach((item) => inFlightIds.add(item.id));
    isSyncing.setState(true);
    try {
      const stored: Transaction[] = [];
      const errorsById = new Map<string, SyncError>();
      for (const result of await send()) {
        if ('stored' in result) stored.push(result.stored);
        else errorsById.set(result.item.id, result.error);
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
      // Takes the item over in a batch if the session ended during its request.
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
