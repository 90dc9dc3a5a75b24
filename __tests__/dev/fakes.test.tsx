import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { createFakeAdapters } from '@/dev/fakes/createFakeAdapters';

it('rejects decryption under a different key', async () => {
  const { crypto } = createFakeAdapters();
  const sealed = await crypto.encrypt(crypto.getRandomBytes(32), Uint8Array.of(1, 2, 3));

  await expect(crypto.decrypt(crypto.getRandomBytes(32), sealed)).rejects.toThrow();
});

it('seals a 12-byte nonce, the ciphertext and a 16-byte tag', async () => {
  const { crypto } = createFakeAdapters();

  const sealed = await crypto.encrypt(crypto.getRandomBytes(32), Uint8Array.of(1, 2, 3));

  expect(sealed).toHaveLength(12 + 3 + 16);
});

it('creates version 4 UUIDs', () => {
  expect(createFakeAdapters().crypto.createUuid()).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
});

it('sends no request while offline', async () => {
  const fetch = jest.fn();
  const adapters = createFakeAdapters({ fetch });
  adapters.connectivity.setIsOnline(false);

  await expect(adapters.fetch('https://api.test/health')).rejects.toThrow('offline');
  expect(fetch).not.toHaveBeenCalled();
});

it('closes an open socket when the device goes offline', async () => {
  const adapters = createFakeAdapters();
  const socket = adapters.createWebSocket('wss://api.test/live');
  const closeEvent = new Promise((resolve) => socket.addEventListener('close', resolve));

  adapters.connectivity.setIsOnline(false);

  await expect(closeEvent).resolves.toMatchObject({ type: 'close' });
});

it('takes a photo that can be uploaded', async () => {
  const { camera, files } = createFakeAdapters();
  const ref = createRef();
  render(<camera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

  const part = await files.getUploadPart((await ref.current.takePhoto()).uri);

  expect(part.size).toBeGreaterThan(100);
});
