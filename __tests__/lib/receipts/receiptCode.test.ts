import { signCollection } from '@/lib/queue/signature';
import { createReceiptCode } from '@/lib/receipts/receiptCode';

const SIGNING_KEY = '0b'.repeat(32);
const FIELDS = {
  id: '11111111-1111-4111-8111-111111111111',
  enrolmentId: '22222222-2222-4222-8222-222222222222',
  sessionId: '33333333-3333-4333-8333-333333333333',
  accountId: '44444444-4444-4444-8444-444444444444',
  amountMinor: 5_000_000_000,
  createdAt: '2027-03-01T21:30:00.123Z',
};

// The expected values are the output of the server's calculate_signature and encode_collection_code.
describe.each([
  {
    originalTransactionId: null,
    signature: '021dfae7aba22646412380caa8072a94b384d7e9460598f2931c583a9553dded',
    receiptCode:
      'AREREREREUERgREREREREREiIiIiIiJCIoIiIiIiIiIiMzMzMzMzQzODMzMzMzMzM0REREREREREhEREREREREQAASoF8gABpAMAEDsCHfrnq6ImRkEjgMqoByqUs4TX6UYFmPKTHFg6lVPd7Q',
  },
  {
    originalTransactionId: '55555555-5555-4555-8555-555555555555',
    signature: '917d7dd48353dcd357f4bfafde8feb6b3b9358f018849ef199a377159cff71d2',
    receiptCode:
      'AREREREREUERgREREREREREiIiIiIiJCIoIiIiIiIiIiMzMzMzMzQzODMzMzMzMzM0REREREREREhEREREREREQAASoF8gABpAMAEDuRfX3Ug1Pc01f0v6_ej-trO5NY8BiEnvGZo3cVnP9x0lVVVVVVVUVVhVVVVVVVVVU',
  },
])(
  'with originalTransactionId=$originalTransactionId',
  ({ originalTransactionId, signature, receiptCode }) => {
    it('signs as the server does', () => {
      expect(signCollection(SIGNING_KEY, { ...FIELDS, originalTransactionId })).toBe(signature);
    });

    it('encodes the receipt code as the server does', () => {
      expect(createReceiptCode({ ...FIELDS, originalTransactionId, signature })).toBe(receiptCode);
    });
  },
);
