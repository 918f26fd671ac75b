import type {
  GeolocationService,
  LocationResult,
} from '../../src/services/GeolocationService';
import { waitForLatency, type Device } from './device';
import { requestPermission } from './prompts';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

const FIXES = {
  near: { distanceM: 50, accuracyM: 20 },
  far: { distanceM: 5000, accuracyM: 20 },
  imprecise: { distanceM: 50, accuracyM: 350 },
};

export function createGeolocationStandIn(device: Device): GeolocationService {
  return {
    async getCurrentLocation(): Promise<LocationResult> {
      const permission = await requestPermission(device, 'location');
      if (permission === 'denied' || permission === 'blocked') {
        return { status: permission };
      }
      if (permission === 'approximate') {
        return { status: 'approximate_only' };
      }
      await waitForLatency(device);
      const { location, locationOrigin, mapCenter } = device.getState();
      if (location === 'off') {
        return { status: 'location_off' };
      }
      if (location === 'timeout') {
        return { status: 'timeout' };
      }
      const origin = locationOrigin ?? mapCenter;
      const { distanceM, accuracyM } = FIXES[location];
      const lat = origin.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE;
      return { status: 'located', fix: { lat, lng: origin.lng, accuracyM } };
    },
  };
}
