import { createMockState } from './mockState';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const keychainState = createMockState(() => ({
  entries: new Map(),
  isLocked: false,
  isBroken: false,
}));

export async function setGenericPassword(username, password, options) {
  keychainState.entries.set(options.service, {
    username,
    password,
    accessible: options.accessible,
  });
  return { service: options.service };
}

export async function getGenericPassword({ service }) {
  const entry = keychainState.entries.get(service);
  const isReadableWhileLocked = entry?.accessible?.includes('AfterFirstUnlock');
  if (
    keychainState.isBroken ||
    (keychainState.isLocked && !isReadableWhileLocked)
  ) {
    throw new Error('User interaction is not allowed.');
  }
  return entry ?? false;
}

export async function resetGenericPassword({ service }) {
  keychainState.entries.delete(service);
  return true;
}
