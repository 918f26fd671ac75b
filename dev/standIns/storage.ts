import type { StorageService } from '../../src/services/StorageService';
import type { Device } from './device';

/** Wraps `storage` so that writes fail while the device's disk is full. */
export function createStorageStandIn(
  device: Device,
  storage: StorageService,
): StorageService {
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) =>
      device.getState().isDiskFull
        ? Promise.reject(new Error(`Cannot write key="${key}": disk is full`))
        : storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
