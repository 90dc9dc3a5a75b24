import * as z from 'zod/mini';

import type { ApiClient } from '@/lib/api/client';
import { RequestError } from '@/lib/api/errors';
import { postCollection, postCollectionBatch } from '@/lib/api/transactions';
import type { Transport } from '@/lib/api/transport';
import type { Transaction } from '@/lib/api/types';
import { splitIntoChunks } from '@/lib/arrays';
import type { QueueItem, SendResult, SyncError } from '@/lib/queue/types';

const INVALID_RESPONSE: SyncError = { kind: 'invalidResponse', status: null, errorCode: null };
/** Statuses with which a single item can fail its whole batch. */
const ITEM_DEPENDENT_STATUSES = [400, 413, 422, 500];

const storedTransactionSchema = z.object({ id: z.string(), status: z.enum(['posted', 'failed']) });

function toSyncError(error: unknown): SyncError {
  if (!(error instanceof RequestError)) return INVALID_RESPONSE;
  return { kind: error.kind, status: error.status, errorCode: error.errorCode };
}

/** The only place that decides that an item may leave the queue: the response holds its transaction. */
function toSendResult(
  item: QueueItem,
  stored: Partial<Transaction> | null | undefined,
  error: SyncError,
): SendResult {
  const isStored = storedTransactionSchema.safeParse(stored).data?.id === item.id;
  return isStored ? { item, stored: { ...item.transaction, ...stored } } : { item, error };
}

export async function sendItem(api: ApiClient, item: QueueItem): Promise<SendResult> {
  try {
    return toSendResult(item, await postCollection(api, item.request), INVALID_RESPONSE);
  } catch (error) {
    const refusedTransaction = error instanceof RequestError ? error.body?.transaction : null;
    return toSendResult(item, refusedTransaction, toSyncError(error));
  }
}

/** Bisects a batch that fails as a whole, so that one bad item never blocks the others. */
export async function sendBatch(transport: Transport, items: QueueItem[]): Promise<SendResult[]> {
  try {
    const response = await postCollectionBatch(
      transport,
      items.map((item) => item.request),
    );
    const resultsById = new Map(response.items.map((result) => [result.id, result]));
    return items.map((item) => {
      const { transaction, errorCode } = resultsById.get(item.id) ?? {};
      return toSendResult(
        item,
        transaction,
        errorCode ? { kind: 'api', status: null, errorCode } : INVALID_RESPONSE,
      );
    });
  } catch (cause) {
    const error = toSyncError(cause);
    const isItemDependent = error.kind === 'api' && ITEM_DEPENDENT_STATUSES.includes(error.status ?? 0);
    if (items.length === 1 || !isItemDependent) return items.map((item) => ({ item, error }));

    const results: SendResult[] = [];
    for (const half of splitIntoChunks(items, Math.ceil(items.length / 2))) {
      results.push(...(await sendBatch(transport, half)));
    }
    return results;
  }
}
