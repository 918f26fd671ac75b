import BlobUtil from 'react-native-blob-util';
import type {
  UploadRequest,
  UploadResponse,
  UploadService,
} from '../services/UploadService';
import { getPhotoPath } from './photoDirectory';

async function uploadFile({
  url,
  headers,
  fields,
  fileName,
  onProgress,
  signal,
}: UploadRequest): Promise<UploadResponse> {
  const path = getPhotoPath(fileName);
  // Android would send a missing file as an empty part.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new Error(`Upload failed: fileName="${fileName}" does not exist`);
  }
  if (signal.aborted) {
    throw new Error(`Upload of fileName="${fileName}" was aborted`);
  }

  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      filename: fileName,
      type: 'image/jpeg',
      data: BlobUtil.wrap(path),
    },
  ];
  // A redirect would turn the POST into a GET, or send the token elsewhere.
  const task = BlobUtil.config({ followRedirect: false })
    .fetch('POST', url, headers, parts)
    .uploadProgress((sentBytes, totalBytes) => {
      if (totalBytes > 0) {
        onProgress(Math.min(sentBytes / totalBytes, 1));
      }
    });

  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    return {
      status: response.info().status,
      body: String(await response.text()),
    };
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export function createUploadService(): UploadService {
  return { uploadFile };
}
