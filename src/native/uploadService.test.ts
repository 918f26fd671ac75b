import { describeEachPlatform } from '../../tests/native/platforms';
import { blobState } from '../../tests/native/blobUtilMock';
import { flushPromises } from '../../tests/native/flushPromises';
import { createUploadService } from './uploadService';

function uploadFile(overrides = {}) {
  return createUploadService().uploadFile({
    url: 'https://api.example.com/tasks/1/photos',
    headers: { Authorization: 'Bearer token' },
    fields: { kind: 'before' },
    fileName: 'a.jpg',
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

async function startUpload(overrides = {}) {
  const result = uploadFile(overrides);
  await flushPromises();
  return { result, request: blobState.requests[0] };
}

describeEachPlatform(() => {
  beforeEach(() => {
    blobState.files.set('/documents/photos/a.jpg', 'jpeg');
  });

  it('posts the fields and the file', async () => {
    const { request } = await startUpload();
    expect(request).toMatchObject({
      method: 'POST',
      headers: { Authorization: 'Bearer token' },
      options: { followRedirect: false },
      parts: [
        { name: 'kind', data: 'before' },
        {
          name: 'file',
          filename: 'a.jpg',
          type: 'image/jpeg',
          data: 'ReactNativeBlobUtil-file:///documents/photos/a.jpg',
        },
      ],
    });
  });

  it.each([201, 401, 503])(
    'resolves a response with status %d',
    async status => {
      const { result, request } = await startUpload();
      request.respond(status, '{}');
      expect(await result).toEqual({ status, body: '{}' });
    },
  );

  it('reports progress as a fraction when the total is known', async () => {
    const onProgress = jest.fn();
    const { request } = await startUpload({ onProgress });
    request.reportProgress(10, -1);
    request.reportProgress(25, 100);
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('cancels the native request when the signal aborts', async () => {
    const controller = new AbortController();
    const { result, request } = await startUpload({
      signal: controller.signal,
    });
    controller.abort();
    await expect(result).rejects.toThrow();
    expect(request.isCancelled).toBe(true);
  });

  it('sends nothing when the signal has already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(uploadFile({ signal: controller.signal })).rejects.toThrow(
      'aborted',
    );
    expect(blobState.requests).toEqual([]);
  });

  it('sends nothing when the file is missing', async () => {
    await expect(uploadFile({ fileName: 'b.jpg' })).rejects.toThrow(
      'does not exist',
    );
    expect(blobState.requests).toEqual([]);
  });
});
