import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../package.json';
import type { Services } from '../../../src/services/Services';
import { createSocketPushService } from '../../../src/sync/push/socketPushService';
import type { Device } from '../device';
import { createDeviceStandIns } from '../deviceStandIns';
import { createStorageStandIn } from '../storage';
import { createMapStandIn } from './map';
import { createPhotoFileStandIn } from './photoFiles';
import { createPhotoPickerStandIn } from './photoPicker';
import { APP_DATABASE_NAME } from './storageNames';
import { createUploadStandIn } from './uploads';

export function createBrowserServices(device: Device): Services {
  const config = { apiUrl: `${location.origin}/api`, version };
  const standIns = createDeviceStandIns(device);
  return {
    ...standIns,
    config,
    map: createMapStandIn(device),
    photoFiles: createPhotoFileStandIn(device),
    photoPicker: createPhotoPickerStandIn(device),
    push: createSocketPushService({ config, ...standIns }),
    storage: createStorageStandIn(
      device,
      createAsyncStorage(APP_DATABASE_NAME),
    ),
    uploads: createUploadStandIn(device),
  };
}
