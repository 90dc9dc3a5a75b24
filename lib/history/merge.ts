import type { Transaction, TransactionFilters } from '@/lib/api/types';
import { deduplicateById } from '@/lib/arrays';
import { compareNewestFirst } from '@/lib/transactions/order';
import { getDisplayStatus } from '@/lib/transactions/status';

export interface TransactionPage {
  items: Transaction[];
  nextCursor: string | null;
  /** The device's collections that the server had stored before this page was requested. */
  storedIds: string[];
}

export interface TransactionSummary {
  count: number;
  amountMinor: number;
}

/**
 * Applies the server's filters on the device. A transfer does not hold the id of its destination's
 * holder or of its source account, so it matches `customerId` and `accountId` on one side only.
 */
export function matchesFilters(
  transaction: Transaction,
  filters: TransactionFilters,
  signedInAgentId: string,
): boolean {
  const { type, status, customerId, accountId, dateFrom, dateTo, minAmountMinor, maxAmountMinor } = filters;
  const agentId = filters.agentId ?? (filters.scope === 'branch' ? null : signedInAgentId);
  return (
    (!agentId || transaction.agentId === agentId) &&
    (!type || transaction.type === type) &&
    (!status || getDisplayStatus(transaction) === status) &&
    (!customerId || transaction.customerId === customerId) &&
    (!accountId || transaction.accountId === accountId) &&
    (!dateFrom || transaction.businessDate >= dateFrom) &&
    (!dateTo || transaction.businessDate <= dateTo) &&
    transaction.amountMinor >= (minAmountMinor ?? 0) &&
    transaction.amountMinor <= (maxAmountMinor ?? Infinity)
  );
}

/**
 * Adds to the server's pages the local transactions that they cannot hold yet. One that sorts after
 * the last loaded row waits for its page, so that rows never appear above it during a scroll.
 */
export function mergePages(pages: readonly TransactionPage[], local: readonly Transaction[]): Transaction[] {
  const serverRows = pages.flatMap((page) => page.items);
  const storedIds = new Set(pages[0]?.storedIds);
  const boundaryRow = pages.at(-1)?.nextCursor ? serverRows.at(-1) : undefined;
  const localRows = local.filter(
    (row) => !storedIds.has(row.id) && (!boundaryRow || compareNewestFirst(row, boundaryRow) < 0),
  );
  return deduplicateById([...localRows, ...serverRows]).sort(compareNewestFirst);
}

export function summariseTransactions(transactions: readonly Transaction[]): TransactionSummary {
  return {
    count: transactions.length,
    amountMinor: transactions.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
  };
}
