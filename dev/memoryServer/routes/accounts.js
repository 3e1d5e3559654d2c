import { buildUser } from '../../../test/factories/users.js';
import { createPage } from '../collection.js';
import { HttpError } from '../HttpError.js';
import { patchRecord } from '../patchRecord.js';
import { MEMORY_SERVER_PASSWORD, signIn } from './auth.js';

const NO_VISIT_CHANGES = { changedIds: [], failures: [] };

/** A record of `db.links` is `{id: code, userId, isUsed?}`. */
function getLinkUser(db, code) {
  const link = db.links.find(code);
  if (!link || link.isUsed) {
    throw new HttpError(410, link ? 'link_used' : 'link_expired', 'This link no longer works.');
  }
  return db.users.get(link.userId);
}

function redeemLink({ db, body }) {
  const { id, name } = getLinkUser(db, body.code);
  db.links.update(body.code, { isUsed: true });
  return signIn(db, db.users.update(id, { name: body.name ?? name, state: 'active' }));
}

function inviteAddress(db, { email, name }, role) {
  if (!email.endsWith('@example.com')) {
    return 'outside_organization';
  }
  db.users.put(buildUser({ email, name: name ?? email, role, state: 'invited' }));
  return 'invited';
}

function summarizeUser(user) {
  return {
    invitation: user.state === 'invited' ? { status: 'pending', expiresAt: null } : null,
    ...user,
  };
}

function changeState({ db, params, body }, state) {
  const changes = { updatedAt: body.updatedAt, state, active: state === 'active' };
  return patchRecord(db.users, params.id, changes);
}

export const routes = {
  'POST /auth/forgot': () => ({ message: 'If this address has an account, a link is on its way.' }),
  'POST /auth/check-link': ({ db, body }) => {
    const { name, email } = getLinkUser(db, body.code);
    return { name, email, organizationName: 'Millbrook Field Services' };
  },
  'POST /auth/reset': redeemLink,
  'POST /auth/accept-invitation': redeemLink,
  'POST /auth/password': ({ body }) => {
    if (body.currentPassword !== MEMORY_SERVER_PASSWORD) {
      const message = 'This isn’t your current password.';
      throw new HttpError(422, 'invalid_input', message, { currentPassword: message });
    }
  },
  'POST /auth/invite': ({ db, body }) =>
    createPage(
      body.invitees.map((invitee) => ({
        email: invitee.email,
        outcome: inviteAddress(db, invitee, body.role),
      })),
    ),

  'PUT /users/me/deletion-request': ({ db, user }) =>
    db.users.update(user.id, { deletionRequestedAt: new Date().toJSON() }),
  'DELETE /users/me/deletion-request': ({ db, user }) =>
    db.users.update(user.id, { deletionRequestedAt: null }),

  'GET /user-summaries': ({ db, query }) => {
    const users = db.users.list(
      ({ name, state }) => state !== 'deleted' && name.includes(query.search ?? ''),
    );
    const listInState = (state) => users.filter((user) => user.state === state);
    const stateCounts = Object.fromEntries(
      ['invited', 'active', 'deactivated'].map((state) => [state, listInState(state).length]),
    );
    const items = query.state ? listInState(query.state) : users;
    return { ...createPage(items.map(summarizeUser)), stateCounts };
  },
  'GET /users/{id}/account': ({ db, params }) => ({
    ...summarizeUser(db.users.get(params.id)),
    sessions: db.devices.list(),
    openVisitCount: db.visits.list(({ assigneeId }) => assigneeId === params.id).length,
    seriesCount: 0,
  }),
  'PATCH /users/{id}': ({ db, params, body }) => patchRecord(db.users, params.id, body),
  'POST /users/{id}/invitation': () => undefined,
  'POST /users/{id}/reactivation': (request) => changeState(request, 'active'),
  'POST /users/{id}/deactivation': (request) => {
    changeState(request, 'deactivated');
    return NO_VISIT_CHANGES;
  },
  'POST /users/{id}/deletion': (request) => {
    changeState(request, 'deleted');
    return NO_VISIT_CHANGES;
  },
  'DELETE /users/{id}/sessions/{sessionId}': ({ db, params }) => {
    db.devices.remove(params.sessionId);
  },
};
