import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  neverRespond,
  respondWithError,
  type Stub,
} from '@/__tests__/support/httpStub';
import { pressButton, pressKeys, typeText } from '@/__tests__/support/interactions';
import { acceptTransfer, approvePayment, fillTransfer, PAYEE } from '@/__tests__/support/payments';
import { advanceApp } from '@/__tests__/support/renderApp';
import type { TestDevice } from '@/__tests__/support/testDevice';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';

const POST_KEY = 'POST /transactions';

async function sendTransfer(stub: Stub): Promise<TestDevice> {
  const app = await fillTransfer({ stubs: { [POST_KEY]: stub } });
  await pressButton('Continue');
  await approvePayment();
  return app;
}

function listSentIds({ http }: TestDevice): string[] {
  return http.getRequests(POST_KEY).map(({ body }) => body.id);
}

describe('sending a transfer', () => {
  it('shows the receipt', async () => {
    await sendTransfer(acceptTransfer);

    expect(screen.getByText('Transfer sent')).toBeOnTheScreen();
    expect(screen.getByText('Hassan Ali •••• 5530')).toBeOnTheScreen();
  });

  it('warns about entering it again, before any list has reloaded', async () => {
    const app = await fillTransfer();
    await pressButton('Continue');
    app.http.stubAll({ 'GET /transactions': neverRespond, 'GET /transactions/{id}': neverRespond });
    await approvePayment();
    await pressButton('Done');

    await pressButton('Transfer');
    await pressButton(/Grace Wanjiru/);
    await typeText('To account number', PAYEE.accountNumber);
    await typeText('Amount', '125');
    await pressButton('Continue');

    expect(screen.getByText(/You already sent KES 125.00/)).toBeOnTheScreen();
  });

  it('shows a refusal that arises after the PIN', async () => {
    await sendTransfer(respondWithError(422, 'insufficient_funds'));

    expect(screen.getByText('There isn’t enough money in the account.')).toBeOnTheScreen();
  });

  it('returns to the filled form after a refusal', async () => {
    await sendTransfer(respondWithError(422, 'insufficient_funds'));

    await pressButton('Edit transfer');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/^125/);
  });

  it('sends nothing when the agent goes back while the PIN is being checked', async () => {
    const app = await fillTransfer();
    const proof = { pinProof: 'late-proof', enrolment: null };
    app.http.stub('POST /auth/pin/verify', () => new Promise((resolve) => setTimeout(resolve, 2_000, proof)));
    await pressButton('Continue');
    await approvePayment();

    await pressButton('Go back');
    await advanceApp(2_000);

    expect(listSentIds(app)).toEqual([]);
  });
});

describe('a transfer with an unknown outcome', () => {
  it('says so after a timeout', async () => {
    await sendTransfer(neverRespond);

    await advanceApp(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/may have gone through. Don’t send it again/)).toBeOnTheScreen();
  });

  it('reaches the receipt through "Check again", with the same UUID', async () => {
    const app = await sendTransfer(failWithNetworkError);
    app.http.stub(POST_KEY, acceptTransfer);

    await pressButton('Check again');

    const [firstId] = listSentIds(app);
    expect(listSentIds(app)).toEqual([firstId, firstId]);
    expect(screen.getByText('Transfer sent')).toBeOnTheScreen();
  });

  it('stays unknown when the check also fails', async () => {
    await sendTransfer(failWithNetworkError);

    await pressButton('Check again');

    expect(screen.getByText(/Still no answer/)).toBeOnTheScreen();
  });

  it('takes the PIN again, and keeps the UUID, when the PIN proof has expired', async () => {
    const app = await sendTransfer(failWithNetworkError);
    app.http.stub(POST_KEY, respondWithError(403, 'invalid_pin_proof'));
    await pressButton('Check again');
    app.http.stub(POST_KEY, acceptTransfer);

    await pressButton('Enter PIN again');
    await pressKeys(TEST_PIN);

    expect(new Set(listSentIds(app)).size).toBe(1);
    expect(screen.getByText('Transfer sent')).toBeOnTheScreen();
  });

  it('is shown on Home after the agent leaves', async () => {
    await sendTransfer(failWithNetworkError);

    await pressButton('Later');

    expect(screen.getByText(/A transfer is not confirmed/)).toBeOnTheScreen();
  });

  it('opens instead of a new transfer', async () => {
    await sendTransfer(failWithNetworkError);
    await pressButton('Later');

    await pressButton('Transfer');

    expect(screen.getByRole('button', { name: 'Check again' })).toBeOnTheScreen();
  });
});
