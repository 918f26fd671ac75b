export const ACCESS_RADIUS_M = 200;
export const MAX_ACCURACY_M = 100;

const EARTH_RADIUS_M = 6_371_008.8;

export interface Coordinates {
  lat: number;
  lng: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the value above 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function isWithinAccessRadius(
  distanceM: number,
  accuracyM: number,
): boolean {
  return (
    accuracyM <= MAX_ACCURACY_M && distanceM - accuracyM <= ACCESS_RADIUS_M
  );
}
