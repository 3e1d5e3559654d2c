import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from 'plist';
import xcode from 'xcode';

import { readJson, readText, resolvePath } from './project.mjs';

const ASSETS_DIRECTORY = 'ios/Daymark/Images.xcassets';

const info = plist.parse(readText('ios/Daymark/Info.plist'));
const project = xcode.project(resolvePath('ios/Daymark.xcodeproj/project.pbxproj')).parseSync();
const { objects } = project.hash.project;

function listBuildPhasePaths(buildPhase) {
  return buildPhase.files.map(({ value }) => {
    const reference = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return resolvePath('ios', reference.path.replaceAll('"', ''));
  });
}

const sourcePaths = listBuildPhasePaths(project.pbxSourcesBuildPhaseObj());
const resourcePaths = listBuildPhasePaths(project.pbxResourcesBuildPhaseObj());
const listNames = (directory, extension) =>
  readdirSync(resolvePath(directory)).filter((name) => name.endsWith(extension));

test('every file in the build phases exists', () => {
  assert.deepEqual(
    [...sourcePaths, ...resourcePaths].filter((file) => !existsSync(file)),
    [],
  );
});

test('every Swift file is compiled', () => {
  const compiledNames = sourcePaths.map((file) => path.basename(file));
  assert.deepEqual(compiledNames.sort(), listNames('ios/Daymark', '.swift'));
});

test('every font is copied and declared', () => {
  const fontNames = listNames('src/assets/fonts', '.ttf');
  const copiedNames = resourcePaths.map((file) => path.basename(file));
  assert.deepEqual(
    fontNames.filter((name) => !copiedNames.includes(name)),
    [],
  );
  // The icon library's pod copies Feather.ttf.
  assert.deepEqual([...info.UIAppFonts].sort(), ['Feather.ttf', ...fontNames]);
});

test('every image in the asset catalog exists', () => {
  for (const name of listNames(ASSETS_DIRECTORY, 'set')) {
    for (const { filename } of readJson(ASSETS_DIRECTORY, name, 'Contents.json').images ?? []) {
      assert.ok(existsSync(resolvePath(ASSETS_DIRECTORY, name, filename)), filename);
    }
  }
});

test('Info.plist explains every permission', () => {
  assert.ok(info.NSCameraUsageDescription);
  assert.ok(info.NSLocationWhenInUseUsageDescription);
  assert.ok(info.NSLocationTemporaryUsageDescriptionDictionary.PreciseLocation);
});

test('location is the only background mode', () => {
  assert.deepEqual(info.UIBackgroundModes, ['location']);
});

test('the app adopts the scene life cycle', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(plist.parse(readText('ios/Daymark/PrivacyInfo.xcprivacy')).NSPrivacyTracking, false);
});

test("the build embeds mobile.env instead of the server's .env", () => {
  assert.match(readText('ios/Podfile'), /build_settings\['ENVFILE'\] = 'mobile\.env'/);
});
