import { screen } from '@testing-library/react-native';

import { reachOpeningReview, renderAccountOpening } from '@/__tests__/support/accountOpening';
import { pressButton, typeText } from '@/__tests__/support/interactions';
import { CUSTOMER, fillTransfer, PAYEE } from '@/__tests__/support/payments';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';

describe('digits from an Arabic keyboard', () => {
  it('are accepted as the one-time code', async () => {
    const { http } = await renderApp({ route: '/code?challengeId=challenge-id', agent: null });

    await typeText('6-digit code', '١٢٣٤٥٦');

    expect(http.getRequests('POST /auth/verify')[0]?.body.code).toBe('123456');
  });

  it('are accepted as the account number and amount of a transfer', async () => {
    const { http } = await fillTransfer();
    await typeText('To account number', '١٠٠٠٧٧٥٥٣٠');
    await typeText('Amount', '١٢٥');

    await pressButton('Continue');

    expect(http.getRequests('POST /transfers/check')[0]?.body).toMatchObject({
      toAccount: PAYEE.accountNumber,
      amountMinor: 12_500,
    });
  });

  it('are shown on Review as the phone number', async () => {
    await renderAccountOpening();

    await reachOpeningReview({ 'Phone number': '٠٧٢٢٥٥٥٠١٩' });

    expect(screen.getByText('0722 555 019')).toBeOnTheScreen();
  });
});

describe('a number copied from Contacts', () => {
  const COPIED_NUMBER = '\u202A+254\u00A0700\u2011000123\u202C';

  it('finds the customer offline', async () => {
    await renderApp({ route: '/customers', customers: [CUSTOMER], isOnline: false });

    await typeText('Name, phone or ID number', COPIED_NUMBER);

    expect(screen.getByText(CUSTOMER.fullName)).toBeOnTheScreen();
  });

  it('is sent to the server without its invisible characters', async () => {
    const { http } = await renderApp({ route: '/customers' });

    await typeText('Name, phone or ID number', COPIED_NUMBER);
    await advanceApp(1_000);

    expect(http.getRequests('GET /customers')[0]?.query.q).toBe('+254 700-000123');
  });
});
