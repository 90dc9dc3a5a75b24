import { loanSchema } from '@/lib/forms/loanApplication';
import { createResolver } from '@/lib/forms/resolver';
import { signInSchema } from '@/lib/session/forms';

function resolveValues(schema, values) {
  return createResolver(schema)(values, undefined, { fields: {}, shouldUseNativeValidation: false });
}

it('returns the normalised values of a valid form', () => {
  const result = resolveValues(signInSchema, { email: " o'brien@bank.example ", password: 'secret' });

  expect(result).toEqual({ values: { email: "o'brien@bank.example", password: 'secret' }, errors: {} });
});

it('reports the first issue of each invalid field', () => {
  const result = resolveValues(signInSchema, { email: '', password: '' });

  expect(result).toMatchObject({
    errors: {
      email: { message: 'Enter your e-mail address.' },
      password: { message: 'Enter your password.' },
    },
  });
});

it('reports a rule across two fields while other fields are invalid', () => {
  const emptyFields = { merchant: null, purpose: '', termMonths: '', documents: [] };

  const result = resolveValues(loanSchema, { ...emptyFields, monthlyRevenueMinor: 100, amountMinor: 1_201 });

  expect(result).toMatchObject({
    errors: { amountMinor: { message: 'This is more than 12 times the monthly revenue.' } },
  });
});
