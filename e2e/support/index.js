const { test: baseTest, expect } = require('@playwright/test');

const { isolateContext, listViolations, signIn, submitLogin, VIEWPORTS } = require('./browser.js');
const { createFactory, offsetPosition, PHOTO_PATH, SITE_POSITION } = require('./factory.js');
const { startServer } = require('./server.js');

const SERVER_START_TIMEOUT_MS = 120_000;

const test = baseTest.extend({
  /** Each worker has its own server and database. */
  server: [
    async ({}, provide, { parallelIndex }) => {
      const firstPort = Number(process.env.E2E_PORT);
      const server = await startServer({ port: firstPort ? firstPort + parallelIndex : 0 });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Every test starts with an empty organization. */
  factory: [
    async ({ server }, provide) => {
      await server.reset();
      await provide(createFactory(server));
    },
    { auto: true },
  ],

  admin: async ({ factory }, provide) => provide(await factory.getAdmin()),

  employee: async ({ factory }, provide) =>
    provide(await factory.createUser({ name: 'Maya Okafor' })),

  /** A test that provokes errors sets this pattern with `test.use`. */
  expectedBrowserError: [null, { option: true }],

  browserErrors: async ({ expectedBrowserError }, provide) => {
    const errors = [];
    await provide(errors);
    const unexpectedErrors = errors.filter((error) => !expectedBrowserError?.test(error));
    expect(unexpectedErrors, 'browser errors').toEqual([]);
  },

  context: async ({ context, browserErrors }, provide) => {
    await isolateContext(context, browserErrors);
    await provide(context);
  },

  /**
   * `openPage(user, {url, ...contextOptions})` signs `user` in on a device of their own: a desktop
   * for an admin and a phone for an employee. `geolocation` also grants the location permission.
   */
  openPage: async ({ browser, browserErrors }, provide) => {
    const contexts = [];
    await provide(async (user, { url, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: user.role === 'admin' ? VIEWPORTS.desktop : VIEWPORTS.phone,
        permissions: contextOptions.geolocation ? ['geolocation'] : [],
        ...contextOptions,
      });
      contexts.push(context);
      await isolateContext(context, browserErrors);
      const page = await context.newPage();
      await signIn(page, user, url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails when axe finds a violation in what `page` currently shows. */
async function expectAccessible(page) {
  expect(await listViolations(page), 'accessibility violations').toEqual([]);
}

module.exports = {
  expect,
  expectAccessible,
  offsetPosition,
  PHOTO_PATH,
  SITE_POSITION,
  submitLogin,
  test,
  VIEWPORTS,
};
