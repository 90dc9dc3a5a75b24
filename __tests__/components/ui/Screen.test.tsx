import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { renderComponent } from '@/__tests__/support/renderComponent';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

it.each([
  ['scrolls with the body', 568, 2, 1],
  ['is pinned', 568, 1, 0],
  ['is pinned', 844, 2, 0],
])('has a footer that %s at height %i and font scale %i', async (_, height, fontScale, expectedCount) => {
  Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } });

  await renderComponent(() => <Screen footer={<Button label="Confirm" onPress={jest.fn()} />} />);

  expect(screen.getByText('Confirm')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryAllByText('Confirm')).toHaveLength(expectedCount);
});
