import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { CredentialService } from '../services/CredentialService';
import type { StorageService } from '../services/StorageService';

const service = 'com.nitida.app.session';

// iOS keeps the keychain when the app is uninstalled, but not this storage key.
const INSTALL_MARKER_KEY = 'keychainInstallMarker';

export function createCredentialService(
  storage: StorageService,
): CredentialService {
  async function clearCredentials(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    async loadCredentials() {
      if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearCredentials();
        return null;
      }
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
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    },

    clearCredentials,
  };
}
