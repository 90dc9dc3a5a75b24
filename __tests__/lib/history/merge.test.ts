import { createTransaction } from '@/__tests__/support/factories';
import type { TransactionFilters } from '@/lib/api/types';
import { matchesFilters, mergePages } from '@/lib/history/merge';

describe('matchesFilters', () => {
  // 00:30 on 2 March in the bank's time zone.
  const queued = createTransaction({ status: 'pending_sync', createdAt: '2027-03-01T21:30:00Z' });

  it.each<[TransactionFilters, boolean]>([
    [{}, true],
    [{ type: 'transfer' }, false],
    [{ status: 'pending_sync' }, true],
    [{ status: 'posted' }, false],
    [{ dateFrom: '2027-03-02', dateTo: '2027-03-02' }, true],
    [{ dateTo: '2027-03-01' }, false],
    [{ dateFrom: '2027-03-03' }, false],
    [{ minAmountMinor: 150_00, maxAmountMinor: 150_00 }, true],
    [{ minAmountMinor: 150_01 }, false],
    [{ maxAmountMinor: 0 }, false],
    [{ customerId: queued.customerId }, true],
    [{ customerId: 'another-customer' }, false],
    [{ accountId: 'another-account' }, false],
    [{ scope: 'branch', agentId: 'another-agent' }, false],
  ])('with %j returns %s', (filters, isExpectedToMatch) => {
    expect(matchesFilters(queued, filters, queued.agentId)).toBe(isExpectedToMatch);
  });

  it('matches another agent’s transaction only in the branch scope', () => {
    const scopes = ['own', 'branch'] as const;

    expect(scopes.map((scope) => matchesFilters(queued, { scope }, 'supervisor'))).toEqual([false, true]);
  });
});

describe('mergePages', () => {
  const newer = createTransaction({ createdAt: '2027-03-02T10:00:00Z' });
  const local = createTransaction({ createdAt: '2027-03-02T09:00:00.000Z', status: 'pending_sync' });
  const older = createTransaction({ createdAt: '2027-03-02T08:00:00Z' });

  it('inserts a local transaction by its time', () => {
    const page = { items: [newer, older], nextCursor: 'next', storedIds: [] };

    expect(mergePages([page], [local])).toEqual([newer, local, older]);
  });

  it('holds back a local transaction that belongs to a later page', () => {
    expect(mergePages([{ items: [newer], nextCursor: 'next', storedIds: [] }], [local])).toEqual([newer]);
  });

  it('appends an older local transaction to the last page', () => {
    expect(mergePages([{ items: [newer], nextCursor: null, storedIds: [] }], [local])).toEqual([
      newer,
      local,
    ]);
  });

  it('omits a stored transaction that the server no longer lists, as after a reversal', () => {
    expect(mergePages([{ items: [], nextCursor: null, storedIds: [newer.id] }], [newer])).toEqual([]);
  });
});
