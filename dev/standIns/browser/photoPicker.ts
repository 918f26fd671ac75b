import type {
  PhotoPickerService,
  PickerResult,
} from '../../../src/services/PhotoPickerService';
import { renderRoomInBrowser } from '../../pictures/renderRoomInBrowser';
import { killApp, waitForLatency, type Device } from '../device';
import { requestPermission } from '../prompts';

async function takePhoto(device: Device): Promise<Blob> {
  const { camera, cameraScene, cameraShotCount } = device.getState();
  if (camera === 'corrupt') {
    return new Blob(['not an image'], { type: 'image/jpeg' });
  }
  device.setState({ cameraShotCount: cameraShotCount + 1 });
  // "alternating" gives a messy and then a tidy picture of the same room.
  return cameraScene === 'alternating'
    ? renderRoomInBrowser({
        variant: Math.floor(cameraShotCount / 2),
        isTidy: cameraShotCount % 2 === 1,
      })
    : renderRoomInBrowser({
        variant: cameraShotCount,
        isTidy: cameraScene === 'tidy',
      });
}

async function openCamera(device: Device): Promise<PickerResult> {
  const { camera } = device.getState();
  if (camera === 'unavailable') {
    return { status: 'camera_unavailable' };
  }
  if ((await requestPermission(device, 'camera')) !== 'granted') {
    return { status: 'permission_denied' };
  }
  await waitForLatency(device);
  if (camera === 'kills_app') {
    killApp(device);
    // A killed process never receives the result.
    return new Promise(() => {});
  }
  if (camera === 'cancelled' || camera === 'failed') {
    return { status: camera };
  }
  const photo = await takePhoto(device);
  return { status: 'picked', uris: [URL.createObjectURL(photo)] };
}

function openGallery(maxCount: number): Promise<PickerResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = maxCount > 1;
  return new Promise(resolve => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = [...(input.files ?? [])].slice(0, maxCount);
      resolve({
        status: 'picked',
        uris: files.map(file => URL.createObjectURL(file)),
      });
    };
    input.click();
  });
}

export function createPhotoPickerStandIn(device: Device): PhotoPickerService {
  return {
    pickPhotos: (source, maxCount) =>
      source === 'camera' ? openCamera(device) : openGallery(maxCount),
  };
}
