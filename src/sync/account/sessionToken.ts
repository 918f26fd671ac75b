import type { CredentialService } from '../../services/CredentialService';

export interface SessionToken {
  /** Rejects on a keychain error. The next call reads the keychain again. */
  getToken: () => Promise<string>;
  /** Uses `token` from now on, even when the keychain refuses to store it. */
  saveToken(token: string): Promise<void>;
}

export function createSessionToken(
  credentials: CredentialService,
  workerId: string,
): SessionToken {
  let token: string | undefined;

  return {
    async getToken() {
      if (token === undefined) {
        const stored = await credentials.loadCredentials();
        // Without this worker's token the server answers 401, which asks for a new sign-in.
        token ??= stored?.workerId === workerId ? stored.token : '';
      }
      return token;
    },

    saveToken(newToken) {
      token = newToken;
      return credentials.saveCredentials({ workerId, token });
    },
  };
}
