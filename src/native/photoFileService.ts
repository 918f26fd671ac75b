import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_LONG_EDGE_PX,
  type ImportFailure,
  type ImportResult,
  type PhotoFileService,
} from '../services/PhotoFileService';
import {
  createPhotoDirectory,
  getPhotoDirectory,
  getPhotoPath,
} from './photoDirectory';

export const DOWNLOAD_STALL_TIMEOUT_MS = 15_000;
const MIN_FREE_BYTES = 20 * 1024 * 1024;

async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

// The OS clears temporary directories, so a failure here loses nothing.
function deleteTemporaryFile(path: string): Promise<void> {
  return deletePath(path).catch(() => undefined);
}

async function deleteSource(sourceUri: string): Promise<void> {
  const path = sourceUri.replace(/^file:\/\//, '');
  // The picker copies every image on iOS. On Android it passes a gallery's
  // file:// URI through, and that file is the worker's original.
  if (Platform.OS === 'ios' || path.startsWith(BlobUtil.fs.dirs.CacheDir)) {
    await deleteTemporaryFile(path);
  }
}

// A rename is atomic, so the directory never holds a partial file.
async function movePhoto(sourcePath: string, fileName: string): Promise<void> {
  const path = getPhotoPath(fileName);
  await createPhotoDirectory();
  // iOS refuses to move onto an existing file.
  await deletePath(path);
  await BlobUtil.fs.mv(sourcePath, path);
}

// Only Android names the cause; on iOS a full disk shows as low free space.
async function getImportFailure(error: unknown): Promise<ImportFailure> {
  const space = await BlobUtil.fs.df().catch(() => null);
  const freeBytes = Number(space?.free ?? space?.internal_free ?? Infinity);
  return freeBytes < MIN_FREE_BYTES || String(error).includes('ENOSPC')
    ? 'storage_full'
    : 'unreadable_image';
}

async function importPhoto(
  sourceUri: string,
  fileName: string,
): Promise<ImportResult> {
  const rotation = 0;
  const outputPath = null;
  const keepMetadata = false;
  try {
    const { path, width, height } = await ImageResizer.createResizedImage(
      sourceUri,
      PHOTO_LONG_EDGE_PX,
      PHOTO_LONG_EDGE_PX,
      'JPEG',
      PHOTO_JPEG_QUALITY_PERCENT,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    await movePhoto(path, fileName);
    return { status: 'imported', width, height };
  } catch (error) {
    return { status: await getImportFailure(error) };
  } finally {
    await deleteSource(sourceUri);
  }
}

function getContentType(headers: Record<string, string>): string | undefined {
  const entry = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return entry?.[1];
}

// The library's `timeout` option does not apply to a download's reads on Android.
function fetchWithStallTimeout(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<FetchBlobResponse> {
  const task = BlobUtil.config({ path, followRedirect: false }).fetch(
    'GET',
    url,
    headers,
  );
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => void task.cancel(), DOWNLOAD_STALL_TIMEOUT_MS);
  }

  restartTimeout();
  return task.progress(restartTimeout).finally(() => clearTimeout(timer));
}

async function downloadFile(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<void> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${createUuid()}.download`;
  try {
    // The library writes the body of every response, whatever its status.
    const response = await fetchWithStallTimeout(url, headers, path);
    const info = response.info();
    const contentType = getContentType(info.headers as Record<string, string>);
    if (info.status !== 200 || contentType !== 'image/jpeg') {
      throw new Error(
        `Photo download failed: status=${info.status}, contentType=${contentType}`,
      );
    }
    await movePhoto(path, fileName);
  } finally {
    await deleteTemporaryFile(path);
  }
}

export function createPhotoFileService(): PhotoFileService {
  let previousImport: Promise<unknown> = Promise.resolve();

  return {
    // Imports run one at a time, because each decodes a full-size bitmap.
    importPhoto(sourceUri, fileName) {
      const result = previousImport.then(() =>
        importPhoto(sourceUri, fileName),
      );
      previousImport = result;
      return result;
    },

    downloadFile,

    async findFileUri(fileName) {
      const path = getPhotoPath(fileName);
      return (await BlobUtil.fs.exists(path)) ? `file://${path}` : null;
    },

    async listFileNames() {
      const directory = getPhotoDirectory();
      const hasDirectory = await BlobUtil.fs.exists(directory);
      return hasDirectory ? BlobUtil.fs.ls(directory) : [];
    },

    async deleteFile(fileName) {
      await deletePath(getPhotoPath(fileName));
    },
  };
}
