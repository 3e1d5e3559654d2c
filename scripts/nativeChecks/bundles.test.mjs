import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import {
  createOutputDirectory,
  PLATFORMS,
  readJson,
  readText,
  resolvePath,
  runCommand,
  runReactNativeScript,
} from './project.mjs';

const HERMESC_FILES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NON_PRODUCTION_SOURCE = /^(dev|test|e2e)\/|\.test\.js$/;
const BROWSER_SOURCE = /^(web|src\/adapters\/web)\/|node_modules\/(react-dom|react-native-web)\//;

const outputDirectory = createOutputDirectory();

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    let sources;

    before(async () => {
      await runReactNativeScript('cli.js', [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
      ]);
      sources = readJson(`${bundlePath}.map`).sources.map((source) =>
        path.relative(resolvePath(), source).replaceAll(path.sep, '/'),
      );
    });

    const findSources = (pattern) => sources.filter((source) => pattern.test(source));

    test('contains the app and its native adapters', () => {
      assert.ok(sources.includes('src/App.js'));
      assert.ok(sources.includes('src/adapters/native/index.js'));
    });

    test('compiles to Hermes bytecode', async () => {
      const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_FILES[process.platform]}`;
      const bytecodePath = `${bundlePath}.hbc`;
      await runCommand(resolvePath(hermesc), [
        '-w',
        '-emit-binary',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      assert.ok(statSync(bytecodePath).size > 0);
    });

    test('contains no development or test code', () => {
      assert.deepEqual(findSources(NON_PRODUCTION_SOURCE), []);
    });

    test('contains no browser code', () => {
      assert.deepEqual(findSources(BROWSER_SOURCE), []);
    });

    test('contains no test login', () => {
      const bundle = readText(bundlePath);
      const logins = readJson('dev/accounts.json').flatMap(({ email, password }) => [
        email,
        password,
      ]);
      assert.deepEqual(
        logins.filter((text) => bundle.includes(text)),
        [],
      );
    });
  });
}
