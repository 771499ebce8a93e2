// Generates the Android and iOS projects as a store build does. Nothing is compiled, so no SDK is needed.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { THEMES } from '../utils/theme.js';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const BUILD_VARIABLES = {
  EAS_BUILD: 'true',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'sobrou.test',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-sobrou',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
};

const projectRoot = mkdtempSync(path.join(tmpdir(), 'sobrou-prebuild-'));
const readProjectFile = (filePath) => readFileSync(path.join(projectRoot, filePath), 'utf8');
const readAndroidFile = (filePath) => readProjectFile(`android/app/src/main/${filePath}`);
const readIosFile = (filePath) => readProjectFile(`ios/Sobrou/${filePath}`);
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, group]) => group).sort();

function runExpo(args, variables) {
  return spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    cwd: projectRoot,
    env: { ...process.env, ...BUILD_VARIABLES, ...variables },
    encoding: 'utf8',
  });
}

before(() => {
  const getPaths = (name) => [path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name)];
  // Prebuild may rewrite these files.
  for (const name of ['app.config.cjs', 'app.json', 'package.json']) cpSync(...getPaths(name));
  for (const name of ['assets', 'config', 'node_modules', 'plugins']) symlinkSync(...getPaths(name));
  const { status, stderr } = runExpo(['prebuild', '--no-install']);
  assert.equal(status, 0, stderr);
});

after(() => rmSync(projectRoot, { recursive: true }));

test('a store build stops and names a missing variable', () => {
  const { status, stderr } = runExpo(['config'], { EXPO_PUBLIC_FIREBASE_APP_ID: '' });
  assert.notEqual(status, 0);
  assert.match(stderr, /Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID\./);
});

test('the Android manifest requests only the permissions in use', () => {
  const permissions = listMatches(readAndroidFile('AndroidManifest.xml'), /\.permission\.(\w+)"\/>/g);
  assert.deepEqual(permissions, [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android neither backs up nor transfers personal data', () => {
  const manifest = readAndroidFile('AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  const [resourcePath] = listMatches(manifest, /android:dataExtractionRules="@(.+?)"/g);
  const [transferRules] = listMatches(readAndroidFile(`res/${resourcePath}.xml`), /<device-transfer>(.+)/gs);
  assert.deepEqual(listMatches(transferRules, /<exclude domain="(\w+)"/g), [
    'database',
    'file',
    'root',
    'sharedpref',
  ]);
});

test("Android's own controls take each theme's primary colour", () => {
  const readAccentColors = (directory) =>
    listMatches(readAndroidFile(`res/${directory}/colors.xml`), /"colorAccent">(.+?)</g);
  assert.match(readAndroidFile('res/values/styles.xml'), /"colorAccent">@color\/colorAccent</);
  assert.deepEqual(readAccentColors('values'), [THEMES.light.colors.primary]);
  assert.deepEqual(readAccentColors('values-night'), [THEMES.dark.colors.primary]);
});

test('iOS has each required purpose string in Portuguese and English', () => {
  // expo-location links Core Motion, so App Store Connect rejects an upload without the motion string.
  const expectedNames = ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'];
  const infoPlist = readIosFile('Info.plist');
  assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), expectedNames);
  assert.deepEqual(
    listMatches(infoPlist, /NS(\w+)UsageDescription<\/key>\s*<string>O Sobrou /g),
    expectedNames,
  );
  for (const language of ['pt-BR', 'en']) {
    const strings = readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listMatches(strings, /NS(\w+)UsageDescription/g), expectedNames);
  }
});

test("iOS has Google's URL scheme, transport security and a privacy manifest", () => {
  const infoPlist = readIosFile('Info.plist');
  assert.match(infoPlist, /<string>com\.googleusercontent\.apps\.1-ios</);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  const privacyManifest = readIosFile('PrivacyInfo.xcprivacy');
  assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacyManifest, /NSPrivacyCollectedDataTypeOtherFinancialInfo/);
});

test('iOS adopts the scene life cycle, without which a build with Xcode 27 crashes at launch', () => {
  assert.match(readIosFile('Info.plist'), /UISceneDelegateClassName/);
  assert.doesNotMatch(readIosFile('AppDelegate.swift'), /UIWindow\(frame:/);
});
