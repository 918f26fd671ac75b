import { createStore } from 'zustand/vanilla';
import { createHttpClient } from '../api/httpClient';
import { createSignInApi } from '../api/signInApi';
import type { Services } from '../services/Services';
import type { Account } from './account/accountRecord';
import { createSessionToken } from './account/sessionToken';
import { createMutex } from './concurrency';
import { createDeviceContext, type DeviceContext } from './deviceContext';
import { createErrorHandler } from './errorReporting';
import type { SessionEndReason, SessionOptions } from './sessionCore';
import type { ReadonlyStore } from './storage/recordStorage';
import { loadWorkerSession, type WorkerSession } from './workerSession';

export type RuntimeState =
  | { status: 'loading' | 'load_failed' | 'signed_out'; session: null }
  | { status: 'signed_in'; session: WorkerSession };

/** The app without its screens. Background tasks and the UI share one instance. */
export interface Runtime extends DeviceContext {
  state: ReadonlyStore<RuntimeState>;
  /** Loads the stored state, unless it is loaded. Call it again after "load_failed". Never rejects. */
  start(): Promise<void>;
  /** Starts, fetches the list and sends queued work. Never rejects. */
  synchronize(): Promise<void>;
  /** Sends a code and moves `account` to the code step. */
  requestCode(email: string): Promise<void>;
  leaveCodeStep(): Promise<void>;
  /** Signs in with a code that was sent to the account's address. */
  verifyCode(code: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const device = createDeviceContext(services);
  const { account, clock, preferences } = device;
  const { credentials, crashReports } = services;
  const state = createStore<RuntimeState>(() => ({
    status: 'loading',
    session: null,
  }));
  const runExclusively = createMutex();
  const signInApi = createSignInApi(
    createHttpClient({
      apiUrl: services.config.apiUrl,
      uploads: services.uploads,
      onClockSample: clock.recordSample,
    }),
  );

  function updateAccount(changes: Partial<Account>): Promise<void> {
    return account.update(current => ({ ...current, ...changes }));
  }

  async function openSession(
    options: Pick<SessionOptions, 'worker' | 'token' | 'isNewSignIn'>,
  ): Promise<void> {
    const session: WorkerSession = await loadWorkerSession({
      ...options,
      device,
      onUnauthorized: () => void endSession(session, 'expired'),
    });
    state.setState({ status: 'signed_in', session });
    session.start();
  }

  function endSession(
    session: WorkerSession | null,
    reason: SessionEndReason,
  ): Promise<void> {
    return runExclusively(async () => {
      // A late 401 of an earlier session must not end the current one.
      if (!session || session !== state.getState().session) {
        return;
      }
      const isSessionExpired = reason === 'expired';
      const handleError = createErrorHandler(crashReports, 'end_session');
      const stopping = session.stop(reason);
      await credentials.clearCredentials().catch(handleError);
      await updateAccount({
        worker: null,
        email: isSessionExpired ? session.worker.email : '',
        isSessionExpired,
      })
        // A full disk refuses the write, and the next launch must not reopen the session.
        .catch(() => account.clear())
        .catch(handleError);
      state.setState({ status: 'signed_out', session: null });
      await stopping;
    });
  }

  async function loadState(): Promise<void> {
    await Promise.all([account.load(), preferences.load(), clock.load()]);
    const { worker } = account.getState();
    if (worker) {
      const token = createSessionToken(credentials, worker.id);
      return openSession({ worker, token, isNewSignIn: false });
    }
    state.setState({ status: 'signed_out', session: null });
    // On iOS the keychain outlives a reinstall.
    await credentials
      .clearCredentials()
      .catch(createErrorHandler(crashReports, 'clear_credentials'));
  }

  function start(): Promise<void> {
    return runExclusively(async () => {
      const { status } = state.getState();
      if (status === 'loading' || status === 'load_failed') {
        await loadState().catch((error: unknown) => {
          crashReports.reportError(error, 'load_state');
          state.setState({ status: 'load_failed', session: null });
        });
      }
    });
  }

  return {
    ...device,
    state,
    start,

    async synchronize() {
      await start();
      await state.getState().session?.synchronize();
    },

    async requestCode(typedEmail) {
      const email = typedEmail.trim().toLowerCase();
      await signInApi.requestCode(email);
      await updateAccount({ email, codeSentAt: Date.now() });
    },

    leaveCodeStep: () => updateAccount({ codeSentAt: null }),

    verifyCode: code =>
      runExclusively(async () => {
        if (state.getState().session) {
          return;
        }
        const { token, worker } = await signInApi.verifyCode(
          account.getState().email,
          code.replace(/\s/g, ''),
        );
        const sessionToken = createSessionToken(credentials, worker.id);
        const tokenIssuedAt = await sessionToken.saveToken(token).then(
          () => clock.getTime(),
          (error: unknown) => {
            crashReports.reportError(error, 'save_token');
            // Makes a renewal due, which writes to the keychain again.
            return 0;
          },
        );
        await updateAccount({
          worker,
          tokenIssuedAt,
          codeSentAt: null,
          isSessionExpired: false,
        });
        await openSession({ worker, token: sessionToken, isNewSignIn: true });
      }),

    signOut: () => endSession(state.getState().session, 'sign_out'),
  };
}
