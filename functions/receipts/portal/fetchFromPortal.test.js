import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_REDIRECTS } from '@sobrou/domain/nfce/limits';
import { PORTALS, requiresBrowser } from '@sobrou/domain/nfce/portals';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { publishReceipt } from '../../../dev/portal/client.js';
import { createReceipt } from '../../../dev/portal/receiptFactory.js';
import { startPortalServer } from '../../../dev/portal/server.js';
import { createDevTransport } from '../../../dev/portal/transport.js';
import { fetchFromPortal } from './fetchFromPortal.js';

const portalServer = await startPortalServer();
const devTransport = createDevTransport(portalServer.origin);
after(() => portalServer.close());

/** Returns the result for `qrUrl` and the `requests` that the client made. */
async function fetchQrUrl(qrUrl, { transport = devTransport, timeoutMs } = {}) {
  const requests = [];
  const recordRequest = (url, options) => {
    requests.push({ url, ...options });
    return transport(url, options);
  };
  return {
    ...(await fetchFromPortal(parseQrCode(qrUrl), { transport: recordRequest, timeoutMs })),
    requests,
  };
}

async function publishNewReceipt(receiptOptions, publicationOptions) {
  const receipt = createReceipt(receiptOptions);
  await publishReceipt(portalServer.origin, receipt, publicationOptions);
  return receipt;
}

function summarizeReceipt({ accessKey, issuedAt, totalCents, items }) {
  return { accessKey, issuedAt, totalCents, lines: items.map((item) => [item.rawName, item.lineTotalCents]) };
}

describe('request flows', () => {
  for (const uf of Object.keys(PORTALS).filter((uf) => !requiresBrowser(uf))) {
    test(`reads a receipt from ${uf}`, async () => {
      const receipt = await publishNewReceipt({
        uf,
        items: [{ rawName: 'PÃO FRANCÊS & CAFÉ', unitPrice: 7.5 }],
      });
      const result = await fetchQrUrl(receipt.qrUrl);
      assert.equal(result.outcome, 'receipt');
      assert.deepEqual(summarizeReceipt(result.receipt), summarizeReceipt(receipt));
    });
  }

  for (const uf of Object.keys(PORTALS).filter(requiresBrowser)) {
    test(`reports that ${uf} refuses a server`, async () => {
      const { qrUrl } = await publishNewReceipt({ uf });
      assert.equal((await fetchQrUrl(qrUrl)).outcome, uf === 'PA' ? 'blocked' : 'captcha');
    });
  }

  for (const [uf, expectedOutcome] of [
    ['BA', 'captcha'],
    ['GO', 'blocked'],
  ]) {
    test(`${uf} depends on the session cookie`, async () => {
      const { qrUrl } = await publishNewReceipt({ uf });
      const transport = (url, options) =>
        devTransport(url, { ...options, headers: { ...options.headers, cookie: '' } });
      assert.equal((await fetchQrUrl(qrUrl, { transport })).outcome, expectedOutcome);
    });
  }

  for (const isOffline of [false, true]) {
    test(`posts the payload to the API of CE when isOffline is ${isOffline}`, async () => {
      const { qrUrl, accessKey } = await publishNewReceipt({ uf: 'CE', isOffline });
      const { outcome, requests } = await fetchQrUrl(qrUrl);
      const body = JSON.parse(requests[0].body);
      assert.equal(outcome, 'receipt');
      assert.equal(requests[0].url, 'http://nfce.sefaz.ce.gov.br/nfce/api/notasFiscal/qrcodev2/');
      assert.deepEqual(
        [body.chave_acesso, body.versao_qrcode, body.tipo_ambiente, body.identificador_csc, body.codigo_hash],
        [accessKey, '2', '1', '1', qrUrl.slice(-40)],
      );
    });
  }

  test('sends the payload of a former host to the current one', async () => {
    const { accessKey } = await publishNewReceipt({ uf: 'PE' });
    const { outcome, requests } = await fetchQrUrl(`http://nfce.sefaz.pe.gov.br/any/path?p=${accessKey}|3|1`);
    assert.equal(outcome, 'receipt');
    assert.deepEqual(
      requests.map(({ url }) => url),
      [`https://nfce.sefaz.pe.gov.br:444/nfce/consulta?p=${accessKey}%7C3%7C1`],
    );
  });

  test('upgrades a redirect to HTTP, and names the app in every request', async () => {
    const { requests } = await fetchQrUrl((await publishNewReceipt({ uf: 'RJ' })).qrUrl);
    assert.equal(requests.length, 2);
    for (const { url, headers } of requests) {
      assert.match(url, /^https:/);
      assert.match(headers['user-agent'], /^Sobrou\//);
    }
  });
});

describe('failures', () => {
  const OUTCOMES_BY_FAILURE = {
    captcha: 'captcha',
    blocked: 'blocked',
    outage: 'portal_error',
    http_error: 'portal_error',
    not_found: 'not_found',
    cancelled: 'cancelled',
    truncated: 'incomplete',
    other_key: 'unknown_layout',
    connection_reset: 'unreachable',
    decompression_bomb: 'too_large',
  };

  for (const uf of ['SP', 'GO', 'CE', 'PE']) {
    // The markup of GO is inside a string literal, which has no recognisable layout when unterminated.
    const outcomes = { ...OUTCOMES_BY_FAILURE, ...(uf === 'GO' && { truncated: 'unknown_layout' }) };
    for (const [failure, expectedOutcome] of Object.entries(outcomes)) {
      test(`${failure} in ${uf} gives ${expectedOutcome} and no log output`, async (context) => {
        const loggers = ['log', 'info', 'warn', 'error'].map((name) => context.mock.method(console, name));
        const { qrUrl } = await publishNewReceipt({ uf, itemCount: 30 }, { failure });
        const { outcome, receipt } = await fetchQrUrl(qrUrl);
        assert.deepEqual({ outcome, receipt }, { outcome: expectedOutcome, receipt: undefined });
        assert.deepEqual(
          loggers.flatMap(({ mock }) => mock.calls),
          [],
        );
      });
    }
  }

  for (const failure of ['slow', 'endless']) {
    test(`${failure} gives timeout`, async () => {
      const { qrUrl } = await publishNewReceipt({}, { failure });
      assert.equal((await fetchQrUrl(qrUrl, { timeoutMs: 300 })).outcome, 'timeout');
    });
  }

  test('one timeout covers every request of an exchange', async () => {
    const { requests } = await fetchQrUrl((await publishNewReceipt({ uf: 'GO' })).qrUrl);
    assert.ok(requests[0].signal instanceof AbortSignal);
    assert.equal(requests[1].signal, requests[0].signal);
  });

  test('stops after MAX_REDIRECTS', async () => {
    const { outcome, requests } = await fetchQrUrl(
      (await publishNewReceipt({}, { failure: 'redirect_loop' })).qrUrl,
    );
    assert.deepEqual([outcome, requests.length], ['portal_error', 1 + MAX_REDIRECTS]);
  });

  test('makes no request for a redirect outside the table', async () => {
    const { outcome, requests } = await fetchQrUrl(
      (await publishNewReceipt({}, { failure: 'redirect_outside' })).qrUrl,
    );
    assert.deepEqual([outcome, requests.length], ['blocked', 1]);
  });

  const [portalHost] = PORTALS.SP.hosts;
  for (const location of [
    `https://${portalHost}.outside.invalid/`,
    `https://${portalHost}@outside.invalid/`,
    `https://${portalHost}:8443/`,
    `ftp://${portalHost}/`,
    '\\\\outside.invalid/',
    PORTALS.RJ.url,
  ]) {
    test(`refuses a redirect from SP to ${location}`, async () => {
      const transport = async () => new Response(null, { status: 302, headers: { location } });
      const { outcome, requests } = await fetchQrUrl(createReceipt().qrUrl, { transport });
      assert.deepEqual([outcome, requests.length], ['blocked', 1]);
    });
  }

  test('reads a receipt once the portal has it and has recovered', async () => {
    const receipt = createReceipt({ isOffline: true });
    assert.equal((await fetchQrUrl(receipt.qrUrl)).outcome, 'not_found');
    await publishReceipt(portalServer.origin, receipt, { failure: 'outage' });
    assert.equal((await fetchQrUrl(receipt.qrUrl)).outcome, 'portal_error');
    await publishReceipt(portalServer.origin, receipt);
    assert.equal((await fetchQrUrl(receipt.qrUrl)).outcome, 'receipt');
  });
});
