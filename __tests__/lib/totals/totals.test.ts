import { createProfile, createTotals, createTransaction } from '@/__tests__/support/factories';
import { findRecentDuplicate } from '@/lib/totals/duplicates';
import { findLimitViolation } from '@/lib/totals/limits';
import { calculateTodayTotals } from '@/lib/totals/todayTotals';

const TODAY = '2027-03-02';

describe('calculateTodayTotals', () => {
  const serverTotals = createTotals({
    businessDate: TODAY,
    collectionAmountMinor: 10_000,
    collectionCount: 1,
  });
  const createLocal = (overrides = {}) =>
    createTransaction({ businessDate: TODAY, amountMinor: 2_000, ...overrides });

  it.each(['pending_sync', 'posted'])('adds a %s collection that the server has not counted', (status) => {
    expect(calculateTodayTotals(serverTotals, [createLocal({ status })], TODAY)).toMatchObject({
      collectionAmountMinor: 12_000,
      collectionCount: 2,
    });
  });

  it('does not add a queued collection that the server has counted', () => {
    const local = createLocal({ status: 'pending_sync' });

    const totals = calculateTodayTotals({ ...serverTotals, transactionIds: [local.id] }, [local], TODAY);

    expect(totals.collectionAmountMinor).toBe(10_000);
  });

  it.each([{ status: 'failed' }, { businessDate: '2027-03-01' }])(
    'does not add a collection with %o',
    (overrides) => {
      expect(calculateTodayTotals(serverTotals, [createLocal(overrides)], TODAY).collectionAmountMinor).toBe(
        10_000,
      );
    },
  );

  it('starts from zero after midnight', () => {
    const local = createLocal({ businessDate: '2027-03-03', status: 'pending_sync' });

    expect(calculateTodayTotals(serverTotals, [local], '2027-03-03').collectionAmountMinor).toBe(2_000);
  });
});

describe('findLimitViolation', () => {
  const agent = createProfile({
    transactionLimitMinor: 500,
    dailyCollectionLimitMinor: 2_000,
    dailyTransferLimitMinor: 1_000,
  });
  const totals = {
    collectionAmountMinor: 1_700,
    collectionCount: 4,
    transferAmountMinor: 400,
  };

  it.each([
    ['collection', 300, null],
    ['collection', 301, { kind: 'daily', limitMinor: 2_000, remainingMinor: 300 }],
    ['transfer', 500, null],
    ['transfer', 501, { kind: 'transaction', limitMinor: 500, remainingMinor: 500 }],
  ] as const)('checks a %s of %i', (type, amountMinor, expectedViolation) => {
    expect(findLimitViolation(type, amountMinor, agent, totals)).toEqual(expectedViolation);
  });

  it('counts today’s transfers toward the daily transfer limit', () => {
    const violation = findLimitViolation('transfer', 101, agent, { ...totals, transferAmountMinor: 900 });

    expect(violation).toEqual({ kind: 'daily', limitMinor: 1_000, remainingMinor: 100 });
  });
});

describe('findRecentDuplicate', () => {
  const nowMs = Date.parse('2027-03-02T10:00:00Z');
  const earlier = createTransaction({ createdAt: '2027-03-02T09:01:00Z' });

  it('finds the same amount and account in the past hour', () => {
    expect(findRecentDuplicate(earlier, [earlier], nowMs)).toBe(earlier);
  });

  it.each([
    { createdAt: '2027-03-02T08:59:00Z' },
    { amountMinor: 1 },
    { toAccount: '1000009999' },
    { type: 'transfer' },
    { status: 'failed' },
    { reversedAt: '2027-03-02T09:30:00Z' },
  ] as const)('ignores a transaction with %o', (overrides) => {
    expect(findRecentDuplicate(earlier, [{ ...earlier, ...overrides }], nowMs)).toBeNull();
  });
});
