import type { CashState, HandoverDetail, OwedCollection, ReversalDetail } from '@/lib/api/cash';
import type { Transaction } from '@/lib/api/types';

import { createTransaction } from './factories';
import { createSubmissionFields } from './submissions';

export function createCashState(overrides: Partial<CashState> = {}): CashState {
  return { owedMinor: 0, recollectionId: null, canCollectAgain: false, openRequestId: null, ...overrides };
}

/** A failed collection of 150.00 whose whole amount is owed. */
export function createOwedCollection(
  overrides: Partial<CashState> = {},
  transactionOverrides: Partial<Transaction> = {},
): OwedCollection {
  const transaction = {
    ...createTransaction(transactionOverrides),
    status: 'failed',
    failureReason: 'account_frozen',
  } as const;
  return {
    ...createCashState({ owedMinor: transaction.amountMinor, canCollectAgain: true, ...overrides }),
    transaction,
  };
}

export function createHandoverDetail(overrides: Partial<HandoverDetail> = {}): HandoverDetail {
  return {
    ...createSubmissionFields(),
    kind: 'handover',
    amountMinor: 100_000,
    countedAmountMinor: null,
    cashOnHandMinor: 100_000,
    ...overrides,
  };
}

export function createReversalDetail(overrides: Partial<ReversalDetail> = {}): ReversalDetail {
  const transaction = { ...createTransaction(), status: 'posted' } as const;
  return {
    ...createSubmissionFields(),
    kind: 'reversal',
    amountMinor: transaction.amountMinor,
    requestReason: 'Entered twice.',
    transaction,
    ...overrides,
  };
}
