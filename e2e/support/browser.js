const { existsSync } = require('node:fs');
const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const TILE_PATH = path.join(__dirname, 'tile.png');
// The browser itself logs these when a test goes offline or the API refuses a request.
const NETWORK_LOG =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1440, height: 900 } };

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** Returns a zone in which it is about noon, so that no test runs across midnight. */
function findNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return hoursBehindUtc < 0 ? `Etc/GMT${hoursBehindUtc}` : `Etc/GMT+${hoursBehindUtc}`;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}

/** Appends the uncaught exceptions and console errors of the context's pages to `errors`. */
function collectErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/**
 * Answers Mapbox tile requests with a local picture and blocks every other request that leaves the
 * loopback interface. Blocked requests and the pages' errors are appended to `errors`.
 */
async function isolateContext(context, errors) {
  collectErrors(context, errors);
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => {
      const url = route.request().url();
      if (url.startsWith('https://api.mapbox.com/styles/')) {
        return route.fulfill({ path: TILE_PATH, headers: { 'Access-Control-Allow-Origin': '*' } });
      }
      errors.push(`Blocked a request to ${url}`);
      return route.abort();
    },
  );
}

/** Resolves to a description of each accessibility violation that axe finds on `page`. */
async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Fills in and submits the Login screen, which `page` must be showing. */
async function submitLogin(page, { email, password }) {
  await page.getByLabel('Company e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in through the Login screen and opens `url`. */
async function signIn(page, user, url = '/') {
  await page.goto('/');
  await submitLogin(page, user);
  await page.getByLabel('Company e-mail').waitFor({ state: 'detached' });
  if (url !== '/') {
    await page.goto(url);
  }
}

module.exports = {
  collectErrors,
  findNoonTimeZone,
  getLaunchOptions,
  isolateContext,
  listViolations,
  signIn,
  submitLogin,
  VIEWPORTS,
};
