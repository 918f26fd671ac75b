// @bam.tech/react-native-image-resizer with its patch.
import { Platform } from 'react-native';
import { blobState } from './blobUtilMock';
import { createMockState } from './mockState';

export const resizerState = createMockState(() => ({
  activeCount: 0,
  maxActiveCount: 0,
  outputCount: 0,
}));

async function createResizedImage(
  uri,
  maxWidth,
  maxHeight,
  format,
  quality,
  _rotation,
  _outputPath,
  keepMeta,
  options,
) {
  resizerState.maxActiveCount = Math.max(
    resizerState.maxActiveCount,
    ++resizerState.activeCount,
  );
  await Promise.resolve();
  resizerState.activeCount--;

  const source = blobState.files.get(uri.replace('file://', ''));
  if (source?.width === undefined) {
    throw new Error('Unable to load source image from path');
  }
  if (blobState.freeBytes === 0) {
    throw new Error(
      Platform.OS === 'android'
        ? 'write failed: ENOSPC (No space left on device)'
        : "Can't save the image. Check your compression format and your output path",
    );
  }

  const scale = Math.min(
    maxWidth / source.width,
    maxHeight / source.height,
    options?.onlyScaleDown ? 1 : Infinity,
  );
  const width = Math.round(source.width * scale);
  const height = Math.round(source.height * scale);
  const path = `/cache/resized-${resizerState.outputCount++}.JPEG`;
  blobState.files.set(path, {
    width,
    height,
    format,
    quality,
    hasMetadata: keepMeta,
  });
  return { path, uri: `file://${path}`, width, height };
}

export default { createResizedImage };
