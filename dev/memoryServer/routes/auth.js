import { randomUUID } from 'node:crypto';

import { HttpError } from '../HttpError.js';

export const MEMORY_SERVER_PASSWORD = 'memory-server-password';

const ORGANIZATION_DOMAIN = '@example.com';

/** Returns a session whose `id` is its refresh token. */
export function createSessionRecord(db, user) {
  return db.sessions.put({ id: randomUUID(), userId: user.id, accessTokens: [] });
}

function issueAccessToken(db, session) {
  const accessToken = randomUUID();
  db.sessions.update(session.id, { accessTokens: [...session.accessTokens, accessToken] });
  return accessToken;
}

export function signIn(db, user) {
  const session = createSessionRecord(db, user);
  return { accessToken: issueAccessToken(db, session), refreshToken: session.id, user };
}

export const routes = {
  'POST /auth/login': ({ db, body }) => {
    const email = body.email.trim().toLowerCase();
    const [user] = db.users.list((candidate) => candidate.email === email);
    if (!email.endsWith(ORGANIZATION_DOMAIN)) {
      throw new HttpError(403, 'account_not_authorized', 'This account is not authorized');
    }
    if (!user || body.password !== MEMORY_SERVER_PASSWORD) {
      throw new HttpError(401, 'invalid_credentials', 'Incorrect e-mail or password');
    }
    return signIn(db, user);
  },

  'POST /auth/refresh': ({ db, body }) => {
    const session = db.sessions.find(body.refreshToken);
    if (!session) {
      throw new HttpError(401, 'session_expired', 'Your session has ended.');
    }
    const user = db.users.get(session.userId);
    if (user.state === 'deleted') {
      throw new HttpError(401, 'account_deleted', 'This account was deleted.');
    }
    if (!user.active) {
      throw new HttpError(401, 'account_deactivated', 'This account was deactivated.');
    }
    return { accessToken: issueAccessToken(db, session), user };
  },

  'POST /auth/logout': ({ db, body }) => {
    db.sessions.remove(body.refreshToken);
  },
};
