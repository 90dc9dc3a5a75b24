import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '@/__tests__/support/factories';
import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { advanceApp } from '@/__tests__/support/renderApp';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { PinApproval } from '@/components/pin/PinApproval';

async function renderApproval(mode, options = {}) {
  const callback = jest.fn().mockResolvedValue(undefined);
  const device = await renderComponent(
    () => <PinApproval mode={mode} purpose="to approve" onPinEntered={callback} onApproved={callback} />,
    options,
  );
  return { ...device, callback };
}

it('completes once after three taps on the last digit within one render', async () => {
  const { callback } = await renderApproval('device');
  await pressKeys('48291');
  const lastKey = screen.getByLabelText('3');
  act(() => [1, 2, 3].forEach(() => fireEvent.press(lastKey)));
  await advanceApp();
  expect(callback.mock.calls).toEqual([[TEST_PIN]]);
});

it('deletes the last digit', async () => {
  const { callback } = await renderApproval('device');
  await pressKeys('4820');
  await pressButton('Delete');
  await pressKeys('913');
  expect(callback).toHaveBeenCalledWith(TEST_PIN);
});

it('passes the PIN proof on in online mode', async () => {
  const { callback } = await renderApproval('online');
  await pressKeys(TEST_PIN);
  expect(callback).toHaveBeenCalledWith('test-pin-proof');
});

it('clears a wrong PIN without approving', async () => {
  const { callback } = await renderApproval('online');
  await pressKeys('975310');
  expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
  expect(callback).not.toHaveBeenCalled();
});

it('gives haptic feedback for each key and for a wrong PIN', async () => {
  const { adapters } = await renderApproval('online');
  await pressKeys('975310');
  expect(adapters.haptics.playedKinds).toEqual([...Array(6).fill('keyPress'), 'error']);
});

it('says that online mode needs a connection', async () => {
  await renderApproval('online', { isOnline: false });
  expect(screen.getByText(/Connection needed/)).toBeOnTheScreen();
});

it('shows no connection warning in device mode', async () => {
  await renderApproval('device', { isOnline: false });
  expect(screen.queryByText(/Connection needed/)).not.toBeOnTheScreen();
});
