import type { ApiClient } from '@/lib/api/client';
import { RequestError } from '@/lib/api/errors';
import { postTransfer } from '@/lib/api/transactions';
import type { AccountSummary, CustomerSummary, Transaction } from '@/lib/api/types';
import type { SessionService } from '@/lib/session/sessionService';
import type { SessionStorage } from '@/lib/session/sessionStorage';
import { createSessionValue } from '@/lib/session/sessionValue';

/** A transfer that has passed the server's check. `customer` and `account` are its source. */
export interface TransferDraft {
  customer: CustomerSummary;
  account: AccountSummary;
  toAccount: string;
  holderName: string;
  amountMinor: number;
  reference: string;
}

export interface ApprovedTransfer {
  id: string;
  pinProof: string;
  draft: TransferDraft;
}

export type TransferOutcome =
  | { kind: 'posted'; transaction: Transaction }
  | { kind: 'refused'; error: RequestError }
  | { kind: 'unknown'; error: unknown };

/** Only these prove that the transfer is not stored; a 429 or 5xx says nothing about an earlier request. */
const REFUSAL_STATUSES = [403, 404, 409, 422];

function isRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError && error.kind === 'api' && REFUSAL_STATUSES.includes(error.status ?? 0)
  );
}

export function createTransferService(api: ApiClient, session: SessionService, storage: SessionStorage) {
  const unconfirmed = createSessionValue<ApprovedTransfer | null>(session, storage, 'transfer', null);

  async function requestOutcome({ id, pinProof, draft }: ApprovedTransfer): Promise<TransferOutcome> {
    try {
      const transaction = await postTransfer(api, {
        type: 'transfer',
        id,
        pinProof,
        fromAccount: draft.account.accountNumber,
        toAccount: draft.toAccount,
        amountMinor: draft.amountMinor,
        reference: draft.reference || null,
      });
      if (transaction.id !== id) throw new RequestError('invalidResponse');
      return { kind: 'posted', transaction };
    } catch (error) {
      return isRefusal(error) ? { kind: 'refused', error } : { kind: 'unknown', error };
    }
  }

  return {
    /** The transfer that was sent without a definite answer. It survives a restart, but not sign-out. */
    unconfirmed,

    /**
     * Safe to repeat with the same `transfer`: the server returns the stored result for its `id`.
     * `invalid_pin_proof` on a repeat proves that no earlier request was stored, or still can be.
     */
    async send(transfer: ApprovedTransfer): Promise<TransferOutcome> {
      await unconfirmed.save(transfer);
      const outcome = await requestOutcome(transfer);
      if (outcome.kind !== 'unknown') await unconfirmed.save(null);
      return outcome;
    },
  };
}
