import type { CredentialService } from '../../src/services/CredentialService';
import type { Device } from './device';

export function createCredentialStandIn(device: Device): CredentialService {
  function accessKeychain<Result>(operation: () => Result): Promise<Result> {
    return device.getState().isKeychainFailing
      ? Promise.reject(new Error('Keychain error: isKeychainFailing=true'))
      : Promise.resolve(operation());
  }

  return {
    loadCredentials: () => accessKeychain(() => device.getState().credentials),
    saveCredentials: credentials =>
      accessKeychain(() => device.setState({ credentials })),
    clearCredentials: () =>
      accessKeychain(() => device.setState({ credentials: null })),
  };
}
