const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { expect, test } = require('@playwright/test');

const accounts = require('../dev/accounts.json');
const { ROOT_DIRECTORY, WEB_DIRECTORY } = require('./support/webBuild.js');

function listBuildFiles() {
  return readdirSync(WEB_DIRECTORY, { recursive: true })
    .map((name) => path.join(WEB_DIRECTORY, name))
    .filter((filePath) => path.extname(filePath));
}

function listBundledModules() {
  return listBuildFiles()
    .filter((filePath) => filePath.endsWith('.js.map'))
    .flatMap((mapPath) =>
      JSON.parse(readFileSync(mapPath, 'utf8')).sources.map((source) =>
        path.relative(ROOT_DIRECTORY, path.resolve(path.dirname(mapPath), source)),
      ),
    );
}

test('the production web build bundles no module from dev/', () => {
  const modulePaths = listBundledModules();

  expect(modulePaths).toContain('src/App.js');
  expect(modulePaths.filter((modulePath) => modulePath.startsWith('dev/'))).toEqual([]);
});

test('the production web build contains no development login', () => {
  const buildText = listBuildFiles()
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join();

  const credentials = accounts.flatMap(({ email, password }) => [email, password]);
  expect(credentials.filter((value) => buildText.includes(value))).toEqual([]);
});
