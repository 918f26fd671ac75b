import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import type { ImportFailure } from '../../services/PhotoFileService';
import type {
  PhotoSource,
  PickerFailure,
} from '../../services/PhotoPickerService';
import type { Services } from '../../services/Services';
import { createErrorHandler } from '../errorReporting';
import type { ServerClock } from '../serverClock';
import type { RecordFormat, StoredRecord } from '../storage/recordStorage';
import { getPhotoFileName } from './photoFileNames';

const zCaptureTarget = z.object({
  taskId: z.string(),
  kind: z.enum(['before', 'after', 'report']),
});

export type CaptureTarget = z.infer<typeof zCaptureTarget>;

/** Set while the camera or gallery is open, when Android may kill the app and discard the result. */
export const CAPTURE_FORMAT: RecordFormat<{ target: CaptureTarget | null }> = {
  name: 'capture',
  version: 1,
  schema: z.object({ target: zCaptureTarget.nullable() }),
  initialValue: { target: null },
};

export interface CapturedPhoto {
  id: string;
  takenAt: string;
  width: number;
  height: number;
}

export interface CaptureResult {
  addedCount: number;
  /** Null when every picked photo was added, or the worker cancelled. */
  failure: PickerFailure | ImportFailure | 'limit_reached' | null;
}

export interface CaptureRequest {
  target: CaptureTarget;
  source: PhotoSource;
  getRemainingCount(): number;
  /** Records a photo whose file is in place. */
  savePhoto(photo: CapturedPhoto): Promise<void>;
}

export interface PhotoCapture {
  /** Never rejects. A call made while another is running adds nothing. */
  capturePhotos(request: CaptureRequest): Promise<CaptureResult>;
  /** Whether a file may exist that nothing refers to yet. */
  isCapturing(): boolean;
  /** Resolves, once, the capture that was open when the app last died. */
  takeInterruptedCapture(): Promise<CaptureTarget | null>;
}

interface PhotoCaptureOptions {
  services: Pick<Services, 'photoPicker' | 'photoFiles' | 'crashReports'>;
  record: StoredRecord<{ target: CaptureTarget | null }>;
  clock: ServerClock;
  workerId: string;
}

export function createPhotoCapture({
  services,
  record,
  clock,
  workerId,
}: PhotoCaptureOptions): PhotoCapture {
  const { photoPicker, photoFiles, crashReports } = services;
  let isCapturing = false;

  function saveTarget(target: CaptureTarget | null): Promise<void> {
    return record
      .update(() => ({ target }))
      .catch(createErrorHandler(crashReports, 'save_capture_target'));
  }

  async function addPhoto(
    uri: string,
    request: CaptureRequest,
  ): Promise<CaptureResult['failure']> {
    if (request.getRemainingCount() <= 0) {
      return 'limit_reached';
    }
    const id = createUuid();
    const takenAt = clock.getIsoTime();
    const result = await photoFiles.importPhoto(
      uri,
      getPhotoFileName(workerId, id),
    );
    if (result.status !== 'imported') {
      return result.status;
    }
    try {
      await request.savePhoto({
        id,
        takenAt,
        width: result.width,
        height: result.height,
      });
      return null;
    } catch (error) {
      crashReports.reportError(error, 'save_photo');
      return 'storage_full';
    }
  }

  async function pickAndAddPhotos(
    request: CaptureRequest,
  ): Promise<CaptureResult> {
    const picked = await photoPicker.pickPhotos(
      request.source,
      request.getRemainingCount(),
    );
    if (picked.status !== 'picked') {
      return {
        addedCount: 0,
        failure: picked.status === 'cancelled' ? null : picked.status,
      };
    }
    const result: CaptureResult = { addedCount: 0, failure: null };
    // One at a time, because each photo is decoded at full size.
    for (const uri of picked.uris) {
      const failure = await addPhoto(uri, request);
      result.addedCount += failure ? 0 : 1;
      result.failure ??= failure;
    }
    return result;
  }

  return {
    async capturePhotos(request) {
      if (isCapturing) {
        return { addedCount: 0, failure: null };
      }
      if (request.getRemainingCount() <= 0) {
        return { addedCount: 0, failure: 'limit_reached' };
      }
      isCapturing = true;
      try {
        await saveTarget(request.target);
        return await pickAndAddPhotos(request);
      } finally {
        await saveTarget(null);
        isCapturing = false;
      }
    },

    isCapturing: () => isCapturing,

    async takeInterruptedCapture() {
      const { target } = record.getState();
      if (isCapturing || !target) {
        return null;
      }
      await saveTarget(null);
      return target;
    },
  };
}
