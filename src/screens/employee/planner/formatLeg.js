import { formatDuration, formatKilometers, joinDetails } from '../../../utils/format.js';

/** "2.4 km · 8 min", or "2.4 km · about 8 min" for an estimate. */
export function formatLeg({ distanceM, durationMinutes }, isEstimate) {
  const duration = formatDuration(Math.max(1, durationMinutes));
  return joinDetails(formatKilometers(distanceM), isEstimate ? `about ${duration}` : duration);
}
