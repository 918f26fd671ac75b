import { createMockState } from './mockState';

export const PERMISSIONS = {
  ANDROID: {
    ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
    ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION',
  },
  IOS: {
    CAMERA: 'ios.permission.CAMERA',
    LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
  },
};

export const RESULTS = {
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
};

export const permissionState = createMockState(() => ({
  answer: 'granted' as 'granted' | 'denied' | 'blocked',
  isPrecise: true,
  hasActivity: true,
}));

// iOS never prompts twice, so a refused request is always "blocked".
export async function request(permission: string) {
  if (!permission.startsWith('ios.')) {
    return 'unavailable';
  }
  return permissionState.answer === 'granted' ? 'granted' : 'blocked';
}

export async function requestMultiple(permissions: string[]) {
  const { answer, isPrecise, hasActivity } = permissionState;
  if (!hasActivity) {
    throw new Error(
      'Tried to use permissions API while not attached to an Activity.',
    );
  }
  const isRefused = (permission: string) =>
    permission === PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION && !isPrecise;
  return Object.fromEntries(
    permissions.map(name => [name, isRefused(name) ? 'denied' : answer]),
  );
}

export async function requestLocationAccuracy() {
  if (permissionState.answer !== 'granted') {
    throw new Error('Location permission has been blocked by the user');
  }
  return permissionState.isPrecise ? 'full' : 'reduced';
}
