import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';
import { createPaymentId } from '@/lib/ids';

const { crypto } = createFakeAdapters();

it('creates a version 7 UUID that starts with the time', () => {
  expect(createPaymentId(crypto, 0x019a_1234_abcd)).toMatch(
    /^019a1234-abcd-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/,
  );
});

it('creates distinct ids within one millisecond', () => {
  expect(createPaymentId(crypto, 1)).not.toBe(createPaymentId(crypto, 1));
});

it('creates a valid id when the time is before 1970', () => {
  expect(createPaymentId(crypto, -5)).toMatch(/^00000000-0000-7/);
});
