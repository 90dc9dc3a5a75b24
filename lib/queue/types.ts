import type { RequestErrorKind } from '@/lib/api/errors';
import type { CollectionRequest, ErrorCode, Transaction } from '@/lib/api/types';

/** Written once and never modified. */
export interface QueueRecord {
  id: string;
  request: CollectionRequest;
  /** How the app shows the collection until the server has stored it. */
  transaction: Transaction;
}

export interface SyncError {
  kind: RequestErrorKind;
  status: number | null;
  errorCode: ErrorCode | null;
}

export interface RetryState {
  attempts: number;
  lastError: SyncError | null;
}

export type QueueItem = QueueRecord & RetryState;

/** The server's stored transaction for an item, or the reason that the item stays queued. */
export type SendResult = { item: QueueItem } & ({ stored: Transaction } | { error: SyncError });
