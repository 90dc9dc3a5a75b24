import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Transaction } from '@/lib/api/types';

import { createCollectionInput, createCustomer } from './factories';
import { advanceApp } from './renderApp';
import type { TestDevice } from './testDevice';

type RenderedElement = ReturnType<typeof screen.getByTestId>;

/** FlashList recycles rows and positions them absolutely, so the tree's order is not the screen's. */
function getTopOffset(element: RenderedElement | null): number {
  if (!element) return 0;
  return element.props.style?.top ?? getTopOffset(element.parent);
}

/** The accessible names of History's rows, from top to bottom. */
export function listRowNames(): string[] {
  return within(screen.getByTestId('history-list'))
    .queryAllByRole('button', { name: /, KES/ })
    .sort((a, b) => getTopOffset(a) - getTopOffset(b))
    .map((row) => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

export async function pressControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  // An open sheet is rendered inside the header, so its control precedes the screen's of the same name.
  const [control] = await screen.findAllByRole(role, { name });
  fireEvent.press(control!);
  await advanceApp();
}

/** Records a collection of 20.00 from Peter Otieno. It stays queued unless the stubs accept it. */
export async function submitCollection({ services }: TestDevice, id?: string): Promise<Transaction> {
  const customer = createCustomer({ fullName: 'Peter Otieno' });
  const submission = services.collections.submit(createCollectionInput({ customer, ...(id && { id }) }));
  await advanceApp();
  return submission;
}
