// Bounded, so that a flapping network cannot keep a slow upload from finishing.
const MAX_RESEND_COUNT = 3;

/**
 * A request that was sent over a lost network would hang until its timeout.
 * Only idempotent requests may be resent.
 */
export interface RequestResender {
  /** Calls `send` again when `resendRequests` aborted its signal. */
  runRequest<Response>(
    send: (signal: AbortSignal) => Promise<Response>,
  ): Promise<Response>;
  resendRequests: () => void;
}

export function createRequestResender(): RequestResender {
  const controllers = new Set<AbortController>();

  return {
    async runRequest(send) {
      for (let resendCount = 0; ; resendCount += 1) {
        const controller = new AbortController();
        if (resendCount < MAX_RESEND_COUNT) {
          controllers.add(controller);
        }
        try {
          return await send(controller.signal);
        } catch (error) {
          if (!controller.signal.aborted) {
            throw error;
          }
        } finally {
          controllers.delete(controller);
        }
      }
    },

    resendRequests: () => controllers.forEach(controller => controller.abort()),
  };
}
