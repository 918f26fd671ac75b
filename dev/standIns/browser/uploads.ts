import type { UploadService } from '../../../src/services/UploadService';
import { waitForState, type Device } from '../device';
import { readPhotoFile } from './photoFiles';

const STALLED_FRACTION = 0.64;

export function createUploadStandIn(device: Device): UploadService {
  return {
    async uploadFile({ url, headers, fields, fileName, onProgress, signal }) {
      const file = await readPhotoFile(fileName);
      if (!file) {
        throw new Error(`fileName="${fileName}" does not exist`);
      }
      if (device.getState().isUploadStalled) {
        onProgress(STALLED_FRACTION);
        await waitForState(device, state => !state.isUploadStalled);
      }
      signal.throwIfAborted();

      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        form.append(name, value);
      }
      form.append('file', file, fileName);

      // fetch reports no upload progress.
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({ loaded, total }) =>
        onProgress(loaded / total);
      signal.addEventListener('abort', () => request.abort());

      return new Promise((resolve, reject) => {
        request.onload = () =>
          resolve({ status: request.status, body: request.responseText });
        request.onerror = request.onabort = ({ type }) =>
          reject(
            new Error(`Upload of fileName="${fileName}" ended in ${type}`),
          );
        request.send(form);
      });
    },
  };
}
