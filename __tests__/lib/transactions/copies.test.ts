import { createTransaction } from '@/__tests__/support/factories';
import type { Transaction } from '@/lib/api/types';
import { keepLatestCopies } from '@/lib/transactions/copies';

const posted = createTransaction();
const pending: Transaction = { ...posted, status: 'pending_sync' };

it.each<[string, Transaction, Transaction]>([
  ['posted', pending, posted],
  ['failed', pending, { ...posted, status: 'failed' }],
  ['reversed', posted, { ...posted, reversedAt: posted.createdAt }],
])('keeps the %s copy even when an earlier status follows it', (_, earlier, latest) => {
  expect(keepLatestCopies([latest, earlier])).toEqual([latest]);
});
