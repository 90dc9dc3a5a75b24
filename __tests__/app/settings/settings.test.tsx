import { fireEvent, screen } from '@testing-library/react-native';

import { createCollectionInput, TEST_PIN } from '@/__tests__/support/factories';
import { respondWithError } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';

const NEW_PIN = '730194';

async function submitPasswords(currentPassword, newPassword, repeatedPassword = newPassword) {
  fireEvent.changeText(screen.getByLabelText('Current password'), currentPassword);
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.changeText(screen.getByLabelText('Repeat new password'), repeatedPassword);
  await pressButton('Save password');
}

describe('Settings', () => {
  it('shows the app version', async () => {
    const { adapters } = await renderApp({ route: '/settings' });
    expect(screen.getByText(`FieldTeller ${adapters.device.appVersion}`)).toBeOnTheScreen();
  });

  it('opens the privacy statement', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Privacy');
    expect(screen.getByText(/No data is shared with third parties/)).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Sign out');
    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceApp();
    expect(screen).toHavePathname('/sign-in');
  });

  it('says before sign-out that the waiting collections are safe', async () => {
    await renderApp({
      route: '/settings',
      isOnline: false,
      prepare: async ({ services }) => {
        await services.collections.submit(createCollectionInput());
        await services.collections.submit(createCollectionInput());
      },
    });
    await pressButton('Sign out');
    expect(screen.getByText(/2 collections are waiting to sync. They are safe/)).toBeOnTheScreen();
  });
});

describe('Change PIN', () => {
  const route = '/settings/change-pin';

  it('sends the current and new PINs', async () => {
    const { http } = await renderApp({ route });
    for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await pressKeys(pin);
    expect(http.getRequests('POST /auth/pin/change')[0].body).toEqual({
      currentPin: TEST_PIN,
      newPin: NEW_PIN,
    });
    expect(screen.getByText('PIN changed')).toBeOnTheScreen();
  });

  it('counts a wrong current PIN toward the five attempts', async () => {
    await renderApp({ route });
    await pressKeys(NEW_PIN);
    expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  });

  it('rejects the current PIN as the new one', async () => {
    await renderApp({ route });
    await pressKeys(TEST_PIN);
    await pressKeys(TEST_PIN);
    expect(screen.getByText(/differs from your current one/)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderApp({ route, isOnline: false });
    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  const route = '/settings/change-password';

  it('sends the current and new passwords', async () => {
    const { http } = await renderApp({ route });
    await submitPasswords('old password', 'a longer password');
    expect(http.getRequests('POST /auth/password')[0].body).toEqual({
      currentPassword: 'old password',
      newPassword: 'a longer password',
    });
    expect(screen.getByText('Password changed')).toBeOnTheScreen();
  });

  it.each([
    ['short', 'short', 'Use at least 10 characters.'],
    ['old password', 'old password', 'Choose a password that differs from your current one.'],
    ['a longer password', 'another password', 'This does not match your new password.'],
  ])('rejects "%s" repeated as "%s"', async (newPassword, repeatedPassword, expectedMessage) => {
    await renderApp({ route });
    await submitPasswords('old password', newPassword, repeatedPassword);
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('puts a wrong current password on its field', async () => {
    await renderApp({ route, stubs: { 'POST /auth/password': respondWithError(403, 'wrong_password') } });
    await submitPasswords('not my password', 'a longer password');
    expect(screen.getByHintText('That isn’t your current password.')).toHaveDisplayValue('not my password');
  });

  it('keeps the form after a server error', async () => {
    await renderApp({
      route,
      stubs: { 'POST /auth/password': respondWithError(503, 'service_unavailable') },
    });
    await submitPasswords('old password', 'a longer password');
    expect(screen.getByText(/system is unavailable/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a longer password');
  });

  it('disables saving while offline and says why', async () => {
    await renderApp({ route, isOnline: false });
    expect(screen.getByRole('button', { name: 'Save password' })).toBeDisabled();
    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
  });
});
