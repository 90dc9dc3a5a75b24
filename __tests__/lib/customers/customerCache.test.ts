import { createCustomer } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/httpStub';
import { advanceTime, restartDevice, startDevice } from '@/__tests__/support/testDevice';

const createCustomers = (count: number) => Array.from({ length: count }, () => createCustomer());

it('restores the customers after an offline restart', async () => {
  const customers = createCustomers(600);

  const { services } = await restartDevice(await startDevice({ customers, isOnline: false }));

  expect(services.customerCache.store.getState()?.customers).toEqual(customers);
});

it('keeps every row of 2,000 customers under 200 KB', async () => {
  const { adapters } = await startDevice({ customers: createCustomers(2_000) });

  const { entries } = adapters.storage;
  const rowLengths = [...entries.keys()].map((key) => entries.get(key)!.length);

  expect(Math.max(...rowLengths)).toBeLessThan(200_000);
});

it('is filled on reconnect after a failed download', async () => {
  const customers = createCustomers(1);
  const device = await startDevice({
    isOnline: false,
    stubs: { 'GET /customers/cache': failWithNetworkError },
  });
  device.http.stub('GET /customers/cache', { items: customers, recentCount: 0 });

  device.adapters.connectivity.setIsOnline(true);
  await advanceTime();

  expect(device.services.customerCache.store.getState()?.customers).toEqual(customers);
});

it('is empty after sign-out', async () => {
  const { services } = await startDevice({ customers: createCustomers(1) });

  await services.session.signOut('manual');

  expect(services.customerCache.store.getState()).toBeNull();
});
