import { fireEvent, screen } from '@testing-library/react-native';

import { createCollectionInput, createProfile } from '@/__tests__/support/factories';
import { failWithNetworkError, respondWithError } from '@/__tests__/support/httpStub';
import { pressButton } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import { acceptBatch, createSessionGrant } from '@/__tests__/support/defaultStubs';
import { advanceTime } from '@/__tests__/support/testDevice';

async function submitCredentials(email = 'agent@bank.test', password = 'any password') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceApp();
}

async function renderCodeScreen(stubs = {}) {
  const app = await renderApp({ agent: null, stubs });
  await submitCredentials();
  return app;
}

describe('Sign in', () => {
  it("shows the bank's name", async () => {
    await renderApp({ agent: null });
    expect(screen.getByRole('heading', { name: 'Acacia Bank' })).toBeOnTheScreen();
  });

  it('shows an error beside each invalid field', async () => {
    await renderApp({ agent: null });
    await submitCredentials('agent', '');
    expect(screen.getByText('This does not look like an e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('trims the e-mail and leaves the password as typed', async () => {
    const { http } = await renderApp({ agent: null });
    await submitCredentials(' agent@bank.test ', ' spaced ');
    expect(http.getRequests('POST /auth/login')[0].body).toEqual({
      email: 'agent@bank.test',
      password: ' spaced ',
    });
  });

  it('shows the error for wrong credentials', async () => {
    await renderApp({
      agent: null,
      stubs: { 'POST /auth/login': respondWithError(401, 'invalid_credentials') },
    });
    await submitCredentials();
    expect(screen.getByRole('alert', { name: 'Wrong e-mail or password.' })).toBeOnTheScreen();
  });

  it('keeps the form without a connection', async () => {
    await renderApp({ agent: null, isOnline: false });
    await submitCredentials();
    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('any password');
  });

  it('reveals the password on request', async () => {
    await renderApp({ agent: null });
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('prefills the last e-mail after sign-out', async () => {
    await renderApp({ prepare: ({ services }) => services.session.signOut('manual') });
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('agent@bank.test');
  });

  it.each([
    ['inactivity', /after 5 minutes without activity/],
    ['pinLocked', /locked after 5 wrong PINs/],
  ])('explains a sign-out with reason %s', async (reason, expectedMessage) => {
    await renderApp({ prepare: ({ services }) => services.session.signOut(reason) });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refers a forgotten password to the administrator', async () => {
    await renderApp({ agent: null });
    await pressButton('Forgot password?');
    expect(screen.getByText(/Ask your bank’s administrator/)).toBeOnTheScreen();
  });

  it('sends the waiting collections on "Retry now"', async () => {
    const unavailable = respondWithError(503, 'service_unavailable');
    const { http } = await renderApp({
      stubs: { 'POST /transactions': unavailable, 'POST /transactions/batch': unavailable },
      prepare: async ({ services }) => {
        await Promise.all([services.collections.submit(createCollectionInput()), advanceTime(3_000)]);
        await services.session.signOut('inactivity');
      },
    });
    expect(screen.getByText('1 collection waiting to sync')).toBeOnTheScreen();
    http.stub('POST /transactions/batch', acceptBatch);
    await pressButton('Retry now');
    expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen();
  });
});

describe('code entry', () => {
  it('opens Home at the sixth digit', async () => {
    await renderCodeScreen();
    await enterCode('123456');
    expect(screen.getByText('Cash collected today')).toBeOnTheScreen();
  });

  it('opens PIN setup for an agent with no PIN', async () => {
    await renderCodeScreen({ 'POST /auth/verify': createSessionGrant(createProfile({ hasPin: false })) });
    await enterCode('123456');
    expect(screen).toHavePathname('/pin-setup');
  });

  it('accepts a pasted code that contains spaces', async () => {
    const { http } = await renderCodeScreen();
    await enterCode(' 123 456');
    expect(http.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
  });

  it('clears a wrong code and says so', async () => {
    await renderCodeScreen({ 'POST /auth/verify': respondWithError(401, 'wrong_code') });
    await enterCode('123456');
    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code after a network failure', async () => {
    await renderCodeScreen({ 'POST /auth/verify': failWithNetworkError });
    await enterCode('123456');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  it('leads back to Sign in after the code expires', async () => {
    await renderCodeScreen({ 'POST /auth/verify': respondWithError(401, 'code_expired') });
    await enterCode('123456');
    await pressButton('Sign in again');
    expect(screen).toHavePathname('/sign-in');
  });

  it('disables resending for 30 seconds', async () => {
    await renderCodeScreen();
    await advanceApp(29_000);
    expect(screen.getByRole('button', { name: 'Resend code in 1 s' })).toBeDisabled();
  });

  it('confirms a resent code and restarts the countdown', async () => {
    await renderCodeScreen();
    await advanceApp(90_000);
    await pressButton('Resend code');
    expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code in 30 s' })).toBeDisabled();
  });

  it('redirects to Sign in without a challenge', async () => {
    await renderApp({ agent: null, route: '/code' });
    expect(screen).toHavePathname('/sign-in');
  });
});
