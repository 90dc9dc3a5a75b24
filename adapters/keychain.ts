import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeychainAdapter } from '@/lib/adapters';

const USERNAME = 'fieldteller';

// The background task reads the queue's key while the phone is locked, so no entry needs user presence.
const WRITE_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** The library holds one value per service, so each key is a service. */
export const keychain: KeychainAdapter = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(USERNAME, value, { service: key, ...WRITE_OPTIONS });
    if (!result) throw new Error(`keychain did not store key ${key}`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
