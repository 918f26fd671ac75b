import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_LONG_EDGE_PX,
  type ImportResult,
  type PhotoFileService,
} from '../../../src/services/PhotoFileService';
import type { Device } from '../device';
import { PHOTO_CACHE_NAME } from './storageNames';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

export async function readPhotoFile(fileName: string): Promise<Blob | null> {
  const cache = await caches.open(PHOTO_CACHE_NAME);
  const response = await cache.match(getCacheKey(fileName));
  return response ? response.blob() : null;
}

async function resizeImage(sourceUri: string): Promise<OffscreenCanvas> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const scale = Math.min(
    1,
    PHOTO_LONG_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
}

/** Keeps the files in Cache Storage, so that they survive a reload. */
export function createPhotoFileStandIn(device: Device): PhotoFileService {
  const objectUrls = new Map<string, string>();

  async function writeFile(fileName: string, content: Blob): Promise<void> {
    if (device.getState().isDiskFull) {
      throw new Error(`Cannot write fileName="${fileName}": disk is full`);
    }
    const cache = await caches.open(PHOTO_CACHE_NAME);
    await cache.put(getCacheKey(fileName), new Response(content));
    objectUrls.delete(fileName);
  }

  return {
    async importPhoto(sourceUri, fileName): Promise<ImportResult> {
      const canvas = await resizeImage(sourceUri).catch(() => null);
      URL.revokeObjectURL(sourceUri);
      if (!canvas) {
        return { status: 'unreadable_image' };
      }
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: PHOTO_JPEG_QUALITY_PERCENT / 100,
      });
      return writeFile(fileName, jpeg).then(
        () => ({
          status: 'imported',
          width: canvas.width,
          height: canvas.height,
        }),
        () => ({ status: 'storage_full' }),
      );
    },
    async downloadFile(url, headers, fileName) {
      const response = await fetch(url, { headers, cache: 'no-store' });
      const contentType = response.headers.get('Content-Type');
      if (response.status !== 200 || contentType !== 'image/jpeg') {
        throw new Error(
          `Download failed: status=${response.status}, contentType="${contentType}"`,
        );
      }
      await writeFile(fileName, await response.blob());
    },
    async findFileUri(fileName) {
      const file = await readPhotoFile(fileName);
      if (!file) {
        return null;
      }
      const uri = objectUrls.get(fileName) ?? URL.createObjectURL(file);
      objectUrls.set(fileName, uri);
      return uri;
    },
    async listFileNames() {
      const requests = await (await caches.open(PHOTO_CACHE_NAME)).keys();
      return requests.map(({ url }) =>
        decodeURIComponent(new URL(url).pathname.slice(1)),
      );
    },
    async deleteFile(fileName) {
      await (await caches.open(PHOTO_CACHE_NAME)).delete(getCacheKey(fileName));
      objectUrls.delete(fileName);
    },
  };
}
