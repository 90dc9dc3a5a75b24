import { renderHook } from '@testing-library/react-native';

import { createCollectionInput, createCustomer } from '@/__tests__/support/factories';
import { failWithNetworkError, neverRespond } from '@/__tests__/support/httpStub';
import { advanceApp, createWrapper } from '@/__tests__/support/renderApp';
import { startDevice, type TestDevice } from '@/__tests__/support/testDevice';
import { useCustomerSearch } from '@/hooks/customers/useCustomerSearch';

const zoe = createCustomer({ fullName: "Zoë N'Diaye-Okoro" });
const grace = createCustomer();

async function renderSearch(device: TestDevice, query: string) {
  const hook = renderHook(useCustomerSearch, { wrapper: createWrapper(device), initialProps: query });
  await advanceApp();
  return hook;
}

it('shows the cache’s matches while the server is searching', async () => {
  const device = await startDevice({ customers: [zoe, grace], stubs: { 'GET /customers': neverRespond } });

  const { result } = await renderSearch(device, 'okoro');

  expect(result.current).toMatchObject({ customers: [zoe], isSearching: true });
});

it('finishes with the cache’s matches offline', async () => {
  const device = await startDevice({ customers: [zoe, grace], isOnline: false });

  const { result } = await renderSearch(device, 'zoe');

  expect(result.current).toMatchObject({ customers: [zoe], isSearching: false, isOffline: true });
});

it('merges the server’s matches without duplicates', async () => {
  const otherZoe = createCustomer({ fullName: 'Zoe Achieng' });
  const device = await startDevice({
    customers: [zoe],
    stubs: { 'GET /customers': { items: [otherZoe, zoe] } },
  });

  const { result } = await renderSearch(device, 'zoe');

  expect(result.current.customers).toEqual([zoe, otherZoe]);
});

it('sends one request for a quickly typed query', async () => {
  const device = await startDevice();
  const { rerender } = await renderSearch(device, '');

  ['ok', 'oko', 'okoro'].forEach((query) => rerender(query));
  await advanceApp(300);
  await advanceApp();

  expect(device.http.getRequests('GET /customers').map(({ query }) => query.q)).toEqual(['okoro']);
});

it('lists the customer just served first for an empty query', async () => {
  const device = await startDevice({ customers: [zoe, grace], isOnline: false });
  await device.services.collections.submit(createCollectionInput({ customer: grace }));

  const { result } = await renderSearch(device, '');

  expect(result.current.customers).toEqual([grace, zoe]);
});

it('reports a failed cache download for an empty query', async () => {
  const device = await startDevice({ stubs: { 'GET /customers/cache': failWithNetworkError } });

  const { result } = await renderSearch(device, '');

  expect(result.current).toMatchObject({ isSearching: false, error: { kind: 'offline' } });
});
