import { redirectSystemPath } from '@/app/+native-intent';

const LINK = 'fieldteller://collect?customerId=customer-id';

it.each([LINK, '//collect'])('launches at the root instead of %s', (path) => {
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
});

it('ignores a link while the app is running', () => {
  expect(redirectSystemPath({ path: LINK, initial: false })).toBeNull();
});
