export const routes = {
  'GET /organization': ({ db }) => db.organization.list()[0],
};
