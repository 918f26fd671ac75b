import {
  describeEachPlatform,
  describePlatform,
} from '../../tests/native/platforms';
import { blobState } from '../../tests/native/blobUtilMock';
import { resizerState } from '../../tests/native/imageResizerMock';
import {
  createPhotoFileService,
  DOWNLOAD_STALL_TIMEOUT_MS,
} from './photoFileService';

const photoFiles = createPhotoFileService();

function importPhoto(
  fileName,
  source = { width: 3000, height: 4000 },
  directory = '/cache',
) {
  const path = `${directory}/source-${fileName}`;
  blobState.files.set(path, source);
  return photoFiles.importPhoto(`file://${path}`, fileName);
}

function startDownload() {
  const result = photoFiles.downloadFile(
    'https://api.example.com/photos/1',
    { Authorization: 'Bearer token' },
    'a.jpg',
  );
  return { result, request: blobState.requests.at(-1) };
}

afterEach(() => jest.useRealTimers());

describeEachPlatform(platform => {
  it('stores a resized JPEG without metadata and leaves no temporary file', async () => {
    expect(await importPhoto('a.jpg')).toEqual({
      status: 'imported',
      width: 1536,
      height: 2048,
    });
    expect(Object.fromEntries(blobState.files)).toEqual({
      '/documents/photos/a.jpg': {
        width: 1536,
        height: 2048,
        format: 'JPEG',
        quality: 80,
        hasMetadata: false,
      },
    });
  });

  it('does not enlarge a small photo', async () => {
    expect(
      await importPhoto('a.jpg', { width: 640, height: 480 }),
    ).toMatchObject({ width: 640, height: 480 });
  });

  it('resizes concurrent imports one at a time', async () => {
    await Promise.all([importPhoto('a.jpg'), importPhoto('b.jpg')]);
    expect(await photoFiles.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
    expect(resizerState.maxActiveCount).toBe(1);
  });

  it('reports a full disk', async () => {
    blobState.freeBytes = 0;
    expect(await importPhoto('a.jpg')).toEqual({ status: 'storage_full' });
  });

  it('reports a file that is not an image', async () => {
    expect(await importPhoto('a.jpg', 'text')).toEqual({
      status: 'unreadable_image',
    });
  });

  it('lists no files before the directory exists', async () => {
    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  it('finds a file until it is deleted', async () => {
    await importPhoto('a.jpg');
    expect(await photoFiles.findFileUri('a.jpg')).toBe(
      'file:///documents/photos/a.jpg',
    );
    await photoFiles.deleteFile('a.jpg');
    expect(await photoFiles.findFileUri('a.jpg')).toBeNull();
  });

  it('rejects a file name that leaves the directory', async () => {
    await expect(photoFiles.deleteFile('../queue')).rejects.toThrow(
      'not a plain file name',
    );
  });

  it('replaces a file with a download', async () => {
    await importPhoto('a.jpg');
    const { result, request } = startDownload();
    const headerName = platform === 'ios' ? 'Content-Type' : 'content-type';
    request.respond(200, 'jpeg', { [headerName]: 'image/jpeg' });
    await result;
    expect(request.headers).toEqual({ Authorization: 'Bearer token' });
    expect([...blobState.files]).toEqual([['/documents/photos/a.jpg', 'jpeg']]);
  });

  it.each([
    [
      'a 404',
      request =>
        request.respond(404, '{}', { 'content-type': 'application/json' }),
    ],
    [
      'a captive portal',
      request =>
        request.respond(200, '<html>', { 'content-type': 'text/html' }),
    ],
    ['an interruption', request => request.fail('Download interrupted.')],
  ])('leaves no file after %s', async (_name, settleRequest) => {
    const { result, request } = startDownload();
    settleRequest(request);
    await expect(result).rejects.toThrow();
    expect(blobState.files.size).toBe(0);
  });

  it('cancels a download that stalls', async () => {
    jest.useFakeTimers();
    const { result, request } = startDownload();
    jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS);
    expect(request.isCancelled).toBe(true);
    await expect(result).rejects.toThrow();
  });

  it('completes a slow download that makes progress', async () => {
    jest.useFakeTimers();
    const { result, request } = startDownload();
    jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS - 1);
    request.reportProgress(50, 100);
    jest.advanceTimersByTime(DOWNLOAD_STALL_TIMEOUT_MS - 1);
    request.respond(200, 'jpeg', { 'content-type': 'image/jpeg' });
    await result;
    expect(await photoFiles.listFileNames()).toEqual(['a.jpg']);
  });
});

describePlatform('android', () => {
  it("keeps a source that is the gallery's original", async () => {
    await importPhoto('a.jpg', undefined, '/storage/DCIM');
    expect(blobState.files.has('/storage/DCIM/source-a.jpg')).toBe(true);
  });
});

describePlatform('ios', () => {
  it('excludes the directory from backup', async () => {
    await importPhoto('a.jpg');
    expect([...blobState.excludedFromBackup]).toEqual(['/documents/photos']);
  });
});
