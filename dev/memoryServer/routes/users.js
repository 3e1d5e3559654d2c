import { createPage } from '../collection.js';

export const routes = {
  'GET /users': ({ db, query }) =>
    createPage(
      db.users.list((user) =>
        ['role', 'active'].every((name) => query[name] === undefined || query[name] === user[name]),
      ),
    ),
  'GET /users/me': ({ user }) => user,
  'GET /users/{id}': ({ db, params }) => db.users.get(params.id),
};
