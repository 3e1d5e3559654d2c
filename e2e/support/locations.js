const { randomUUID } = require('node:crypto');

const { offsetPosition, SITE_POSITION } = require('./factory.js');

/** Turns sharing on for `user` through the API, as of `startedAt`. */
function startSharing(user, startedAt = new Date(Date.now() - 60 * 60_000)) {
  return user.api.put(`/sharing-periods/${randomUUID()}`, { startedAt });
}

/** Returns a ping `distanceM` north of the default site. */
function buildPing(distanceM, recordedAt = new Date()) {
  const { latitude, longitude, accuracy } = offsetPosition(SITE_POSITION, distanceM);
  return { lat: latitude, lng: longitude, accuracyM: accuracy, recordedAt };
}

module.exports = { buildPing, startSharing };
