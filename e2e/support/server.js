const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const { createApiClient } = require('./apiClient.js');
const { ROOT_DIRECTORY, WEB_DIRECTORY } = require('./webBuild.js');

const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

/**
 * Starts the real server on a new PostgreSQL database, which `stop` drops.
 *
 * @param {object} [options]
 * @param {number} [options.port] 0 selects a free port.
 * @param {Record<string, string>} [options.settings] The server's environment variables.
 */
async function startServer({ port = 0, settings } = {}) {
  const allSettings = {
    WEB_DIRECTORY,
    MAPBOX_TOKEN: 'pk.test',
    ORGANIZATION_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...settings,
  };
  const child = spawn(
    PYTHON_PATH,
    ['-m', 'e2e.support.server', port, JSON.stringify(allSettings)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, PYTHONPATH: 'server' },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface({ input: child.stdout }), 'line'),
    exit.then(([exitCode]) => Promise.reject(new Error(`The server exited with code ${exitCode}`))),
  ]);
  const { url, databaseUrl } = JSON.parse(line);
  const control = createApiClient(`${url}/api/test`);
  const reset = () => control.post('/reset');
  await reset();

  return {
    url,
    databaseUrl,
    reset,
    /** Takes `{name, email, password, role, active?}` records and resolves to their IDs. */
    insertUsers: (users) => control.post('/users', users),
    /** Adds the development seed and starts its simulated teammates. */
    seedTown: () => control.post('/town'),
    runPeriodicJobs: () => control.post('/periodic-jobs'),
    /** Resolves to the `{to, subject, text, html}` messages that arrived by SMTP. */
    listMail: () => control.get('/mail'),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}

module.exports = { startServer };
