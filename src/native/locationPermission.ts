import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

type LocationPermission = 'granted' | 'denied' | 'blocked' | 'approximate_only';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PropertyAccess';

async function requestAndroidPermission(): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 and later ignore a request for the fine permission alone.
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'granted';
  }
  if (statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED) {
    return 'approximate_only';
  }
  return statuses[ACCESS_FINE_LOCATION] === RESULTS.DENIED
    ? 'denied'
    : 'blocked';
}

// iOS prompts only once. It also reports "denied" while Location Services are
// off for the whole phone, so that case is "blocked" too.
async function requestIosPermission(): Promise<LocationPermission> {
  const status = await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status !== RESULTS.GRANTED) {
    return 'blocked';
  }
  // Prompts only when accuracy is reduced, and rejects when it cannot prompt.
  const accuracy = await requestLocationAccuracy({
    purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
  }).catch(() => 'reduced');
  return accuracy === 'full' ? 'granted' : 'approximate_only';
}

/** Never rejects: a request that fails, as with no activity, is "denied". */
export function requestLocationPermission(): Promise<LocationPermission> {
  const permission =
    Platform.OS === 'android'
      ? requestAndroidPermission()
      : requestIosPermission();
  return permission.catch(() => 'denied');
}
