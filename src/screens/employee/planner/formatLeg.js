import { formatKilometers, joinDetails, joinUnit } from '../../../utils/format.js';

/** "2.4 km · 8 min", or "2.4 km · about 8 min" for an estimate. */
export function formatLeg({ distanceM, durationMinutes }, isEstimate) {
  const duration = joinUnit(Math.max(1, Math.round(durationMinutes)), 'min');
  return joinDetails(formatKilometers(distanceM), isEstimate ? `about ${duration}` : duration);
}
