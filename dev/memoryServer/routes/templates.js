import { createPage } from '../collection';

export const routes = {
  'GET /templates': ({ db, query }) =>
    createPage(db.templates.list(({ archivedAt }) => Boolean(archivedAt) === query.isArchived)),

  'GET /templates/{id}/versions/{version}': ({ db, params }) => {
    const { id, name, version, items, updatedAt } = db.templates.get(params.id);
    return { templateId: id, name, version, items, createdAt: updatedAt };
  },
};
