import type { Position } from '@/lib/adapters';
import type { CollectionRequest, Enrolment, Transaction } from '@/lib/api/types';
import type { BrandingService } from '@/lib/branding';
import { getBusinessDate } from '@/lib/dates';
import { DeviceError, ignoreError } from '@/lib/errors';
import type { PinService } from '@/lib/pin/pinService';
import type { QueueService } from '@/lib/queue/queueService';
import { signCollection } from '@/lib/queue/signature';
import type { QueueRecord } from '@/lib/queue/types';
import { createReceiptCode } from '@/lib/receipts/receiptCode';
import type { SessionService } from '@/lib/session/sessionService';
import type { ActiveSession } from '@/lib/session/types';
import type { ReadonlyStore } from '@/lib/store';
import { raceWithTimeout } from '@/lib/timeout';

export const PROVISIONAL_RECEIPT_DELAY_MS = 3_000;

export interface CollectionInput {
  /** Created once, at the confirm step. */
  id: string;
  pin: string;
  customer: { id: string; fullName: string };
  account: { id: string; accountNumber: string };
  amountMinor: number;
  reference?: string | null;
  position?: Position | null;
  originalTransactionId?: string | null;
}

interface CollectionDependencies {
  session: SessionService;
  pin: PinService;
  queue: QueueService;
  branding: BrandingService;
  storedTransactions: ReadonlyStore<Transaction[]>;
}

function createQueueRecord(
  input: CollectionInput,
  { sessionId, agent }: ActiveSession,
  enrolment: Enrolment,
  createdAt: string,
  timeZone: string,
): QueueRecord {
  const { id, customer, account, amountMinor } = input;
  const content = {
    id,
    accountId: account.id,
    amountMinor,
    createdAt,
    originalTransactionId: input.originalTransactionId ?? null,
    reference: input.reference?.trim() || null,
    lat: input.position?.lat ?? null,
    lng: input.position?.lng ?? null,
  };
  const unsigned = { ...content, enrolmentId: enrolment.id, sessionId };
  const request: CollectionRequest = {
    ...unsigned,
    type: 'collection',
    signature: signCollection(enrolment.signingKey, unsigned),
  };
  const transaction: Transaction = {
    ...content,
    type: 'collection',
    status: 'pending_sync',
    failureReason: null,
    customerId: customer.id,
    customerName: customer.fullName,
    fromAccount: null,
    toAccount: account.accountNumber,
    toCustomerName: customer.fullName,
    agentId: agent.id,
    agentName: agent.name,
    postedAt: null,
    reversedAt: null,
    businessDate: getBusinessDate(createdAt, timeZone),
    receiptCode: createReceiptCode(request),
  };
  return { id, request, transaction };
}

export function createCollectionService({
  session,
  pin,
  queue,
  branding,
  storedTransactions,
}: CollectionDependencies) {
  const pendingSubmissions = new Map<string, Promise<Transaction>>();

  function findLocalTransaction(id: string): Transaction | undefined {
    return (
      storedTransactions.getState().find((transaction) => transaction.id === id) ??
      queue.contents.getState().items.find((item) => item.id === id)?.transaction
    );
  }

  async function recordCollection(input: CollectionInput): Promise<Transaction> {
    const activeSession = session.getActiveSession();
    if (!branding.getIsLoaded()) {
      // The amount was parsed with the default minorUnits, which may not be the bank's.
      void branding.refresh();
      throw new DeviceError('currencyUnknown');
    }
    const createdAt = new Date(session.getServerTimeMs()).toISOString();
    const enrolment = await pin.approveCollection(input.pin);

    const { timeZone } = branding.store.getState();
    const item = await queue.add(createQueueRecord(input, activeSession, enrolment, createdAt, timeZone));
    await raceWithTimeout(queue.sendNewItem(item).catch(ignoreError), PROVISIONAL_RECEIPT_DELAY_MS);
    return findLocalTransaction(item.id) ?? item.transaction;
  }

  /**
   * Checks the PIN, signs the collection, queues it and sends it. Rejects only when nothing was
   * recorded. Calling it again with the same `input.id` returns the first call's collection.
   */
  function submit(input: CollectionInput): Promise<Transaction> {
    const pending = pendingSubmissions.get(input.id);
    if (pending) return pending;
    const existing = findLocalTransaction(input.id);
    if (existing) return Promise.resolve(existing);

    const submission = recordCollection(input).finally(() => pendingSubmissions.delete(input.id));
    pendingSubmissions.set(input.id, submission);
    return submission;
  }

  return { submit, storedTransactions };
}
