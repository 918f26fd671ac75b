import { useState } from 'react';
import type { PhotoSource } from '../services/PhotoPickerService';
import type { CaptureResult } from '../sync/photos/photoCapture';

export interface CaptureFailure {
  source: PhotoSource;
  reason: NonNullable<CaptureResult['failure']>;
}

export interface PhotoCaptureState {
  /** Set from the tap until the last picked photo is stored. */
  activeSource: PhotoSource | null;
  /** The failure of the latest capture. */
  failure: CaptureFailure | null;
  startCapture: (source: PhotoSource) => void;
  clearFailure: () => void;
}

export function usePhotoCapture(
  addPhotos: (source: PhotoSource) => Promise<CaptureResult>,
): PhotoCaptureState {
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  async function runCapture(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    setFailure(null);
    const { failure: reason } = await addPhotos(source);
    setFailure(reason && { source, reason });
    setActiveSource(null);
  }

  return {
    activeSource,
    failure,
    startCapture(source) {
      if (activeSource === null) {
        void runCapture(source);
      }
    },
    clearFailure: () => setFailure(null),
  };
}
