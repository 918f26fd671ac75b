import type {
  UploadRequest,
  UploadResponse,
  UploadService,
} from '../services/UploadService';

const STALL_TIMEOUT_MS = 15_000;
// Progress counts bytes handed to the OS. On a slow link its send buffer keeps
// draining after progress reaches 1, with no further event.
const RESPONSE_TIMEOUT_MS = 60_000;

/** Uploads with a timeout that measures time without progress. */
export async function uploadWithStallTimeout(
  uploads: UploadService,
  request: UploadRequest,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  request.signal.addEventListener('abort', abortUpload);
  let timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress(fraction: number): void {
    if (isSettled) {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(
      abortUpload,
      fraction < 1 ? STALL_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
    );
    request.onProgress(fraction);
  }

  try {
    return await uploads.uploadFile({
      ...request,
      onProgress: handleProgress,
      signal: controller.signal,
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
