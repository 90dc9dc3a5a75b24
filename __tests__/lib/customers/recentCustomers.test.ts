import { createCustomer, createTransaction } from '@/__tests__/support/factories';
import { listRecentCustomers } from '@/lib/customers/recentCustomers';

const customers = Array.from({ length: 60 }, () => createCustomer());
const cache = { customers, recentCount: 2, index: [] };

it('lists the customer of a local transaction before the cached recent ones', () => {
  const localTransactions = [createTransaction({ customerId: customers[5].id })];

  expect(listRecentCustomers(cache, localTransactions)).toEqual([customers[5], customers[0], customers[1]]);
});

it('lists at most the 50 most recent customers', () => {
  const localTransactions = customers.map(({ id }) => createTransaction({ customerId: id }));

  expect(listRecentCustomers(cache, localTransactions)).toEqual(customers.slice(0, 50));
});
