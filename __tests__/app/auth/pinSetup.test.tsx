import { screen } from '@testing-library/react-native';

import { createProfile, TEST_PIN } from '@/__tests__/support/factories';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';

function renderPinSetup(options = {}) {
  return renderApp({ agent: createProfile({ hasPin: false, pinVersion: 0 }), ...options });
}

describe('PIN setup', () => {
  it.each([
    ['111111', /same digit repeated/],
    ['123456', /simple sequence/],
    ['654321', /simple sequence/],
    ['012345', /simple sequence/],
  ])('rejects %s with the reason', async (pin, expectedMessage) => {
    await renderPinSetup();
    await pressKeys(pin);
    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('saves a PIN entered twice and opens Home', async () => {
    const { http } = await renderPinSetup();
    await pressKeys(TEST_PIN);
    await pressKeys(TEST_PIN);
    expect(http.getRequests('POST /auth/pin').map(({ body }) => body)).toEqual([{ pin: TEST_PIN }]);
    expect(screen.getByText('Cash collected today')).toBeOnTheScreen();
  });

  it('saves nothing when the second entry differs', async () => {
    const { http } = await renderPinSetup();
    await pressKeys(TEST_PIN);
    await pressKeys('482914');
    expect(screen.getByText(/The PINs don’t match/)).toBeOnTheScreen();
    expect(http.getRequests('POST /auth/pin')).toEqual([]);
  });

  it('goes back from the second entry to the first', async () => {
    await renderPinSetup();
    await pressKeys(TEST_PIN);
    await pressButton('Go back');
    expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderPinSetup({ isOnline: false });
    expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
  });

  it('offers sign-out', async () => {
    await renderPinSetup();
    await pressButton('Sign out');
    expect(screen).toHavePathname('/sign-in');
  });
});

describe('PIN confirmation on a new device', () => {
  it('enrols the device and returns to Home', async () => {
    await renderApp({ isEnrolled: false });
    await pressButton(/Confirm your PIN/);
    await pressKeys(TEST_PIN);
    expect(screen).toHavePathname('/');
    expect(screen.queryByText(/Confirm your PIN/)).not.toBeOnTheScreen();
  });

  it('shows the attempts left after a wrong PIN', async () => {
    await renderApp({ isEnrolled: false, route: '/confirm-pin' });
    await pressKeys('975310');
    expect(screen.getByText('Wrong PIN. 4 attempts left.')).toBeOnTheScreen();
  });
});
