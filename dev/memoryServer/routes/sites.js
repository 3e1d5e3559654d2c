import { createPage } from '../collection.js';
import { patchRecord } from '../patchRecord.js';

function listSites(db, { search = '', isArchived = false }) {
  return db.sites.list(
    ({ name, archivedAt }) =>
      Boolean(archivedAt) === isArchived && name.toLowerCase().includes(search.toLowerCase()),
  );
}

export const routes = {
  'GET /sites': ({ db, query }) => createPage(listSites(db, query)),

  'GET /site-pins': ({ db, query }) =>
    createPage(listSites(db, query).map(({ id, lat, lng }) => ({ id, lat, lng }))),

  'GET /site-summaries': ({ db, query }) => {
    const items = listSites(db, query).map(({ id, name, address, externalId }) => ({
      id,
      name,
      address,
      externalId,
      lastVisitAt: null,
      nextVisitAt: null,
    }));
    return { ...createPage(items), totalCount: items.length };
  },

  'GET /sites/{id}': ({ db, params }) => db.sites.get(params.id),

  'POST /sites': ({ db, user, body }) =>
    db.sites.put({
      version: 1,
      archivedAt: null,
      createdBy: user.id,
      updatedAt: new Date().toJSON(),
      ...body,
    }),

  'PATCH /sites/{id}': ({ db, params, body }) => patchRecord(db.sites, params.id, body),
};
