import { createOwedCollection } from '@/__tests__/support/cash';
import { createCashPosition, createId, createTransaction } from '@/__tests__/support/factories';
import { formatHoldingTime } from '@/lib/cash/labels';
import { calculateCashOverview, groupAgentsByBranch, summariseAgentCash } from '@/lib/cash/position';

describe('calculateCashOverview', () => {
  const queued = createTransaction({ status: 'pending_sync', amountMinor: 2_000 });

  it('lists a queued collection apart from the cash on hand', () => {
    const position = createCashPosition({ cashOnHandMinor: 5_000 });

    const overview = calculateCashOverview({ position, storedIds: [] }, [queued]);

    expect(overview).toMatchObject({ cashOnHandMinor: 5_000, queuedMinor: 2_000 });
  });

  it('counts a queued collection once when the server has already stored it', () => {
    const position = createCashPosition({ cashOnHandMinor: 2_000, storedQueuedIds: [queued.id] });

    const overview = calculateCashOverview({ position, storedIds: [] }, [queued]);

    expect(overview).toMatchObject({ cashOnHandMinor: 2_000, queuedMinor: 0 });
  });

  it.each([
    ['posted', { cashOnHandMinor: 2_000, owedToCustomersMinor: 0 }],
    ['failed', { cashOnHandMinor: 0, owedToCustomersMinor: 2_000 }],
  ] as const)('adds a collection stored as %s after the position loaded', (status, expectedFigures) => {
    const overview = calculateCashOverview({ position: createCashPosition(), storedIds: [] }, [
      { ...queued, status },
    ]);

    expect(overview).toMatchObject({ ...expectedFigures, queuedMinor: 0 });
  });

  it('does not add a collection stored before the position loaded', () => {
    const snapshot = { position: createCashPosition(), storedIds: [queued.id] };

    expect(calculateCashOverview(snapshot, [{ ...queued, status: 'posted' }]).cashOnHandMinor).toBe(0);
  });

  it('moves the amount of a queued recollection from owed to queued', () => {
    const owed = createOwedCollection();
    const position = createCashPosition({ owedCollections: [owed], owedToCustomersMinor: 15_000 });

    const overview = calculateCashOverview({ position, storedIds: [] }, [
      { ...queued, originalTransactionId: owed.transaction.id },
    ]);

    expect(overview).toMatchObject({ queuedMinor: 2_000, owedToCustomersMinor: 13_000 });
  });

  it('ignores the device’s collections in another agent’s position', () => {
    const position = createCashPosition({ agentId: createId() });

    expect(calculateCashOverview({ position, storedIds: [] }, [queued]).queuedMinor).toBe(0);
  });
});

it('does not offset held cash by a negative balance', () => {
  const agents = [
    createCashPosition({ cashOnHandMinor: 5_000 }),
    createCashPosition({ cashOnHandMinor: -2_000 }),
  ];

  expect(summariseAgentCash(agents)).toMatchObject({ heldMinor: 5_000, holderCount: 1 });
});

describe('groupAgentsByBranch', () => {
  it('sorts the given branch first', () => {
    const own = createCashPosition({ branchName: 'Market Street' });
    const covered = createCashPosition({ branchId: createId(), branchName: 'Harbour Road' });

    const branches = groupAgentsByBranch([covered, own], own.branchId);

    expect(branches.map(({ name }) => name)).toEqual(['Market Street', 'Harbour Road']);
  });

  it('lists a deactivated agent only while they have cash to settle', () => {
    const settled = createCashPosition({ isActive: false });
    const holder = createCashPosition({ isActive: false, cashOnHandMinor: 100 });

    expect(groupAgentsByBranch([settled, holder], holder.branchId)[0]?.agents).toEqual([holder]);
  });
});

it.each([
  ['2027-03-02T11:01:00Z', 'Held under an hour'],
  ['2027-03-02T11:00:00Z', 'Held 1 hour'],
  ['2027-03-01T12:01:00Z', 'Held 23 hours'],
  ['2027-02-28T09:00:00Z', 'Held 2 days'],
])('formats heldSince=%s as "%s"', (heldSince, expectedText) => {
  expect(formatHoldingTime(heldSince, Date.parse('2027-03-02T12:00:00Z'))).toBe(expectedText);
});
