export type PhotoSource = 'camera' | 'gallery';

export type PickerFailure =
  'permission_denied' | 'camera_unavailable' | 'failed';

export type PickerResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | PickerFailure };

export interface PhotoPickerService {
  /**
   * Returns temporary files for PhotoFileService.importPhoto. `maxCount` is at
   * least 1; the camera returns one photo. Never rejects.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickerResult>;
}
