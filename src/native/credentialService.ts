import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { CredentialService } from '../services/CredentialService';

const service = 'com.nitida.app.session';

export function createCredentialService(): CredentialService {
  return {
    async loadCredentials() {
      const entry = await getGenericPassword({ service });
      return entry ? { workerId: entry.username, token: entry.password } : null;
    },

    async saveCredentials({ workerId, token }) {
      const result = await setGenericPassword(workerId, token, {
        service,
        // Background fetch reads the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`Keychain write failed for service="${service}"`);
      }
    },

    async clearCredentials() {
      await resetGenericPassword({ service });
    },
  };
}
