import { createAccount, createCustomer } from '@/__tests__/support/factories';
import { createSearchIndex, searchIndex } from '@/lib/customers/search';

const zoe = createCustomer({
  fullName: "Zoë N'Diaye-Okoro",
  phone: '254700000123',
  idNumber: 'P1234567',
  accounts: [createAccount({ accountNumber: '1000004821' })],
});
const soren = createCustomer({
  fullName: 'Søren Ɗanjuma',
  phone: '0733555888',
  idNumber: null,
  accounts: [],
});
const index = createSearchIndex([zoe, soren]);

it.each([
  ...['zoe', 'okoro', 'ZOË', 'ndiaye', 'n’diaye', 'diaye', 'oko zo'],
  ...['0700 000123', '+254 700 000 123', ' p123-4567 ', '1000 0048 21'],
])('finds Zoë by "%s"', (query) => {
  expect(searchIndex(index, query, 10)).toEqual([zoe]);
});

it.each(['soren', 'danjuma', '+254733555888'])('finds Søren by "%s"', (query) => {
  expect(searchIndex(index, query, 10)).toEqual([soren]);
});

it.each(['koro', 'zoe danjuma', '000', '-', ''])('finds nobody by "%s"', (query) => {
  expect(searchIndex(index, query, 10)).toEqual([]);
});

it('returns at most maxCount customers, in the order of the index', () => {
  const customers = [createCustomer(), createCustomer(), createCustomer()];

  expect(searchIndex(createSearchIndex(customers), 'grace', 2)).toEqual(customers.slice(0, 2));
});
