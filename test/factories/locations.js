import { createId } from '../../src/utils/ids.js';

/** Returns a `liveLocations` record of someone who is travelling and has just sent a ping. */
export function buildLiveLocation({ userId = createId(), ...overrides } = {}) {
  return {
    id: userId,
    userId,
    name: 'Jonas Berg',
    lat: 40.7,
    lng: -74,
    recordedAt: new Date().toJSON(),
    state: 'travelling',
    currentVisitId: null,
    siteName: null,
    arrivedAt: null,
    ...overrides,
  };
}

/** Returns a `notSharingUsers` record. */
export function buildNotSharingUser({ userId = createId(), ...overrides } = {}) {
  return {
    id: userId,
    userId,
    name: 'Ines Duarte',
    reason: 'not_started',
    since: null,
    ...overrides,
  };
}

/** Returns a `paths` record of two segments with a gap between them. */
export function buildPath({ userId, date, ...overrides }) {
  const toTimestamp = (time) => new Date(`${date}T${time}`).toJSON();
  const buildPoint = (lat, time) => ({
    lat,
    lng: -74,
    accuracyM: 10,
    recordedAt: toTimestamp(time),
  });
  return {
    id: `${userId}/${date}`,
    distanceM: 18_400,
    segments: [
      [buildPoint(40.7, '09:00'), buildPoint(40.71, '09:10')],
      [buildPoint(40.72, '10:00'), buildPoint(40.73, '10:10')],
    ],
    stops: [],
    gaps: [{ start: toTimestamp('09:10'), end: toTimestamp('10:00') }],
    isPurged: false,
    ...overrides,
  };
}
