import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { readText, resolvePath } from './project.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';

const files = readdirSync(resolvePath(MAIN_DIRECTORY), { recursive: true });
const xmlFiles = files.filter((file) => file.endsWith('.xml'));
const { manifest } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(
  readText(MAIN_DIRECTORY, 'AndroidManifest.xml'),
);

/** Returns references such as `drawable/ic_notification` to what `file` defines. */
function listDefinedResources(file) {
  const type = path.basename(path.dirname(file)).split('-')[0];
  if (type !== 'values') {
    return [`${type}/${path.parse(file).name}`];
  }
  const definitions = readText(MAIN_DIRECTORY, file).matchAll(
    /<(color|string|style) name="(\w+)"/g,
  );
  return [...definitions].map(([, elementName, name]) => `${elementName}/${name}`);
}

const definedResources = new Set(files.flatMap(listDefinedResources));

test('every XML file is well-formed', () => {
  for (const file of xmlFiles) {
    assert.equal(XMLValidator.validate(readText(MAIN_DIRECTORY, file)), true, file);
  }
});

test('every referenced resource exists', () => {
  // AppCompat provides the resources that begin with abc_.
  const references = xmlFiles.flatMap(
    (file) => readText(MAIN_DIRECTORY, file).match(/(?<=@)\w+\/(?!abc_)\w+/g) ?? [],
  );
  assert.deepEqual(
    references.filter((reference) => !definedResources.has(reference)),
    [],
  );
});

test('the notification icon exists', () => {
  const [, name] = readText('src/adapters/native/notifications.js').match(/smallIcon: '(\w+)'/);
  assert.ok(definedResources.has(`drawable/${name}`));
});

test('the manifest requests exactly the permissions that the adapters use', () => {
  const permissions = manifest['uses-permission']
    .filter((element) => element['tools:node'] !== 'remove')
    .map((element) => element['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test("Notifee's foreground service has the location type", () => {
  const { service } = manifest.application;
  assert.equal(service['android:name'], 'app.notifee.core.ForegroundService');
  assert.equal(service['android:foregroundServiceType'], 'location');
  assert.equal(service['tools:replace'], 'android:foregroundServiceType');
});

test('app data is excluded from backups and device transfers', () => {
  assert.equal(manifest.application['android:allowBackup'], 'false');
  assert.equal(manifest.application['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test("the build embeds mobile.env instead of the server's .env", () => {
  assert.match(readText('android/app/build.gradle'), /defaultEnvFile = "mobile\.env"\napply from:/);
});
