import type { StorageService } from '../../src/services/StorageService';
import { waitForState, type Device } from './device';

/** Wraps `storage` so that it follows the device's `storageRead` and `isDiskFull`. */
export function createStorageStandIn(
  device: Device,
  storage: StorageService,
): StorageService {
  return {
    async getItem(key) {
      await waitForState(device, state => state.storageRead !== 'stalled');
      if (device.getState().storageRead === 'failing') {
        throw new Error(`Cannot read key="${key}": storageRead=failing`);
      }
      return storage.getItem(key);
    },
    setItem: (key, value) =>
      device.getState().isDiskFull
        ? Promise.reject(new Error(`Cannot write key="${key}": disk is full`))
        : storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
