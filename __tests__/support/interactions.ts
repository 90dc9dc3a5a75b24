import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceApp } from './renderApp';

/** Presses keypad keys in order; `.` is the decimal separator of any locale. */
export async function pressKeys(keys: string): Promise<void> {
  for (const key of keys) {
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal separator' : key));
  }
  await advanceApp();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name));
  await advanceApp();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceApp();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceApp();
}

export async function pressSystemBack(): Promise<void> {
  act(() => router.back());
  await advanceApp();
}
