import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';

import {
  createOutputDirectory,
  PLATFORMS,
  readJson,
  readText,
  resolvePath,
  runReactNativeScript,
} from './project.mjs';

const outputDirectory = createOutputDirectory();

const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
  (name) => name !== 'react-native' && existsSync(resolvePath('node_modules', name, 'android')),
);

test('autolinking finds every native library on both platforms', async () => {
  const { dependencies } = JSON.parse(await runReactNativeScript('cli.js', ['config']));
  const isLinked = (name) => PLATFORMS.every((platform) => dependencies[name]?.platforms[platform]);
  assert.notEqual(nativeLibraries.length, 0);
  assert.deepEqual(
    nativeLibraries.filter((name) => !isLinked(name)),
    [],
  );
});

test('codegen accepts the specification of every native library', async () => {
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedFiles = readdirSync(outputDirectory, { recursive: true });
  assert.ok(generatedFiles.some((file) => file.endsWith('NativeRNCGeolocationSpec.java')));
  assert.ok(generatedFiles.some((file) => file.endsWith('RNCGeolocationSpec.h')));
});

for (const patchName of readdirSync(resolvePath('patches'))) {
  test(`${patchName} is applied`, () => {
    for (const section of readText('patches', patchName)
      .split(/^\+\+\+ b\//m)
      .slice(1)) {
      const [filePath, ...lines] = section.split('\n');
      const source = readText(filePath);
      const addedLines = lines.filter((line) => line.startsWith('+')).map((line) => line.slice(1));
      assert.deepEqual(
        addedLines.filter((line) => !source.includes(line)),
        [],
        filePath,
      );
    }
  });
}

test('mobile.env, which the apps embed, holds only the server address', () => {
  assert.deepEqual(readText('mobile.env').match(/^\w+(?==)/gm), ['DAYMARK_URL']);
});
