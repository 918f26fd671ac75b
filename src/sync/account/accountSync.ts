import type { WorkerApi } from '../../api/workerApi';
import { isLanguage } from '../../i18n/languages';
import { coalesceCalls } from '../concurrency';
import type { DeviceContext } from '../deviceContext';
import type { Account } from './accountRecord';
import type { SessionToken } from './sessionToken';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60_000;

interface AccountSyncOptions {
  device: DeviceContext;
  api: WorkerApi;
  token: SessionToken;
  isStopped: () => boolean;
}

/** Returns a function that renews the token and sends the language, each only when due. */
export function createAccountSync({
  device,
  api,
  token,
  isStopped,
}: AccountSyncOptions): () => Promise<void> {
  const { account, clock, i18n } = device;

  function updateAccount(changes: Partial<Account>): Promise<void> {
    return account.update(current =>
      isStopped() ? current : { ...current, ...changes },
    );
  }

  async function renewToken(): Promise<void> {
    if (
      isStopped() ||
      clock.getTime() - account.getState().tokenIssuedAt < TOKEN_RENEWAL_AGE_MS
    ) {
      return;
    }
    const renewed = await api.refreshToken();
    if (!isStopped()) {
      await token.saveToken(renewed.token);
      await updateAccount({ tokenIssuedAt: clock.getTime() });
    }
  }

  async function sendLanguage(): Promise<void> {
    const { language } = i18n;
    if (
      !isStopped() &&
      isLanguage(language) &&
      language !== account.getState().worker?.locale
    ) {
      await updateAccount({ worker: await api.updateLocale(language) });
    }
  }

  return coalesceCalls(async () => {
    await sendLanguage();
    await renewToken();
  });
}
