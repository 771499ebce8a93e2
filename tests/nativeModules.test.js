// npm installs the newest release of an undeclared peer dependency. The JavaScript bundles accept that, but a
// native module from another SDK breaks the phone build.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const readJson = (filePath) => JSON.parse(readFileSync(new URL(filePath, import.meta.url), 'utf8'));

const sdkVersionsByName = readJson('../node_modules/expo/bundledNativeModules.json');
const sdkPackages = Object.entries(readJson('../package-lock.json').packages)
  .map(([location, { version }]) => ({ name: location.split('node_modules/').at(-1), version }))
  .filter(({ name }) => name in sdkVersionsByName);

test("every installed package of the Expo SDK has the SDK's version", () => {
  assert.ok(sdkPackages.length > 0);
  for (const { name, version } of sdkPackages) {
    const sdkRange = sdkVersionsByName[name];
    const [expectedPrefix] = sdkRange.match(sdkRange.startsWith('^') ? /\d+\./ : /\d+\.\d+\./);
    assert.ok(version.startsWith(expectedPrefix), `${name} is ${version}, but the SDK expects ${sdkRange}`);
  }
});

test('no package of the Expo SDK is installed twice', () => {
  const names = sdkPackages.map(({ name }) => name);
  assert.deepEqual(names, [...new Set(names)]);
});
