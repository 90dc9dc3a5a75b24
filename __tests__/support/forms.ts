import { fireEvent, screen } from '@testing-library/react-native';

import { DUPLICATE_CHECK_DEBOUNCE_MS } from '@/hooks/forms/useDuplicateCheck';

import { createId } from './factories';
import { respondWith } from './httpStub';
import { pressButton } from './interactions';
import { advanceApp } from './renderApp';

export function acceptUpload() {
  const id = createId();
  return respondWith(201, { id, url: `/uploads/${id}` });
}

export function acceptRecord({ body }: { body: { id: string } }) {
  return respondWith(201, { id: body.id });
}

export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await waitForLookup();
}

/** Lets a debounced request start, and then finish. */
export async function waitForLookup(): Promise<void> {
  await advanceApp(DUPLICATE_CHECK_DEBOUNCE_MS);
  await advanceApp(1);
}

/** Opens the camera with the button `name`, presses the shutter and accepts the preview. */
export async function takePhoto(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await pressButton('Take photo');
  await pressButton('Use photo');
}
