import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { createProfile, TEST_PIN } from '@/__tests__/support/factories';
import { respondWithError } from '@/__tests__/support/httpStub';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';
import { signIn } from '@/__tests__/support/testDevice';

describe('route guards', () => {
  it('opens Home for a restored session', async () => {
    await renderApp();

    expect(routerScreen).toHavePathname('/');
  });

  it.each(['/', '/settings', '/pin-setup'])('sends a signed-out user from %s to Sign in', async (route) => {
    await renderApp({ route, agent: null });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('sends an agent without a PIN to PIN setup', async () => {
    await renderApp({ agent: createProfile({ hasPin: false, pinVersion: 0 }) });

    expect(screen.getByText('Set up your PIN')).toBeOnTheScreen();
  });

  it('opens Home after PIN setup', async () => {
    const app = await renderApp({ agent: createProfile({ hasPin: false, pinVersion: 0 }) });

    await act(() => app.services.pin.setUp(TEST_PIN));

    expect(routerScreen).toHavePathname('/');
  });

  it('keeps an agent out of the supervisor routes', async () => {
    await renderApp({ route: '/approvals' });

    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });

  it('opens Sign in after a 401 response', async () => {
    await renderApp({ stubs: { 'GET /auth/me': respondWithError(401, 'session_ended') } });

    expect(routerScreen).toHavePathname('/sign-in');
  });

  it('opens Home, not the previous screen, after signing in again', async () => {
    const app = await renderApp({ route: '/settings' });
    await act(() => app.services.session.signOut('manual'));

    await act(() => signIn(app, app.agent));

    expect(routerScreen).toHavePathname('/');
  });

  it('leads from an unknown route to Home', async () => {
    await renderApp({ route: '/unknown' });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));
    await advanceApp();

    expect(routerScreen).toHavePathname('/');
  });
});
