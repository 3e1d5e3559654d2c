import { createPage } from '../collection';

export const routes = {
  'GET /sites': ({ db }) => createPage(db.sites.list((site) => !site.archivedAt)),
};
