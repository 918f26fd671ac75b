import { describeEachPlatform } from '../../tests/native/platforms';
import { keychainState } from '../../tests/native/keychainMock';
import { createCredentialService } from './credentialService';

const CREDENTIALS = { workerId: 'worker-1', token: 'token-1' };
const service = createCredentialService();

describeEachPlatform(() => {
  beforeEach(async () => {
    await service.saveCredentials(CREDENTIALS);
  });

  it('loads saved credentials while the phone is locked', async () => {
    keychainState.isLocked = true;
    expect(await service.loadCredentials()).toEqual(CREDENTIALS);
  });

  it('resolves null after the credentials are cleared', async () => {
    await service.clearCredentials();
    expect(await service.loadCredentials()).toBeNull();
  });

  it('rejects on a keychain error and keeps the entry', async () => {
    keychainState.isBroken = true;
    await expect(service.loadCredentials()).rejects.toThrow();
    expect(keychainState.entries.size).toBe(1);
  });
});
