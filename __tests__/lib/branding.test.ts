import { createBranding } from '@/__tests__/support/factories';
import { failWithNetworkError, respondWithHtml } from '@/__tests__/support/httpStub';
import { restartDevice, startDevice, TEST_API_URL } from '@/__tests__/support/testDevice';
import { DEFAULT_BRANDING } from '@/lib/branding';

it('makes the logo URL absolute', async () => {
  const { services } = await startDevice({
    stubs: { 'GET /branding': createBranding({ logoUrl: '/branding/logo?v=2' }) },
  });

  expect(services.branding.store.getState().logoUrl).toBe(`${TEST_API_URL}/branding/logo?v=2`);
});

it('uses the cache after an offline restart', async () => {
  const { services } = await restartDevice(await startDevice({ isOnline: false }));

  await services.branding.refresh();

  expect(services.branding.store.getState()).toEqual(createBranding());
});

it.each([
  ['a network failure', failWithNetworkError],
  ['a captive portal page', respondWithHtml(200)],
  ['JSON of another shape', { portal: true }],
])('keeps the neutral default after %s', async (_, stub) => {
  const { services } = await startDevice({ stubs: { 'GET /branding': stub } });

  expect(services.branding.store.getState()).toBe(DEFAULT_BRANDING);
});
