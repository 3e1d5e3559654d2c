import { spawn } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

import concurrently from 'concurrently';

const PYTHON_PATH = 'server/.venv/bin/python';
const READY_LINE = 'API ready';

const CLIENT_COMMANDS = [
  { name: 'web', command: 'vite --config dev/vite.config.mjs' },
  {
    name: 'metro',
    command: 'react-native start --port 8081 --no-interactive',
  },
];

function printSummary() {
  const accounts = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));
  const logins = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(10)}${email.padEnd(26)}${password}`,
  );
  console.log(`
  Web app   http://localhost:5173
  API       http://localhost:8000/api
  Mail      http://localhost:8000/api/dev/mail
  Metro     http://localhost:8081

${logins.join('\n')}

  The tab on the app's left edge chooses the position and the camera. Ctrl-C stops everything.
`);
}

function startApi() {
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return spawn(PYTHON_PATH, ['-m', 'dev.server'], {
    env: { ...process.env, PYTHONPATH: 'server', MACHINE_TIME_ZONE: timeZone },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Starts Vite and Metro. When one of the three processes ends, the others are stopped. */
function startClients(api) {
  const { commands, result } = concurrently(CLIENT_COMMANDS, {
    killOthersOn: ['failure', 'success'],
  });
  api.on('exit', () => commands.forEach((command) => command.kill()));
  result
    .catch(() => {
      process.exitCode = 1;
    })
    .finally(() => api.kill());
}

if (!existsSync(PYTHON_PATH)) {
  console.error(`${PYTHON_PATH} is missing. Install the server's packages as the README shows.`);
  process.exit(1);
}

const api = startApi();
api.on('exit', (exitCode) => {
  process.exitCode ||= exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => api.kill());
}
// The clients start after the database is ready, so that a database error is the only output.
createInterface({ input: api.stdout }).on('line', (line) => {
  if (line === READY_LINE) {
    startClients(api);
    printSummary();
  } else {
    console.log(line);
  }
});
