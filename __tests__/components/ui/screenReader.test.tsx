import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { pressButton, pressKeys } from '@/__tests__/support/interactions';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PinPad } from '@/components/ui/PinPad';
import { ActivityContext } from '@/context/ActivityContext';

const isIos = Platform.OS === 'ios';
const announce = isIos
  ? AccessibilityInfo.announceForAccessibilityWithOptions
  : AccessibilityInfo.announceForAccessibility;

beforeEach(() => announce.mockClear());

it('announces a Banner, on iOS after any speech in progress', async () => {
  await renderComponent(() => <Banner title="You are offline." message="Try later." />);

  const message = 'You are offline. Try later.';
  expect(announce).toHaveBeenCalledWith(...(isIos ? [message, { queue: true }] : [message]));
});

it('announces the count of PIN digits only on iOS, which has no live regions', async () => {
  await renderComponent(() => <PinPad title="Enter your PIN" onComplete={jest.fn()} />);

  await pressKeys('48');

  expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
  expect(announce.mock.calls.flat().includes('2 of 6 digits entered')).toBe(isIos);
});

it('counts a press without a touch event as activity', async () => {
  const recordActivity = jest.fn();
  await renderComponent(() => (
    <ActivityContext value={{ recordActivity, isWarningVisible: false }}>
      <Button label="Continue" onPress={jest.fn()} />
    </ActivityContext>
  ));

  await pressButton('Continue');

  expect(recordActivity).toHaveBeenCalled();
});
