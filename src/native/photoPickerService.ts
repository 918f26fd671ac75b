import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type {
  PhotoPickerService,
  PhotoSource,
  PickerFailure,
  PickerResult,
} from '../services/PhotoPickerService';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
};

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, PickerFailure> = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'failed',
};

async function takePhoto(): Promise<ImagePickerResponse> {
  // Without permission iOS shows a black viewfinder. Android's camera app needs
  // none, provided that the manifest does not declare CAMERA.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED
  ) {
    return { errorCode: 'permission' };
  }
  return launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
}

async function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<PickerResult> {
  const response = await (source === 'camera'
    ? takePhoto()
    : launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount }));
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: FAILURE_BY_ERROR_CODE[response.errorCode] };
  }
  // Android's fallback document picker ignores selectionLimit.
  const uris = (response.assets ?? [])
    .flatMap(asset => asset.uri ?? [])
    .slice(0, maxCount);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'failed' };
}

export function createPhotoPickerService(): PhotoPickerService {
  let isPickerOpen = false;

  return {
    async pickPhotos(source, maxCount) {
      // The library holds one callback, so a second call would lose the first result.
      if (isPickerOpen) {
        return { status: 'cancelled' };
      }
      isPickerOpen = true;
      try {
        return await launchPicker(source, maxCount);
      } catch {
        return { status: 'failed' };
      } finally {
        isPickerOpen = false;
      }
    },
  };
}
