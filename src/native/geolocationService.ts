import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  GeolocationService,
  LocationFailure,
  LocationFix,
  LocationResult,
} from '../services/GeolocationService';
import { requestLocationPermission } from './locationPermission';

export const LOCATION_TIMEOUT_MS = 20_000;
const MAX_FIX_AGE_MS = 10_000;

// The defaults accept a cached fix of any age and ignore movement under 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
};

// Android uses one error code for "location is off" and for a transient gap;
// only these messages, one per provider, mean the former.
const ANDROID_LOCATION_OFF =
  /No location provider available|FusedLocationProvider\/settings/;

/** Returns null for a transient error, after which fixes can still arrive. */
function getFailure(error: GeolocationError): LocationFailure | null {
  if (error.code === error.PERMISSION_DENIED) {
    // Permission was granted just before, so on iOS the switch was turned off.
    return Platform.OS === 'ios' ? 'location_off' : 'denied';
  }
  return ANDROID_LOCATION_OFF.test(error.message) ? 'location_off' : null;
}

function isFreshFix(timestamp: number, previousTimestamp: number): boolean {
  // Android timestamps can be satellite time, which a wrong phone clock makes
  // look old. There, a timestamp that advances also proves a live fix.
  return (
    Date.now() - timestamp <= MAX_FIX_AGE_MS ||
    (Platform.OS === 'android' && timestamp > previousTimestamp)
  );
}

// getCurrentPosition returns the first fix, however inaccurate, and the Play
// services provider ignores its timeout.
function watchLocation(targetAccuracyM: number): Promise<LocationResult> {
  return new Promise(resolve => {
    let bestFix: LocationFix | null = null;
    let previousTimestamp = Infinity;

    function finishWatch(result: LocationResult): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }

    function handlePosition({ coords, timestamp }: GeolocationResponse): void {
      const isFresh = isFreshFix(timestamp, previousTimestamp);
      previousTimestamp = timestamp;
      // An accuracy of zero (Android) or below (iOS) means unknown.
      if (!isFresh || coords.accuracy <= 0) {
        return;
      }
      if (bestFix === null || coords.accuracy <= bestFix.accuracyM) {
        const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
        bestFix = { lat, lng, accuracyM };
      }
      if (bestFix.accuracyM <= targetAccuracyM) {
        finishWatch({ status: 'located', fix: bestFix });
      }
    }

    function handleError(error: GeolocationError): void {
      const status = getFailure(error);
      if (status !== null) {
        finishWatch({ status });
      }
    }

    const watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
    const timer = setTimeout(() => {
      finishWatch(
        bestFix ? { status: 'located', fix: bestFix } : { status: 'timeout' },
      );
    }, LOCATION_TIMEOUT_MS);
  });
}

async function locateDevice(targetAccuracyM: number): Promise<LocationResult> {
  const permission = await requestLocationPermission();
  return permission === 'granted'
    ? watchLocation(targetAccuracyM)
    : { status: permission };
}

export function createGeolocationService(): GeolocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider uses GPS alone, which fails indoors.
    locationProvider: 'playServices',
  });

  let pendingResult: Promise<LocationResult> | null = null;

  return {
    // Concurrent calls share one watch: the library can give overlapping
    // watches the same id.
    getCurrentLocation(targetAccuracyM) {
      pendingResult ??= locateDevice(targetAccuracyM).finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
  };
}
