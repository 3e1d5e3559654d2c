import { patchRecord } from '../patchRecord.js';

export const routes = {
  'GET /organization': ({ db }) => db.organization.list()[0],
  'PATCH /organization': ({ db, body }) =>
    patchRecord(db.organization, db.organization.list()[0].id, body),
  'GET /organization/time-zones': () => ({ items: ['America/New_York', 'Europe/London', 'UTC'] }),
};
