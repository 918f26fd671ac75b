import { createMockState } from './mockState';

export const pickerState = createMockState(() => ({
  launches: [] as object[],
  /** The library's promise never rejects; failures are part of the response. */
  response: { assets: [{ uri: 'file:///cache/picked.jpg' }] } as object,
}));

export async function launchCamera(options) {
  pickerState.launches.push({ source: 'camera', ...options });
  return pickerState.response;
}

export async function launchImageLibrary(options) {
  pickerState.launches.push({ source: 'gallery', ...options });
  return pickerState.response;
}
