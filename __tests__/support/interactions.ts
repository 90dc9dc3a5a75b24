import { fireEvent, screen } from '@testing-library/react-native';

import { advanceApp } from './renderApp';

/** Presses keypad keys in order; `.` is the decimal separator of any locale. */
export async function pressKeys(keys: string): Promise<void> {
  for (const key of keys) {
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal separator' : key));
  }
  await advanceApp();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceApp();
}
