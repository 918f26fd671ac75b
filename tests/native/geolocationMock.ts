import { createMockState } from './mockState';

export const geolocationState = createMockState(() => ({
  configuration: null,
  watches: new Map(),
}));

export function emitPosition(accuracy: number, timestamp = Date.now()) {
  const coords = { latitude: 38.71, longitude: -9.13, accuracy };
  geolocationState.watches.forEach(watch =>
    watch.onPosition({ coords, timestamp }),
  );
}

export function emitError(code: 1 | 2, message: string) {
  const error = {
    code,
    message,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  };
  geolocationState.watches.forEach(watch => watch.onError(error));
}

// A watch never times out by itself, and ids are reused.
export default {
  setRNConfiguration(configuration) {
    geolocationState.configuration = configuration;
  },
  watchPosition(onPosition, onError, options) {
    const watchId = geolocationState.watches.size + 1000;
    geolocationState.watches.set(watchId, { onPosition, onError, options });
    return watchId;
  },
  clearWatch(watchId: number) {
    geolocationState.watches.delete(watchId);
  },
};
