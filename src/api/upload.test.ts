import { uploadWithStallTimeout } from './upload';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUpload() {
  let transfer;
  const uploadFile = request =>
    new Promise((resolve, reject) => {
      transfer = { ...request, resolve };
      request.signal.addEventListener('abort', () =>
        reject(new Error('aborted')),
      );
    });
  const result = uploadWithStallTimeout(
    { uploadFile },
    { onProgress: () => {}, signal: new AbortController().signal },
  );
  return { transfer, result };
}

it('completes an upload that crawls for 100 s', async () => {
  const { transfer, result } = startUpload();

  for (let step = 1; step <= 10; step += 1) {
    jest.advanceTimersByTime(10_000);
    transfer.onProgress(step / 10);
  }
  transfer.resolve({ status: 201, body: '{}' });

  await expect(result).resolves.toMatchObject({ status: 201 });
});

it('aborts an upload after 15 s without progress', async () => {
  const { transfer, result } = startUpload();
  transfer.onProgress(0.5);

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toThrow('aborted');
});

it('aborts an upload 60 s after the last byte when no response arrives', async () => {
  const { transfer, result } = startUpload();
  transfer.onProgress(1);

  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('aborted');
});
