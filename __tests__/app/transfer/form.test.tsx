import { act, screen } from '@testing-library/react-native';

import { createTransaction } from '@/__tests__/support/factories';
import { respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, typeText } from '@/__tests__/support/interactions';
import {
  ACCOUNT,
  approvePayment,
  createCustomerDetail,
  CUSTOMER,
  fillTransfer,
  PAYEE,
} from '@/__tests__/support/payments';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import type { ErrorCode } from '@/lib/api/types';

const HOLDER_KEY = 'GET /accounts/{accountNumber}/holder';

describe('the transfer form', () => {
  it('opens for the customer that the agent chooses', async () => {
    await renderApp({
      route: '/transfer',
      customers: [CUSTOMER],
      stubs: { 'GET /customers/{id}': createCustomerDetail(CUSTOMER) },
    });

    await pressButton(/Grace Wanjiru/);

    expect(screen.getByText('KES 9,000.00 available')).toBeOnTheScreen();
  });

  it('names the holder once the account number is complete', async () => {
    await fillTransfer();

    expect(screen.getByText('This account belongs to Hassan Ali.')).toBeOnTheScreen();
  });

  it('posts an account number typed with separators as digits', async () => {
    const { http } = await fillTransfer();
    await typeText('To account number', ' 1000 775-530 ');
    await typeText('Note (optional)', ' Maize flour ');

    await pressButton('Continue');
    await approvePayment();

    expect(http.getRequests('POST /transactions')[0]?.body).toMatchObject({
      type: 'transfer',
      fromAccount: ACCOUNT.accountNumber,
      toAccount: PAYEE.accountNumber,
      amountMinor: 12_500,
      reference: 'Maize flour',
      pinProof: 'test-pin-proof',
    });
  });

  it.each([
    ['To account number', '1000', 'Enter the 10 digits of the account number.'],
    ['To account number', ACCOUNT.accountNumber, 'Choose a different account to pay into.'],
    ['Amount', '', 'Enter the amount to send.'],
    ['Amount', '0', 'Enter an amount above zero.'],
  ])('explains %s "%s"', async (label, text, message) => {
    await fillTransfer({ stubs: { 'POST /transfers/check': respondWithError(422, 'same_account') } });
    await typeText(label, text);

    await pressButton('Continue');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('explains an unknown account before Continue', async () => {
    await fillTransfer({ stubs: { [HOLDER_KEY]: respondWithError(422, 'account_not_found') } });

    expect(screen.getByText('There is no account with this number.')).toBeOnTheScreen();
  });

  it('explains a frozen account before Continue', async () => {
    await fillTransfer({ stubs: { [HOLDER_KEY]: { ...PAYEE, status: 'frozen' } } });

    expect(screen.getByText('This account is frozen.')).toBeOnTheScreen();
  });

  it('explains an amount above the limit before Continue', async () => {
    await fillTransfer();

    await typeText('Amount', '500,000.01');

    expect(screen.getByText('This is above your limit of KES 500,000.00.')).toBeOnTheScreen();
  });

  it.each<[ErrorCode, object, string]>([
    ['insufficient_funds', {}, 'There isn’t enough money in the account.'],
    ['source_account_frozen', {}, 'The account to pay from is frozen.'],
    [
      'daily_limit_exceeded',
      { limitMinor: 200_000_000, remainingMinor: 10_000 },
      'This is above your daily limit. You have KES 100.00 left today.',
    ],
  ])('explains %s before the PIN step', async (errorCode, extras, message) => {
    await fillTransfer({ stubs: { 'POST /transfers/check': respondWithError(422, errorCode, extras) } });

    await pressButton('Continue');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('blocks a source account of another branch', async () => {
    await fillTransfer({ customers: [{ ...CUSTOMER, phone: null, idNumber: null }] });

    expect(screen.getByText('The account to pay from isn’t at your branch.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('says "Connection needed" offline and keeps its values', async () => {
    const { adapters } = await fillTransfer();

    act(() => adapters.connectivity.setIsOnline(false));
    await advanceApp();

    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('To account number')).toHaveDisplayValue(PAYEE.accountNumber);
  });

  it('asks before discarding its values', async () => {
    await fillTransfer();

    await pressButton('Go back');

    expect(screen.getByText('Discard this transfer?')).toBeOnTheScreen();
  });
});

describe('confirming a transfer', () => {
  it('names the holder of the destination account', async () => {
    await fillTransfer();

    await pressButton('Continue');

    expect(screen.getByText('Send to Hassan Ali')).toBeOnTheScreen();
  });

  it('keeps the form after Back', async () => {
    await fillTransfer();
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/^125/);
  });

  it('warns about the same transfer within the hour', async () => {
    const earlier = createTransaction({
      type: 'transfer',
      toAccount: PAYEE.accountNumber,
      amountMinor: 12_500,
    });
    await fillTransfer({ stubs: { 'GET /transactions': { items: [earlier], nextCursor: null } } });

    await pressButton('Continue');

    expect(screen.getByText(/You already sent KES 125.00/)).toBeOnTheScreen();
  });
});
