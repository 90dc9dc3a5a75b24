import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { emitAppState } from '@/__tests__/support/appState';
import { pressButton } from '@/__tests__/support/interactions';
import { renderComponent } from '@/__tests__/support/renderComponent';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';

const OPTIONS = [{ value: 'david', label: 'David Kim' }];

async function renderSheet() {
  const onClose = jest.fn();
  await renderComponent(() => (
    <BottomSheet isVisible title="Filters" onClose={onClose}>
      <SelectField label="Agent" options={OPTIONS} value={null} onChange={jest.fn()} />
      <TextField label="Amount" />
    </BottomSheet>
  ));
  return onClose;
}

describe('a nested sheet', () => {
  it('opens no second modal', async () => {
    await renderSheet();

    await pressButton('Agent, Choose');

    expect(screen.getByRole('radio', { name: 'David Kim' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides its parent from screen readers', async () => {
    await renderSheet();

    await pressButton('Agent, Choose');

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('closes alone on Android’s back button', async () => {
    const onClose = await renderSheet();
    await pressButton('Agent, Choose');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByRole('radio')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('scrolls to the focused field when the keyboard shrinks the sheet', async () => {
  await renderSheet();
  const target = { measureLayout: (_, onSuccess) => onSuccess(0, 500, 300, 52) };
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(screen.getByText('Amount'), 'focus', { target });

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: false });
});

it.each([
  ['inactive', 1],
  ['active', 0],
])('in the %s state has %i app switcher covers', async (state, expectedCount) => {
  await renderSheet();
  await emitAppState('background');

  await emitAppState(state);

  expect(screen.queryAllByTestId('app-switcher-cover')).toHaveLength(expectedCount);
});
