import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '@domain/services';

const service = 'app.fanfare.session';

export const keychainStore: SecureStore = {
  async readSecret() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword('tokens', secret, {
      service,
      // iOS may start the app while the phone is locked. The tokens stay out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteSecret() {
    await resetGenericPassword({ service });
  },
};
