import { createTestAdapters } from './adapters/index.js';
import { buildOrganization } from './factories/organization.js';
import { buildUser } from './factories/users.js';
import { createMemoryServer } from '../dev/memoryServer/index.js';
import { createSessionRecord } from '../dev/memoryServer/routes/auth.js';
import { createSessionStorage } from '../src/services/session/sessionStorage.js';

const servers = [];

afterEach(() => {
  const [error] = servers.splice(0).flatMap((server) => server.errors);
  if (error) {
    throw error;
  }
});

/**
 * Returns a memory server and one device. The test fails if the server finds a schema violation.
 *
 * @param {object} [options]
 * @param {'employee' | 'admin'} [options.role]
 * @param {object} [options.user] The account; pass one to reference it from `records`.
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.organization] Overrides for `buildOrganization`.
 * @param {Record<string, object[]>} [options.records] Initial records by collection name.
 */
export async function createEnvironment({
  role = 'employee',
  user = buildUser({ role }),
  isSignedIn = true,
  organization,
  records = {},
} = {}) {
  const server = createMemoryServer();
  servers.push(server);
  server.db.users.put(user);
  server.db.organization.put(buildOrganization(organization));
  for (const [name, items] of Object.entries(records)) {
    items.forEach((item) => server.db[name].put(item));
  }

  const adapters = createTestAdapters(server);
  if (isSignedIn) {
    const sessionStorage = createSessionStorage(adapters);
    await sessionStorage.saveRefreshToken(createSessionRecord(server.db, user).id);
    await sessionStorage.saveUser(user);
  }
  return { server, adapters, user };
}
