import { act, screen } from '@testing-library/react-native';

import { createPage, createTransaction } from '@/__tests__/support/factories';
import { pressControl, submitCollection } from '@/__tests__/support/history';
import { neverRespond, respondWithError, type Stub } from '@/__tests__/support/httpStub';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';

function renderDetail(detailStub: Stub) {
  return renderApp({ route: '/history/transaction-id', stubs: { 'GET /transactions/{id}': detailStub } });
}

it('shows the location that the receipt omits', async () => {
  await renderDetail(createTransaction({ lat: -1.286389, lng: 36.817223 }));

  expect(await screen.findByText('-1.28639, 36.81722')).toBeOnTheScreen();
});

it('shows both full account numbers of a transfer', async () => {
  await renderDetail(
    createTransaction({ type: 'transfer', fromAccount: '1000111222', toAccount: '1000333444' }),
  );

  expect(await screen.findByText('1000 111 222')).toBeOnTheScreen();
  expect(await screen.findByText('1000 333 444')).toBeOnTheScreen();
});

it('shows the reason of a failed collection', async () => {
  await renderDetail(
    createTransaction({ status: 'failed', failureReason: 'account_frozen', postedAt: null }),
  );

  expect(await screen.findByText('This account is frozen.')).toBeOnTheScreen();
});

it('shares the receipt', async () => {
  const { adapters } = await renderDetail(createTransaction());

  await pressControl('button', 'Share');

  expect(adapters.sharing.sharedImages).toHaveLength(1);
});

it('opens the collection that this one replaces', async () => {
  const original = createTransaction();
  const { http } = await renderDetail(createTransaction({ originalTransactionId: original.id }));

  await pressControl('button', /Replaces receipt/);

  expect(http.getRequests(`GET /transactions/${original.id}`)).toHaveLength(1);
});

it('shows a skeleton while loading', async () => {
  await renderDetail(neverRespond);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('shows an error for a transaction that the agent may not read', async () => {
  await renderDetail(respondWithError(404, 'not_found'));

  expect(await screen.findByText('We can’t find that record.')).toBeOnTheScreen();
});

it('offers no retry for a transaction that the agent may not read', async () => {
  await renderDetail(respondWithError(404, 'not_found'));
  await screen.findByText('We can’t find that record.');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('opens a listed transaction while offline', async () => {
  const page = createPage([createTransaction({ reference: 'Weekly takings' })]);
  const { adapters } = await renderApp({ route: '/history', stubs: { 'GET /transactions': page } });
  act(() => adapters.connectivity.setIsOnline(false));

  await pressControl('button', /Grace Wanjiku/);

  expect(await screen.findByText('Weekly takings')).toBeOnTheScreen();
});

it('shows a queued collection as provisional', async () => {
  await submitCollection(await renderApp({ route: '/history', isOnline: false }));

  await pressControl('button', /Peter Otieno/);

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

it('shows the reversal of a collection from this session while offline', async () => {
  const app = await renderApp({ route: '/history', stubs: { 'GET /transactions/{id}': neverRespond } });
  app.http.stub('GET /transactions', neverRespond);
  const reversed = { ...(await submitCollection(app)), reversedAt: new Date().toISOString() };
  await advanceApp(1);
  app.http.stub('GET /transactions', createPage([reversed]));
  await pressControl('radio', 'Collections');
  await advanceApp(1);
  act(() => app.adapters.connectivity.setIsOnline(false));

  await pressControl('button', /Peter Otieno/);

  expect(screen.getByText(/^Reversed on/)).toBeOnTheScreen();
});
