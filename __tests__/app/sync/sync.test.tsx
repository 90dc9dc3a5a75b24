import { screen } from '@testing-library/react-native';

import { acceptBatch, createOutcome } from '@/__tests__/support/defaultStubs';
import { createCollectionInput } from '@/__tests__/support/factories';
import { type RecordedRequest, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import type { TestDevice } from '@/__tests__/support/testDevice';
import { MAX_ATTEMPT_COUNT } from '@/lib/queue/retry';

const BATCH_KEY = 'POST /transactions/batch';
const UNAVAILABLE = respondWithError(503, 'service_unavailable');
const FAILING_STUBS = { 'POST /transactions': UNAVAILABLE, [BATCH_KEY]: UNAVAILABLE };

function queueCollection({ services }: TestDevice, amountMinor = 3_500) {
  return services.collections.submit(createCollectionInput({ amountMinor }));
}

async function exhaustAttempts(device: TestDevice): Promise<void> {
  await queueCollection(device);
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1)
    await device.services.queue.sync();
}

function openSync(options: RenderAppOptions = {}) {
  return renderApp({ route: '/sync', ...options });
}

describe('Sync', () => {
  it('says when everything is synced', async () => {
    await openSync();

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('counts and sums the waiting collections', async () => {
    await openSync({
      isOnline: false,
      prepare: (device) => Promise.all([queueCollection(device, 3_500), queueCollection(device, 2_000)]),
    });

    expect(screen.getByText('2 collections waiting')).toBeOnTheScreen();
    expect(screen.getByText('KES 55.00')).toBeOnTheScreen();
  });

  it('says why "Retry now" is disabled offline', async () => {
    await openSync({ isOnline: false, prepare: queueCollection });

    expect(screen.getByRole('button', { name: 'Retry now' })).toBeDisabled();
    expect(screen.getByText(/Sending resumes when you reconnect/)).toBeOnTheScreen();
  });

  it('shows the attempts and the last error of an item that has stopped', async () => {
    await openSync({ stubs: FAILING_STUBS, prepare: exhaustAttempts });

    expect(screen.getByText('Stopped after 10 attempts')).toBeOnTheScreen();
    expect(screen.getByText(/Last error: The bank’s system is unavailable/)).toBeOnTheScreen();
  });

  it('posts a stopped item on "Retry now"', async () => {
    const { http } = await openSync({ stubs: FAILING_STUBS, prepare: exhaustAttempts });
    http.stub(BATCH_KEY, acceptBatch);

    await pressButton('Retry now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('shows a collection that the bank refuses on retry', async () => {
    const { http } = await openSync({ stubs: FAILING_STUBS, prepare: exhaustAttempts });
    http.stub(
      BATCH_KEY,
      ({
        body: {
          items: [item],
        },
      }: RecordedRequest) => {
        const transaction = createOutcome(item, { status: 'failed', failureReason: 'account_frozen' });
        return { items: [{ id: item.id, transaction, errorCode: null }] };
      },
    );

    await pressButton('Retry now');

    expect(screen.getByText('Refused by the bank')).toBeOnTheScreen();
  });

  it('reports an item that cannot be decrypted', async () => {
    await openSync({
      prepare: ({ adapters }) => adapters.storage.setItem('queue/items/lost', 'missing-key:AAAA'),
    });

    expect(screen.getByText(/1 saved collection can’t be read/)).toBeOnTheScreen();
  });
});
