import { createPage } from '../collection.js';
import { patchRecord } from '../patchRecord.js';

export const routes = {
  'GET /templates': ({ db, query }) =>
    createPage(db.templates.list(({ archivedAt }) => Boolean(archivedAt) === query.isArchived)),

  'GET /templates/{id}': ({ db, params }) => db.templates.get(params.id),

  'POST /templates': ({ db, body }) =>
    db.templates.put({
      version: 1,
      isDefault: false,
      archivedAt: null,
      updatedAt: new Date().toJSON(),
      ...body,
    }),

  'PATCH /templates/{id}': ({ db, params, body }) => patchRecord(db.templates, params.id, body),

  'GET /templates/{id}/versions/{version}': ({ db, params }) => {
    const { id, name, version, items, updatedAt } = db.templates.get(params.id);
    return { templateId: id, name, version, items, createdAt: updatedAt };
  },
};
