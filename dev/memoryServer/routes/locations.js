import { toDateKey } from '../../../src/utils/dates.js';

const EMPTY_PATH = { distanceM: 0, segments: [], stops: [], gaps: [], isPurged: false };
export const NONE_DROPPED = {
  invalid: 0,
  inaccurate: 0,
  future: 0,
  expired: 0,
  outsideHours: 0,
  notSharing: 0,
  duplicate: 0,
};

const omitId = ({ id, ...record }) => record;

export const routes = {
  'PUT /sharing-periods/{id}': ({ db, params, body }) =>
    db.sharingPeriods.put({ ...body, id: params.id }),

  'POST /pings': ({ db, body }) => {
    body.pings.forEach((ping) => db.pings.put({ ...ping, id: ping.recordedAt }));
    return { accepted: body.pings.length, dropped: NONE_DROPPED };
  },

  'GET /live': ({ db, user }) => ({
    serverTime: new Date().toJSON(),
    localDate: toDateKey(Date.now()),
    isWorkingTime: true,
    items: db.liveLocations.list().map(omitId),
    notSharing: user.role === 'admin' ? db.notSharingUsers.list().map(omitId) : [],
  }),

  'GET /users/{id}/path': ({ db, params, query }) =>
    omitId(db.paths.find(`${params.id}/${query.date}`) ?? EMPTY_PATH),
};
