import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { flushSync } from 'react-dom';
import {
  APP_DATABASE_NAME,
  PHOTO_CACHE_NAME,
} from '../standIns/browser/storageNames';
import { killApp, type Device } from '../standIns/device';

/** Returns the phone to a fresh install of the app. */
export async function erasePhone(device: Device): Promise<void> {
  // The app's frame goes first, so that it cannot write again.
  flushSync(() => killApp(device));
  await createAsyncStorage(APP_DATABASE_NAME).clear();
  await caches.delete(PHOTO_CACHE_NAME);
  device.setState(device.getInitialState());
}
