import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/__tests__/support/factories';
import { neverRespond } from '@/__tests__/support/httpStub';
import { pressButton, pressKeys, pressSystemBack } from '@/__tests__/support/interactions';
import { advanceApp, renderApp } from '@/__tests__/support/renderApp';

const NEW_PIN = '730194';

/** Dispatches the GO_BACK action of Android's back button. */
async function openFromSettings(rowName, stubs = {}) {
  const app = await renderApp({ route: '/settings', stubs });
  await pressButton(rowName);
  return app;
}

async function openFilledForm() {
  const app = await openFromSettings('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'typed text');
  await advanceApp();
  return app;
}

it('leaves the route from the first step', async () => {
  await openFromSettings('Change PIN');
  await pressSystemBack();
  expect(screen).toHavePathname('/settings');
});

it('goes back one step from a later step', async () => {
  await openFromSettings('Change PIN');
  await pressKeys(TEST_PIN);
  await pressSystemBack();
  expect(screen.getByText('Step 1 of 3 · Current PIN')).toBeOnTheScreen();
});

it('stays on the step while its request is in flight', async () => {
  await openFromSettings('Change PIN', { 'POST /auth/pin/change': neverRespond });
  for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await pressKeys(pin);
  await pressSystemBack();
  expect(screen.getByText('Step 3 of 3 · Repeat')).toBeOnTheScreen();
});

it('leaves the route from a result instead of returning to the PIN step', async () => {
  await openFromSettings('Change PIN');
  for (const pin of [TEST_PIN, NEW_PIN, NEW_PIN]) await pressKeys(pin);
  await pressSystemBack();
  expect(screen).toHavePathname('/settings');
});

it('keeps a filled form when the discard is cancelled', async () => {
  await openFilledForm();
  await pressSystemBack();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Current password')).toHaveDisplayValue('typed text');
});

it('leaves a filled form when the discard is confirmed', async () => {
  await openFilledForm();
  await pressSystemBack();
  await pressButton('Discard');
  expect(screen).toHavePathname('/settings');
});

it('does not block sign-out with a filled form', async () => {
  const { services } = await openFilledForm();
  await act(() => services.session.signOut('inactivity'));
  await advanceApp();
  expect(screen).toHavePathname('/sign-in');
});
