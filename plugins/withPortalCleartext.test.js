import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { CLEARTEXT_HOSTS } from '@sobrou/domain/nfce/portals';
import withPortalCleartext from './withPortalCleartext.js';

async function runMod(platform, modName, modResults, modRequest = {}) {
  const config = withPortalCleartext({ name: 'Sobrou', slug: 'sobrou' });
  return (await config.mods[platform][modName]({ ...config, modResults, modRequest })).modResults;
}

test('iOS gets an exception for each cleartext host and keeps its other settings', async () => {
  const infoPlist = await runMod('ios', 'infoPlist', {
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSExceptionDomains: Object.fromEntries(
      CLEARTEXT_HOSTS.map((host) => [host, { NSExceptionAllowsInsecureHTTPLoads: true }]),
    ),
  });
});

test("the Android manifest's configuration permits cleartext only for those hosts", async (context) => {
  const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'sobrou-android-'));
  context.after(() => rm(platformProjectRoot, { recursive: true }));
  const application = { $: { 'android:name': '.MainApplication' } };
  await runMod('android', 'manifest', { manifest: { application: [application] } });
  await runMod('android', 'dangerous', {}, { platformProjectRoot });

  const resourcePath = `${application.$['android:networkSecurityConfig'].slice(1)}.xml`;
  const xml = await readFile(path.join(platformProjectRoot, 'app/src/main/res', resourcePath), 'utf8');
  assert.match(xml, /<base-config cleartextTrafficPermitted="false"/);
  assert.deepEqual(
    [...xml.matchAll(/>([^<]+)<\/domain>/g)].map(([, host]) => host),
    CLEARTEXT_HOSTS,
  );
});
