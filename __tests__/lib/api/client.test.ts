import { createProfile } from '@/__tests__/support/factories';
import {
  failWithNetworkError,
  neverRespond,
  respondWith,
  respondWithError,
  respondWithHtml,
} from '@/__tests__/support/httpStub';
import { advanceTime, startDevice, type TestDevice } from '@/__tests__/support/testDevice';
import { getProfile } from '@/lib/api/auth';

const MINUTE_MS = 60_000;

async function stayActive({ services }: TestDevice, minuteCount: number) {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    await advanceTime(MINUTE_MS);
    services.session.inactivity.recordActivity();
  }
}

describe('errors', () => {
  it.each([
    ['a network failure', failWithNetworkError, { kind: 'offline' }],
    ['an HTML page with status 200', respondWithHtml(200), { kind: 'invalidResponse' }],
    ['an HTML page with status 403', respondWithHtml(403), { kind: 'invalidResponse', status: 403 }],
    ['an empty body with status 200', respondWith(200), { kind: 'invalidResponse' }],
    [
      'an error body',
      respondWithError(404, 'not_found'),
      { kind: 'api', status: 404, errorCode: 'not_found' },
    ],
  ])('classifies %s', async (_, stub, expectedError) => {
    const { services } = await startDevice({ stubs: { 'GET /auth/me': stub } });

    await expect(getProfile(services.api)).rejects.toMatchObject(expectedError);
  });

  it('times out after 15 seconds', async () => {
    const { services } = await startDevice({ stubs: { 'GET /auth/me': neverRespond } });
    const onError = jest.fn();
    getProfile(services.api).catch(onError);

    await advanceTime(15_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  });

  it('waits longer when the call sets timeoutMs', async () => {
    const { services } = await startDevice({ stubs: { 'GET /auth/me': neverRespond } });
    const onError = jest.fn();
    services.api.request((http) => http.GET('/auth/me'), { timeoutMs: MINUTE_MS }).catch(onError);

    await advanceTime(MINUTE_MS - 1);

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('session', () => {
  it('sends the access token', async () => {
    const { services, http } = await startDevice();

    await getProfile(services.api);

    expect(http.requests[0].headers.authorization).toBe('Bearer test-access-token');
  });

  it('signs out after a 401 from the API', async () => {
    const { services } = await startDevice({
      stubs: { 'GET /auth/me': respondWithError(401, 'session_ended') },
    });

    await expect(getProfile(services.api)).rejects.toMatchObject({ kind: 'signedOut' });

    expect(services.session.store.getState()).toMatchObject({
      status: 'signedOut',
      reason: 'sessionExpired',
    });
  });

  it('stays signed in after a 401 from a proxy', async () => {
    const { services } = await startDevice({ stubs: { 'GET /auth/me': respondWithHtml(401) } });

    await expect(getProfile(services.api)).rejects.toMatchObject({ kind: 'invalidResponse' });

    expect(services.session.store.getState().status).toBe('signedIn');
  });

  it('discards a response that arrives after sign-out', async () => {
    const { services, http } = await startDevice();
    http.stub('GET /auth/me', async () => {
      await services.session.signOut('manual');
      return createProfile();
    });

    await expect(getProfile(services.api)).rejects.toMatchObject({ kind: 'signedOut' });
  });
});

describe('token refresh', () => {
  it('refreshes once, before expiry, for all waiting requests', async () => {
    const device = await startDevice();
    await stayActive(device, 11);

    await Promise.all([1, 2, 3].map(() => getProfile(device.services.api)));

    expect(device.http.requests.map(({ path, headers }) => [path, headers.authorization])).toEqual([
      ['/auth/refresh', undefined],
      ...Array(3).fill(['/auth/me', 'Bearer test-refreshed-token']),
    ]);
  });

  it('refreshes again after a lost refresh response', async () => {
    const device = await startDevice({ stubs: { 'POST /auth/refresh': failWithNetworkError } });
    await stayActive(device, 16);
    await expect(getProfile(device.services.api)).rejects.toMatchObject({ kind: 'offline' });
    device.http.stub('POST /auth/refresh', { accessToken: 'second-token', expiresInSeconds: 900 });

    await expect(device.services.api.getAccessToken()).resolves.toBe('second-token');
  });

  it('signs out when the refresh token is refused', async () => {
    const device = await startDevice({
      stubs: { 'POST /auth/refresh': respondWithError(401, 'session_ended') },
    });
    await stayActive(device, 11);

    await expect(getProfile(device.services.api)).rejects.toMatchObject({ kind: 'signedOut' });

    expect(device.services.session.store.getState().status).toBe('signedOut');
  });
});
