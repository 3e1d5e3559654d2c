const ACCOUNTS = require('../../dev/accounts.json');
const { createApiClient } = require('../../e2e/support/apiClient.js');
const { collectErrors, findNoonTimeZone, signIn } = require('../../e2e/support/browser.js');
const { startServer } = require('../../e2e/support/server.js');

const ADMIN = { ...ACCOUNTS.find(({ role }) => role === 'admin'), name: 'Sam Reid' };
const EMPLOYEE = { ...ACCOUNTS.find(({ role }) => role === 'employee'), name: 'Maya Okafor' };
const USERS = { admin: ADMIN, employee: EMPLOYEE };
const ACTION_TIMEOUT_MS = 15_000;
// An access token expires after 15 minutes, and a full run takes longer.
const CLIENT_MAX_AGE_MS = 10 * 60_000;

/** Starts a server with the development seed or, if `isEmpty`, with only the two users. */
async function startOrganization({ browser, port, webDirectory, isEmpty, errors }) {
  const timezoneId = findNoonTimeZone();
  const server = await startServer({
    port,
    settings: {
      WEB_DIRECTORY: webDirectory,
      ORGANIZATION_NAME: 'Millbrook Field Services',
      ORGANIZATION_TIME_ZONE: timezoneId,
    },
  });
  await (isEmpty ? server.insertUsers([ADMIN, EMPLOYEE]) : server.seedTown());

  async function createSignedInClient({ email, password }) {
    const apiUrl = `${server.url}/api`;
    const { accessToken } = await createApiClient(apiUrl).post('/auth/login', { email, password });
    return createApiClient(apiUrl, accessToken);
  }

  async function createContext(role) {
    const context = await browser.newContext({
      baseURL: server.url,
      locale: 'en-GB',
      reducedMotion: 'reduce',
      timezoneId,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    collectErrors(context, errors);
    if (role) {
      const page = await context.newPage();
      await signIn(page, USERS[role]);
      await page.close();
    }
    return context;
  }

  let clients = null;
  let signedInAt = 0;

  async function getClients() {
    if (Date.now() - signedInAt > CLIENT_MAX_AGE_MS) {
      signedInAt = Date.now();
      const admin = await createSignedInClient(ADMIN);
      clients = { server, admin, employee: await createSignedInClient(EMPLOYEE) };
    }
    return clients;
  }

  const contexts = {};
  return {
    getClients,
    getContext: (role) => (contexts[role] ??= createContext(role)),
    stop: server.stop,
  };
}

module.exports = { startOrganization };
