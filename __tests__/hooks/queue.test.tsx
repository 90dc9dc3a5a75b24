import { act, renderHook } from '@testing-library/react-native';

import {
  createCollectionInput,
  createPage,
  createTotals,
  createTransaction,
} from '@/__tests__/support/factories';
import { failWithNetworkError, neverRespond } from '@/__tests__/support/httpStub';
import { advanceApp, createWrapper } from '@/__tests__/support/renderApp';
import { restartDevice, startDevice, type TestDevice } from '@/__tests__/support/testDevice';
import { useTransactionList } from '@/hooks/history/useTransactionList';
import { useLimitCheck } from '@/hooks/queue/useLimitCheck';
import { useRecentDuplicate } from '@/hooks/queue/useRecentDuplicate';
import { useTodayTotals } from '@/hooks/queue/useTodayTotals';
import { useTransaction } from '@/hooks/queue/useTransaction';

const TOTALS = 'GET /transactions/totals';
const createEarlierTotals = () => createTotals({ collectionAmountMinor: 10_000, collectionCount: 1 });

async function renderOnDevice<Result>(device: TestDevice, useHook: () => Result) {
  const { result } = renderHook(useHook, { wrapper: createWrapper(device) });
  await advanceApp();
  return result;
}

async function reconnect(device: TestDevice) {
  act(() => device.adapters.connectivity.setIsOnline(true));
  await advanceApp();
}

describe('useTodayTotals', () => {
  it('counts a collection once in every render from queued to refetched', async () => {
    const device = await startDevice({ isOnline: false, stubs: { [TOTALS]: createEarlierTotals } });
    const { id } = await device.services.collections.submit(createCollectionInput());
    const renderedAmounts = new Set();
    await renderOnDevice(device, () => renderedAmounts.add(useTodayTotals().totals?.collectionAmountMinor));

    await reconnect(device);
    device.http.stub(TOTALS, createTotals({ collectionAmountMinor: 12_000, transactionIds: [id] }));
    await act(() => device.services.totals.refreshTotals());

    expect([...renderedAmounts]).toEqual([12_000]);
  });

  it('counts a posted collection after an offline restart, before the totals are refetched', async () => {
    const firstLaunch = await startDevice({ stubs: { [TOTALS]: createEarlierTotals } });
    await firstLaunch.services.totals.refreshTotals();
    await firstLaunch.services.collections.submit(createCollectionInput());
    firstLaunch.adapters.connectivity.setIsOnline(false);

    const result = await renderOnDevice(await restartDevice(firstLaunch), useTodayTotals);

    expect(result.current.totals?.collectionAmountMinor).toBe(12_000);
  });

  it('starts a new day at the bank’s midnight while nothing else changes', async () => {
    jest.setSystemTime(new Date('2027-03-01T20:59:00Z'));
    const device = await startDevice({ isOnline: false, stubs: { [TOTALS]: createEarlierTotals() } });
    const result = await renderOnDevice(device, useTodayTotals);

    await advanceApp(2 * 60_000);

    expect(result.current.totals?.collectionAmountMinor).toBe(0);
  });

  it('reports a failed load instead of zero', async () => {
    const device = await startDevice({ stubs: { [TOTALS]: failWithNetworkError } });

    const result = await renderOnDevice(device, useTodayTotals);

    expect(result.current).toMatchObject({ totals: undefined, error: { kind: 'offline' } });
  });

  it('refetches after a collection is stored', async () => {
    const device = await startDevice();
    await renderOnDevice(device, useTodayTotals);

    await act(() => device.services.collections.submit(createCollectionInput()));
    await advanceApp();

    expect(device.http.getRequests(TOTALS)).toHaveLength(2);
  });
});

describe('useLimitCheck', () => {
  it('counts queued items toward the daily limit', async () => {
    const totals = () => createTotals({ collectionAmountMinor: 199_997_000 });
    const device = await startDevice({ isOnline: false, stubs: { [TOTALS]: totals } });
    await device.services.collections.submit(createCollectionInput({ amountMinor: 2_000 }));

    const result = await renderOnDevice(device, () => useLimitCheck('collection'));

    expect(result.current(1_001)).toMatchObject({ kind: 'daily', remainingMinor: 1_000 });
  });
});

describe('useTransaction', () => {
  it('turns a provisional collection final by itself', async () => {
    const device = await startDevice({ isOnline: false, stubs: { 'GET /transactions/{id}': neverRespond } });
    const { id } = await device.services.collections.submit(createCollectionInput());
    const result = await renderOnDevice(device, () => useTransaction(id));

    await reconnect(device);

    expect(result.current.transaction?.status).toBe('posted');
  });

  it('ends in an offline error for a transaction that is not on the device', async () => {
    const device = await startDevice({ isOnline: false });

    const result = await renderOnDevice(device, () => useTransaction('unknown'));

    expect(result.current.error).toMatchObject({ kind: 'offline' });
  });

  it('loads by itself on reconnect', async () => {
    const transaction = createTransaction();
    const device = await startDevice({ isOnline: false, stubs: { 'GET /transactions/{id}': transaction } });
    const result = await renderOnDevice(device, () => useTransaction(transaction.id));

    await reconnect(device);

    expect(result.current.transaction).toEqual(transaction);
  });
});

describe('useRecentDuplicate', () => {
  it('finds a queued collection offline', async () => {
    const device = await startDevice({ isOnline: false });
    const queued = await device.services.collections.submit(createCollectionInput());

    const result = await renderOnDevice(device, () => useRecentDuplicate(queued));

    expect(result.current).toEqual(queued);
  });

  it('finds a collection of an earlier session offline', async () => {
    const earlier = createTransaction();
    const device = await startDevice({
      stubs: { 'GET /transactions': { items: [earlier], nextCursor: null } },
    });
    await device.services.totals.refreshRecentTransactions();
    device.adapters.connectivity.setIsOnline(false);

    const result = await renderOnDevice(device, () => useRecentDuplicate(earlier));

    expect(result.current).toEqual(earlier);
  });

  it('ignores another agent’s payment from a supervisor’s branch history', async () => {
    const otherAgentPayment = createTransaction({ agentId: 'other-agent-id' });
    const listTransactions = ({ query }) => createPage(query.scope === 'branch' ? [otherAgentPayment] : []);
    const device = await startDevice({ stubs: { 'GET /transactions': listTransactions } });

    const result = await renderOnDevice(device, () => ({
      branchRowCount: useTransactionList({ scope: 'branch' }).transactions.length,
      duplicate: useRecentDuplicate(otherAgentPayment),
    }));

    expect(result.current).toEqual({ branchRowCount: 1, duplicate: null });
  });

  it('finds a transfer on the server', async () => {
    const transfer = createTransaction({ type: 'transfer' });
    const device = await startDevice({
      stubs: { 'GET /transactions': { items: [transfer], nextCursor: null } },
    });

    const result = await renderOnDevice(device, () => useRecentDuplicate(transfer));

    expect(result.current).toEqual(transfer);
  });
});
