import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  CLEARTEXT_HOSTS,
  PORTALS,
  findPortalByAccessKey,
  findPortalByHost,
  isPortalUrl,
  upgradePortalUrl,
} from './portals.js';

test('has 27 states, each with its own IBGE code and government hosts', () => {
  assert.equal(Object.keys(PORTALS).length, 27);
  for (const portal of Object.values(PORTALS)) {
    assert.equal(findPortalByAccessKey(portal.ibgeCode), portal);
    assert.ok(isPortalUrl(portal.uf, portal.url));
    assert.ok(Intl.supportedValuesOf('timeZone').includes(portal.timeZone));
    for (const host of [...portal.hosts, ...portal.aliasHosts]) {
      assert.equal(findPortalByHost(host), portal);
      assert.match(host, new RegExp(`\\.${portal.uf}\\.gov\\.br(:444)?$`, 'i'));
    }
  }
});

test('a former host is not a portal address', () => {
  assert.equal(isPortalUrl('RN', 'https://nfce.set.rn.gov.br/consultarNFCe.aspx'), false);
});

test('upgrades HTTP except on a cleartext host', () => {
  assert.equal(upgradePortalUrl(PORTALS.RJ.url.replace('https', 'http')), PORTALS.RJ.url);
  assert.equal(
    upgradePortalUrl(`http://${PORTALS.RJ.hosts[0]}:80/a?b`),
    `https://${PORTALS.RJ.hosts[0]}/a?b`,
  );
  for (const { url, hosts } of [PORTALS.BA, PORTALS.CE, PORTALS.MA]) {
    assert.equal(upgradePortalUrl(url), url);
    assert.ok(CLEARTEXT_HOSTS.includes(hosts[0]));
  }
});

test('isPortalUrl accepts no address that the WHATWG parser resolves to another host', () => {
  const [host] = PORTALS.SP.hosts;
  const fragment = fc.constantFrom(host, host, 'outside.invalid', ':443', ':80', '%2f', ...'/\\@:.#?\t\n');
  const url = fc.array(fragment, { maxLength: 5 }).map((fragments) => `https://${fragments.join('')}`);
  fc.assert(
    fc.property(url, (candidate) => !isPortalUrl('SP', candidate) || new URL(candidate).host === host),
    { seed: 1, numRuns: 5000 },
  );
});
