export interface Credentials {
  workerId: string;
  token: string;
}

/** The keychain entry that holds the session token. */
export interface CredentialService {
  /** Resolves null when there is no entry, and rejects on a keychain error. */
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
