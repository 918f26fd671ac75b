import type { SessionCore, SessionEndReason } from '../sessionCore';

export interface Site {
  stop(reason: SessionEndReason): Promise<void>;
}

export function createSite(_core: SessionCore): Promise<Site> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
