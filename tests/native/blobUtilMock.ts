import { Platform } from 'react-native';
import { createMockState } from './mockState';

export const blobState = createMockState(() => ({
  /** Contents by path. An image is an object with its width and height. */
  files: new Map(),
  directories: new Set(['/documents', '/cache']),
  excludedFromBackup: new Set(),
  freeBytes: 10e9,
  /** Each has respond(), fail() and reportProgress(). */
  requests: [] as any[],
}));

const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));

const fs = {
  dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
  exists: async path =>
    blobState.files.has(path) || blobState.directories.has(path),
  unlink: async path => void blobState.files.delete(path),
  async mkdir(path) {
    if (blobState.directories.has(path)) {
      throw new Error('EEXIST');
    }
    blobState.directories.add(path);
  },
  async mv(source, destination) {
    const { files, directories } = blobState;
    if (
      !files.has(source) ||
      !directories.has(getParent(destination)) ||
      (Platform.OS === 'ios' && files.has(destination))
    ) {
      throw new Error('mv failed');
    }
    files.set(destination, files.get(source));
    files.delete(source);
  },
  async ls(directory) {
    if (!blobState.directories.has(directory)) {
      throw new Error('ENOENT');
    }
    return [...blobState.files.keys()]
      .filter(path => getParent(path) === directory)
      .map(path => path.slice(directory.length + 1));
  },
  df: async () =>
    Platform.OS === 'ios'
      ? { free: blobState.freeBytes }
      : { internal_free: String(blobState.freeBytes) },
};

// Every HTTP status resolves, and a download is written whatever its status.
// No request times out, as on Android, which sets no read timeout for a download.
function startRequest(options, method, url, headers, parts) {
  const request: any = { options, method, url, headers, parts };
  const task: any = new Promise((resolve, reject) => {
    request.respond = (status, body, responseHeaders = {}) => {
      if (options.path) {
        blobState.files.set(options.path, body);
      }
      resolve({
        info: () => ({ status, headers: responseHeaders }),
        text: () => body,
      });
    };
    request.fail = message => {
      if (options.path) {
        blobState.files.set(options.path, 'partial');
      }
      reject(new Error(message));
    };
  });
  task.progress = task.uploadProgress = handler => {
    request.reportProgress = handler;
    return task;
  };
  task.cancel = () => {
    request.isCancelled = true;
    request.fail('canceled');
  };
  blobState.requests.push(request);
  return task;
}

export default {
  fs,
  ios: {
    async excludeFromBackupKey(path) {
      if (Platform.OS !== 'ios') {
        throw new Error('excludeFromBackupKey is available only on iOS');
      }
      blobState.excludedFromBackup.add(path);
    },
  },
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  config: options => ({ fetch: startRequest.bind(null, options) }),
};
