export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
}

export type LocationFailure =
  /** Permission refused; the OS will ask again. */
  | 'denied'
  /** Permission refused; only the phone's settings can change it. */
  | 'blocked'
  | 'approximate_only'
  | 'location_off'
  | 'timeout';

export type LocationResult =
  { status: 'located'; fix: LocationFix } | { status: LocationFailure };

export interface GeolocationService {
  /**
   * Requests permission if needed and resolves the first fresh fix that is
   * accurate to `targetAccuracyM`. At the timeout it resolves the most accurate
   * fresh fix, or "timeout" when there was none. Never rejects.
   */
  getCurrentLocation(targetAccuracyM: number): Promise<LocationResult>;
}
