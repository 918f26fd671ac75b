import axios from 'axios';
import type { Device } from '../../dev/standIns/device';
import { createDeviceStandIns } from '../../dev/standIns/deviceStandIns';
import { createFakePushService } from '../../dev/standIns/fakePushService';
import { createStorageStandIn } from '../../dev/standIns/storage';
import type { PhotoFileService } from '../../src/services/PhotoFileService';
import type { StorageService } from '../../src/services/StorageService';
import type { ScriptedServer } from './scriptedServer';

const API_URL = 'https://api.test';

function createMemoryStorage(): StorageService {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createMemoryPhotoFiles(device: Device): PhotoFileService {
  const fileNames = new Set<string>();
  return {
    async importPhoto(_sourceUri, fileName) {
      if (device.getState().isDiskFull) {
        return { status: 'storage_full' };
      }
      fileNames.add(fileName);
      return { status: 'imported', width: 2048, height: 1536 };
    },
    downloadFile: async (_url, _headers, fileName) =>
      void fileNames.add(fileName),
    findFileUri: async fileName =>
      fileNames.has(fileName) ? `file:///photos/${fileName}` : null,
    listFileNames: async () => [...fileNames],
    deleteFile: async fileName => void fileNames.delete(fileName),
  };
}

/** In-memory services. Every axios client created afterwards talks to `server`. */
export function createAppServices(device: Device, server: ScriptedServer) {
  async function sendRequest(method: string, path: string, body: unknown) {
    if (device.getState().network !== 'online') {
      throw new Error(`no connection for path=${path}`);
    }
    return server.handleRequest(method, path, body);
  }

  axios.defaults.adapter = async config => {
    const body = config.data ? JSON.parse(config.data) : config.params;
    const { status, body: data } = await sendRequest(
      config.method!,
      config.url!,
      body,
    );
    return { status, statusText: '', headers: {}, config, data };
  };

  return {
    ...createDeviceStandIns(device),
    config: { apiUrl: API_URL, version: '1.0.0' },
    map: { PropertyMap: null },
    photoFiles: createMemoryPhotoFiles(device),
    photoPicker: {
      pickPhotos: async () => ({
        status: 'picked' as const,
        uris: ['file:///camera/shot.jpg'],
      }),
    },
    push: createFakePushService(),
    storage: createStorageStandIn(device, createMemoryStorage()),
    uploads: {
      async uploadFile({ url, fields }) {
        const path = url.replace(API_URL, '');
        const { status, body } = await sendRequest('POST', path, fields);
        return { status, body: JSON.stringify(body) };
      },
    },
  };
}
