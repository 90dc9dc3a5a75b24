import { getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychain } from '@/adapters/keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('stores a value that the background task can read and that stays on this device', async () => {
  setGenericPassword.mockResolvedValue({ service: 'queueKey' });

  await keychain.setItem('queueKey', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith(expect.any(String), 'value', {
    service: 'queueKey',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the library reports that nothing was stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setItem('queueKey', 'value')).rejects.toThrow('queueKey');
});

it("returns the value of the key's service", async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({ password: `value of ${service}` }));

  await expect(keychain.getItem('queueKey')).resolves.toBe('value of queueKey');
});

it('returns null for an absent key', async () => {
  getGenericPassword.mockResolvedValue(false);

  await expect(keychain.getItem('queueKey')).resolves.toBeNull();
});

it('does not report an unavailable keychain as an absent key', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keychain.getItem('queueKey')).rejects.toThrow('not allowed');
});

it("removes only the key's service", async () => {
  await keychain.removeItem('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
