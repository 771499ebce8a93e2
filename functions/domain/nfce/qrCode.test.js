import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { computeCheckDigit, isValidAccessKey } from './accessKey.js';
import { MAX_QR_TEXT_LENGTH } from './limits.js';
import { PORTALS, buildPortalUrl } from './portals.js';
import { parseQrCode } from './qrCode.js';

function createKey({ ibgeCode = '35', cnpj = '99001100000152', model = '65', emissionType = '1' } = {}) {
  const characters = `${ibgeCode}2702${cnpj}${model}002000031415${emissionType}92653589`;
  return characters + computeCheckDigit(characters);
}

const BASE_URL = PORTALS.SP.url;
const KEY = createKey();
const OFFLINE_KEY = createKey({ emissionType: '9' });
const HASH = 'C0FFEE12'.repeat(5);
const DIGEST = '4a'.repeat(28);
const TIMESTAMP = Buffer.from('2027-02-09T23:40:00-03:00').toString('hex');
const CLEAN_URL = `${BASE_URL}?p=${KEY}|3|1`;

// Query, version, totalCents and date.
const FORMATS = {
  'version 1': [
    `chNFe=${KEY}&nVersao=100&tpAmb=1&dhEmi=${TIMESTAMP}&vNF=52.30&cHashQRCode=${HASH}`,
    1,
    5230,
    '2027-02-09',
  ],
  'version 2 online': [`p=${KEY}|2|1|1|${HASH}`, 2, null, null],
  'version 2 online, hash cut to digits': [`p=${KEY}|2|1|1|4821`, 2, null, null],
  'version 2 offline': [`p=${OFFLINE_KEY}|2|1|09|52.30|${DIGEST}|1|${HASH}`, 2, 5230, '2027-02-09'],
  'offline, decimal comma and no digest': [`p=${OFFLINE_KEY}|2|1|09|52,3||1|${HASH}`, 2, 5230, '2027-02-09'],
  'offline, ending after the total': [`p=${OFFLINE_KEY}|2|1|09|52`, 2, 5200, '2027-02-09'],
  'offline, a day that the month lacks': [`p=${OFFLINE_KEY}|2|1|30|52.30`, 2, 5230, null],
  'offline layout with an online key': [`p=${KEY}|2|1|09|52.30|${DIGEST}|1|${HASH}`, 2, 5230, '2027-02-09'],
  'version 3 online': [`p=${KEY}|3|1`, 3, null, null],
  'version 3 offline': [`p=${OFFLINE_KEY}|3|1|09|52.30|||ab+/Cd==`, 3, 5230, '2027-02-09'],
  'only a key': [`p=${KEY}`, null, null, null],
};

describe('formats', () => {
  for (const [name, [query, ...expectedFields]] of Object.entries(FORMATS)) {
    test(name, () => {
      const qrCode = parseQrCode(`${BASE_URL}?${query}`);
      assert.deepEqual([qrCode.version, qrCode.totalCents, qrCode.date], expectedFields);
      assert.equal(qrCode.isOffline, query.includes(OFFLINE_KEY));
      assert.equal(decodeURIComponent(buildPortalUrl(qrCode)), `${BASE_URL}?${query}`);
      assert.doesNotMatch(buildPortalUrl(qrCode), /[|+]/);
    });
  }

  test('a key with letters, in either case', () => {
    const accessKey = createKey({ cnpj: '7XK2M9QA000144' });
    assert.equal(parseQrCode(`${BASE_URL}?p=${accessKey.toLowerCase()}|3|1`).accessKey, accessKey);
  });

  test('every current and former host leads to the address in the table', () => {
    for (const { ibgeCode, url, hosts, aliasHosts } of Object.values(PORTALS)) {
      const accessKey = createKey({ ibgeCode });
      for (const host of [...hosts, ...aliasHosts]) {
        assert.equal(
          buildPortalUrl(parseQrCode(`http://${host}/any?p=${accessKey}|3|1`)),
          `${url}?p=${accessKey}%7C3%7C1`,
        );
      }
    }
  });
});

describe('variations give the same request as the clean code', () => {
  for (const [name, text] of Object.entries({
    'encoded pipes': CLEAN_URL.replaceAll('|', '%7c'),
    'doubly encoded pipes': CLEAN_URL.replaceAll('|', '%257C'),
    'upper case': CLEAN_URL.toUpperCase(),
    'no scheme': CLEAN_URL.replace('https://', ''),
    'default port': CLEAN_URL.replace('.br/', '.br:443/'),
    'two question marks': CLEAN_URL.replace('?', '??'),
    'a parameter before p': CLEAN_URL.replace('?', '?funcao=1&?'),
    'a parameter after p': `${CLEAN_URL}&utm_source=share`,
    'p in the fragment': CLEAN_URL.replace('?', '#/qrcode?'),
    'no parameter name': CLEAN_URL.replace('p=', ''),
    'surrounding invisible characters': `\ufeff \u200e${CLEAN_URL}\r\n\u001b`,
    'a line feed inside': CLEAN_URL.replace('|', '\n|'),
    'a key in groups': CLEAN_URL.replace(KEY, KEY.replace(/.{4}/g, '$&%20')),
    'the maximum length': CLEAN_URL.padEnd(MAX_QR_TEXT_LENGTH),
    'the full stop of a sentence': `${CLEAN_URL}.`,
    'a message around it': `Segue a nota do mercado: ${CLEAN_URL} obrigado`,
    'quotation marks': `"${CLEAN_URL}"`,
  })) {
    test(name, () => assert.equal(buildPortalUrl(parseQrCode(text)), `${BASE_URL}?p=${KEY}%7C3%7C1`));
  }
});

describe('rejections', () => {
  for (const [reason, ...texts] of [
    ['empty', '', ' \n'],
    ['too_long', CLEAN_URL.padEnd(MAX_QR_TEXT_LENGTH + 1)],
    ['pix', '00020126330014br.gov.bcb.pix0111chave-teste5204000053039865802BR'],
    ['nfe', createKey({ model: '55' }), CLEAN_URL.replace(KEY, createKey({ model: '55' }))],
    [
      'cfe_sat',
      `CFe${createKey({ model: '59' })}`,
      `${createKey({ model: '59' })}|20250209101500|52.30||c2ln`,
    ],
    ['unsupported_model', createKey({ model: '57' })],
    ['access_key_only', KEY, KEY.replace(/.{4}/g, '$& '), `${KEY}|3|1`],
    ['not_url', '7890000000017', 'WIFI:S:Loja;;', 'obrigado pela preferência'],
    [
      'unknown_host',
      CLEAN_URL.replace('.br/', '.br.outside.invalid/'),
      CLEAN_URL.replace('.br/', '.br@outside.invalid/'),
      CLEAN_URL.replace('.br/', '.br:8443/'),
      CLEAN_URL.replace('https', 'ftp'),
      `https://outside.invalid/?next=${CLEAN_URL}`,
      `outside.invalid/?next=${CLEAN_URL}`,
    ],
    ['missing_access_key', BASE_URL, CLEAN_URL.replace(KEY, KEY.slice(1)), CLEAN_URL.replace(KEY, `${KEY}0`)],
    ['invalid_access_key', CLEAN_URL.replace('31415', '31416')],
    [
      'homologation',
      `${BASE_URL}?p=${KEY}|3|2`,
      `${BASE_URL}?CHNFE=${KEY}&amp;NVERSAO=100&amp;TPAMB=2`,
      `https://${PORTALS.SP.homologationHosts[0]}/qrcode?p=${KEY}|3|1`,
    ],
    ['invalid_environment', `${BASE_URL}?p=${KEY}|3|7`],
    ['state_mismatch', `${PORTALS.RJ.url}?p=${KEY}|3|1`],
  ]) {
    test(reason, () => {
      for (const text of texts) assert.deepEqual(parseQrCode(text), { valid: false, reason }, text);
    });
  }
});

describe('properties', () => {
  const PARAMETERS = { seed: 65, numRuns: 3000 };
  const validText = fc.constantFrom(...Object.values(FORMATS).map(([query]) => `${BASE_URL}?${query}`));
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('', '%7C', '\ud800', ...'%|&#@/\\.9'),
  );
  const edits = fc.array(fc.tuple(fc.nat(300), fc.oneof(fc.nat(3), fc.nat(300)), insertion), {
    maxLength: 4,
  });

  test('a mutated or truncated code is rejected, or yields a valid key and a request to its own portal', () => {
    const property = fc.property(validText, edits, (text, editList) => {
      const applyEdit = (result, [index, length, inserted]) =>
        result.slice(0, index) + inserted + result.slice(index + length);
      const qrCode = parseQrCode(editList.reduce(applyEdit, text));
      if (!qrCode.valid) return assert.equal(typeof qrCode.reason, 'string');
      assert.ok(isValidAccessKey(qrCode.accessKey));
      assert.ok(buildPortalUrl(qrCode).startsWith(`${BASE_URL}?`));
      // The server parses the `url` that the app sends.
      assert.deepEqual(parseQrCode(qrCode.url), qrCode);
    });
    fc.assert(property, PARAMETERS);
  });

  test('arbitrary text is rejected', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => !parseQrCode(text).valid),
      PARAMETERS,
    );
  });
});
