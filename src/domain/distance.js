const EARTH_RADIUS_M = 6_371_000;

export const convertToRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the haversine distance in metres between two `{lat, lng}` points. */
export function calculateDistanceM(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm =
    Math.cos(convertToRadians(from.lat)) *
    Math.cos(convertToRadians(to.lat)) *
    Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  // Rounding can push the sum above 1 for antipodal points, where asin returns NaN.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, latitudeTerm + longitudeTerm)));
}
