const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e');

/** Builds the production web app into `WEB_DIRECTORY`, with source maps that tests inspect. */
function buildWebApp() {
  const options = ['--outDir', WEB_DIRECTORY, '--sourcemap', 'hidden', '--logLevel', 'error'];
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite'), ['build', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

module.exports = { buildWebApp, ROOT_DIRECTORY, WEB_DIRECTORY };
