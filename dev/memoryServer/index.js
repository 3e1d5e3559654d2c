import { createDatabase } from './collection.js';
import { HttpError } from './HttpError.js';
import { checkRequestBody, checkResponseBody } from './openApi.js';
import { findRoute } from './router.js';
import { createSocketServer } from './sockets.js';

const PUBLIC_PATH = /^\/(auth\/(?!invite$|password$)|health$)/;

function cloneAsJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/**
 * Returns a stand-in for the API that keeps records in memory and enforces none of the server's
 * business rules. Requests and responses are checked against `openapi.json`; violations and
 * handler exceptions collect in `errors`.
 */
export function createMemoryServer() {
  const db = createDatabase();
  const overrides = {};
  const requests = [];
  const errors = [];

  function findUserByToken(token) {
    const session = db.sessions.list(({ accessTokens }) => accessTokens.includes(token))[0];
    const user = session && db.users.find(session.userId);
    return user?.active ? user : undefined;
  }

  async function dispatchRequest({ method, path, query, body, isJson, token }) {
    const user = findUserByToken(token);
    const match = findRoute(`${method} ${path}`, overrides);
    requests.push({ route: match?.route, method, path, query, body, userId: user?.id });
    if (!match) {
      throw new HttpError(404, 'not_found', `The memory server has no route ${method} ${path}.`);
    }
    if (!user && !PUBLIC_PATH.test(path)) {
      throw new HttpError(401, 'invalid_token', 'Sign in again.');
    }
    if (isJson) {
      checkRequestBody(match.route, body);
    }
    const result = await match.handler({ db, user, params: match.params, query, body });
    const data = result instanceof Blob ? result : cloneAsJson(result);
    return { status: checkResponseBody(match.route, data), data };
  }

  return {
    db,
    requests,
    errors,
    ...createSocketServer(findUserByToken),

    /** Resolves to `{status, data}`. */
    async handleRequest(request) {
      try {
        return await dispatchRequest(request);
      } catch (error) {
        if (error instanceof HttpError) {
          return { status: error.status, data: error.body };
        }
        errors.push(error);
        return { status: 500, data: { code: 'internal_error', message: error.message } };
      }
    },

    /** Replaces the handler of a route such as "POST /submissions". Returns a function to undo it. */
    setRoute(route, handler) {
      overrides[route] = handler;
      return () => delete overrides[route];
    },

    listRequests: (route) => requests.filter((request) => request.route === route),

    expireAccessTokens() {
      db.sessions.list().forEach(({ id }) => db.sessions.update(id, { accessTokens: [] }));
    },

    revokeSessions() {
      db.sessions.list().forEach(({ id }) => db.sessions.remove(id));
    },
  };
}
