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
  request: Omit<UploadRequest, 'signal'>,
): Promise<UploadResponse> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress(fraction: number): void {
    if (isSettled) {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(
      () => controller.abort(),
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
