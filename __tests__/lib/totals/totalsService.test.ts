import { createTotals } from '@/__tests__/support/factories';
import { advanceTime, startDevice } from '@/__tests__/support/testDevice';

const TOTALS = 'GET /transactions/totals';

it('keeps the newer totals when an older response arrives last', async () => {
  const { http, services } = await startDevice();
  const olderTotals = createTotals({ collectionAmountMinor: 10_000 });
  http.stub(TOTALS, () => new Promise((resolve) => setTimeout(resolve, 5_000, olderTotals)));
  void services.totals.refreshTotals();
  await advanceTime();
  http.stub(TOTALS, createTotals({ collectionAmountMinor: 12_000 }));
  await services.totals.refreshTotals();

  await advanceTime(5_000);

  expect(services.totals.serverTotals.getState()?.collectionAmountMinor).toBe(12_000);
});
