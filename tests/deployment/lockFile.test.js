import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const REMEDY = 'functions/package-lock.json is outdated: run `npm run functions:lock`';

const readJson = (path) => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url)));
const rootPackages = readJson('package-lock.json').packages;
const deployedPackages = readJson('functions/package-lock.json').packages;

test("the functions' lock file has the dependencies of both manifests", () => {
  assert.deepEqual(
    deployedPackages[''].dependencies,
    readJson('functions/package.json').dependencies,
    REMEDY,
  );
  assert.deepEqual(
    deployedPackages.domain.dependencies,
    readJson('functions/domain/package.json').dependencies,
    REMEDY,
  );
});

test('a deployment installs the versions that the tests run on', () => {
  for (const [path, { integrity }] of Object.entries(deployedPackages)) {
    const rootPackage = rootPackages[`functions/${path}`] ?? rootPackages[path];
    assert.equal(integrity, rootPackage?.integrity, `${REMEDY} (${path})`);
  }
});

test('neither lock file names a registry', () => {
  const urls = [rootPackages, deployedPackages]
    .flatMap(Object.values)
    .map(({ resolved }) => resolved)
    .filter((resolved) => URL.canParse(resolved));
  assert.deepEqual(urls, []);
});
