import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createOutcome } from '@/__tests__/support/defaultStubs';
import { TEST_PIN } from '@/__tests__/support/factories';
import { neverRespond, type RecordedRequest, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys, pressSystemBack } from '@/__tests__/support/interactions';
import { approvePayment, CUSTOMER, openCollection, reviewCollection } from '@/__tests__/support/payments';
import { advanceApp, renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { listLocalTransactions } from '@/__tests__/support/testDevice';
import { PROVISIONAL_RECEIPT_DELAY_MS } from '@/lib/queue/collectionService';

const WRONG_PIN = '135790';

/** One `act` defers the render, as on a busy phone, so that every tap reaches the same control. */
async function pressThreeTimes(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  act(() => {
    for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(button);
  });
  await advanceApp();
}

async function collectCash(options?: RenderAppOptions) {
  const app = await openCollection(options);
  await reviewCollection();
  await approvePayment();
  return app;
}

describe('approving a collection', () => {
  it('creates one UUID for three fast taps on Confirm', async () => {
    const { adapters, http } = await openCollection();
    await reviewCollection();
    const createUuid = jest.spyOn(adapters.crypto, 'createUuid');

    await pressThreeTimes('Confirm');
    await pressKeys(TEST_PIN);

    const postedIdEnds = http.getRequests('POST /transactions').map(({ body }) => body.id.slice(-12));
    expect(createUuid.mock.results.map(({ value }) => value.slice(-12))).toEqual(postedIdEnds);
    expect(postedIdEnds).toHaveLength(1);
  });

  it('posts once for three fast taps on the last digit', async () => {
    const { http } = await openCollection();
    await reviewCollection();
    await approvePayment(TEST_PIN.slice(0, -1));

    await pressThreeTimes(TEST_PIN.slice(-1));

    expect(http.getRequests('POST /transactions')).toHaveLength(1);
  });

  it('records nothing after a wrong PIN', async () => {
    const { services } = await openCollection();
    await reviewCollection();

    await approvePayment(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
    expect(listLocalTransactions(services)).toEqual([]);
  });

  it('shows Sign in after five wrong PINs', async () => {
    await openCollection();
    await reviewCollection();
    await pressButton('Confirm');

    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await pressKeys(WRONG_PIN);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says that nothing was recorded when the storage is full', async () => {
    const { adapters } = await openCollection();
    await reviewCollection();
    adapters.storage.isFull = true;

    await approvePayment();

    expect(screen.getByText(/nothing was recorded/)).toBeOnTheScreen();
  });

  it('ignores Back while the collection is being sent', async () => {
    await collectCash({ stubs: { 'POST /transactions': neverRespond } });

    await pressButton('Go back');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('the receipt of a collection', () => {
  it('is Posted when the server answers', async () => {
    await collectCash();

    expect(screen.getByText('Posted')).toBeOnTheScreen();
  });

  it('is Provisional when no answer comes in time', async () => {
    await collectCash({ stubs: { 'POST /transactions': neverRespond } });

    await advanceApp(PROVISIONAL_RECEIPT_DELAY_MS);

    expect(screen.getByText('Provisional')).toBeOnTheScreen();
  });

  it('turns from Provisional to Posted on reconnect', async () => {
    const { adapters } = await collectCash({ isOnline: false });
    expect(screen.getByText('Provisional')).toBeOnTheScreen();

    act(() => adapters.connectivity.setIsOnline(true));
    await advanceApp();

    expect(screen.getByText('Posted')).toBeOnTheScreen();
  });

  it('gives the reason for a refusal and says to return the cash', async () => {
    const refuseCollection = ({ body }: RecordedRequest) =>
      respondWithError(422, 'account_frozen', {
        transaction: createOutcome(body, {
          status: 'failed',
          failureReason: 'account_frozen',
          postedAt: null,
        }),
      });

    await collectCash({ stubs: { 'POST /transactions': refuseCollection } });

    expect(screen.getByText('This account is frozen.')).toBeOnTheScreen();
    expect(screen.getByText(/Return it/)).toBeOnTheScreen();
  });

  it('goes back to Home, never to the PIN step', async () => {
    await renderApp({ customers: [CUSTOMER] });
    await pressButton('Collect cash');
    await pressButton(/Grace Wanjiru/);
    await reviewCollection();
    await approvePayment();

    await pressSystemBack();

    expect(routerScreen).toHavePathname('/');
  });

  it('is shared as one image', async () => {
    const { adapters } = await collectCash();

    await pressButton('Share');

    expect(adapters.sharing.sharedImages).toHaveLength(1);
  });

  it('reports a failed share', async () => {
    await collectCash({ prepare: ({ adapters }) => (adapters.sharing.isAvailable = false) });

    await pressButton('Share');

    expect(screen.getByText(/The receipt could not be shared/)).toBeOnTheScreen();
  });
});
