/** Returns the `lines` and `markers` that draw a day's `path` and completed visits on a `MapView`. */
export function createPathContent(path, completedVisits = []) {
  const segments = path?.segments ?? [];
  // A segment of one point draws no line, so it is marked like the start of the day.
  const dots = segments.filter((points, index) => index === 0 || points.length === 1);
  return {
    lines: segments.map((points) => ({ points })),
    markers: [
      ...dots.map(([start]) => ({ ...start, id: `start:${start.recordedAt}`, kind: 'dot' })),
      ...(path?.stops ?? []).map((stop) => ({
        ...stop,
        id: `stop:${stop.arrivedAt}`,
        kind: 'dot',
        tone: 'neutral',
      })),
      ...completedVisits.map(({ id, siteLat, siteLng }) => ({
        id,
        kind: 'completed',
        lat: siteLat,
        lng: siteLng,
      })),
    ],
  };
}
