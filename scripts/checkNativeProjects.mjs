// Generates the Android and iOS projects in a temporary directory and checks their configuration.
// It compiles nothing, so it needs neither platform's SDK.

import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './runExpo.mjs';

const { Manifest, Paths } = configPlugins.AndroidConfig;

/** The files of `FONT_FAMILY` in constants/theme.ts. */
const FONT_FILE_NAMES = [
  'Inter_500Medium.ttf',
  'Inter_500Medium_Italic.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Inter_800ExtraBold.ttf',
  'Inter_800ExtraBold_Italic.ttf',
  'MaterialIcons.ttf',
];

const projectDirectory = createTemporaryDirectory();
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(join(REPOSITORY_ROOT, name), join(projectDirectory, name), { recursive: true });
}
symlinkSync(
  join(REPOSITORY_ROOT, 'node_modules'),
  join(projectDirectory, 'node_modules'),
  'junction',
);
runExpo(projectDirectory, ['prebuild', '--no-install']);

const androidSourceDirectory = join(projectDirectory, 'android/app/src');
const mainManifest = await readManifest(join(androidSourceDirectory, 'main'));
const releaseManifest = await readManifest(join(androidSourceDirectory, 'release'));
const libraryManifests = await readLibraryManifests();
const application = Manifest.getMainApplicationOrThrow(mainManifest);
const infoPlist = readProjectFile('ios/Capitula/Info.plist').replaceAll(/>\s+</g, '><');

function readProjectFile(relativePath) {
  return readFileSync(join(projectDirectory, relativePath), 'utf8');
}

function readManifest(directory) {
  return Manifest.readAndroidManifestAsync(join(directory, 'AndroidManifest.xml'));
}

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not available. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'));
  const directories = Object.keys(packages)
    .map((packagePath) => join(REPOSITORY_ROOT, packagePath, 'android/src/main'))
    .filter((directory) => existsSync(join(directory, 'AndroidManifest.xml')));
  return Promise.all(directories.map(readManifest));
}

function listPermissions(manifests, { isRemoved }) {
  return manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name']);
}

function listIntentFilterData(action) {
  return Manifest.getMainActivityOrThrow(mainManifest)
    ['intent-filter'].filter((filter) => filter.action[0].$['android:name'] === action)
    .flatMap((filter) => filter.data.map((element) => ({ ...element.$ })));
}

test('Android: a release build removes every requested permission', () => {
  const requested = listPermissions([mainManifest, ...libraryManifests], { isRemoved: false });
  const removed = listPermissions([mainManifest, releaseManifest], { isRemoved: true });

  assert.notEqual(libraryManifests.length, 0);
  assert.deepEqual(
    requested.filter((permission) => !removed.includes(permission)),
    [],
  );
});

test('Android: a debug build can reach Metro', () => {
  const requested = listPermissions([mainManifest], { isRemoved: false });

  assert.ok(requested.includes('android.permission.INTERNET'));
});

test('Android: cloud backup is off', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android: device-to-device transfer excludes the documents', () => {
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.match(
    readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>.*<exclude domain="file" path="\." \/>.*<\/device-transfer>/s,
  );
});

test('Android: "Open with" accepts PDFs', () => {
  const typedData = listIntentFilterData('android.intent.action.VIEW').filter(
    (data) => 'android:mimeType' in data,
  );

  assert.deepEqual(typedData, [
    { 'android:scheme': 'content', 'android:mimeType': 'application/pdf' },
  ]);
});

test('Android: the share sheet accepts PDFs only', () => {
  assert.deepEqual(listIntentFilterData('android.intent.action.SEND'), [
    { 'android:mimeType': 'application/pdf' },
  ]);
});

test('Android: the activity converts "Open with" into a share at cold and warm start', () => {
  const source = readFileSync(Paths.getProjectFilePath(projectDirectory, 'MainActivity'), 'utf8');

  assert.match(source, /setIntent\(.*convertViewToSend\(intent\)\).*super\.onCreate/s);
  assert.match(source, /super\.onNewIntent\(convertViewToSend\(intent\)\)/);
});

test('Android: the fonts are embedded', () => {
  const fileNames = readdirSync(join(androidSourceDirectory, 'main/assets/fonts'));

  assert.deepEqual(fileNames.sort(), FONT_FILE_NAMES);
});

test('iOS: the fonts are embedded', () => {
  const [, fontList] = /<key>UIAppFonts<\/key><array>(.*?)<\/array>/.exec(infoPlist);

  assert.deepEqual(fontList.match(/\w+\.ttf/g).sort(), FONT_FILE_NAMES);
});

test('iOS: "Open with" accepts PDFs', () => {
  assert.match(infoPlist, /<key>LSItemContentTypes<\/key><array><string>com\.adobe\.pdf</);
});

test('iOS: an opened file is a copy, never the original', () => {
  assert.match(infoPlist, /<key>LSSupportsOpeningDocumentsInPlace<\/key><false\/>/);
});

test('iOS: the app uses the scene lifecycle', () => {
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
});

test('iOS: the app targets iPhone and iPad', () => {
  assert.match(
    readProjectFile('ios/Capitula.xcodeproj/project.pbxproj'),
    /TARGETED_DEVICE_FAMILY = "1,2"/,
  );
});
