import { getPinRuleError } from '@/lib/pin/rules';

it.each([
  ['111111', /same digit/],
  ['123456', /sequence/],
  ['654321', /sequence/],
  ['012345', /sequence/],
  ['789012', /sequence/],
  ['48291', /6 digits/],
  ['48291a', /6 digits/],
])('refuses %s with the reason', (pin, expectedMessage) => {
  expect(getPinRuleError(pin)).toMatch(expectedMessage);
});

it('accepts 482913', () => {
  expect(getPinRuleError('482913')).toBeNull();
});
