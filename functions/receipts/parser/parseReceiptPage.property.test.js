import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { FAILURE_OUTCOMES, LAYOUT_NAMES, renderReceiptPage } from '../../../dev/portal/layouts/index.js';
import { createCnpj, createReceipt } from '../../../dev/portal/receiptFactory.js';
import { parseReceiptPage } from './parseReceiptPage.js';

const SEED = 65;
const BUYER = { cpf: '52998224725', name: 'MARIA COMPRADORA' };
const FIXED_FIELDS = {
  store: { cnpj: createCnpj('11222333') },
  number: 1234,
  issuedAt: Date.UTC(2027, 0, 5, 15, 20, 37),
};
const FIXED_RECEIPT = {
  ...createReceipt({ ...FIXED_FIELDS, itemCount: 3, discountCents: 125, surchargeCents: 990 }),
  buyer: BUYER,
};

const itemArbitrary = fc.record({
  rawName: fc.string({ maxLength: 40 }).map((text) => `A${text}Z`.replace(/ +/g, ' ')),
  quantity: fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000),
  unit: fc.constantFrom('UN', 'Kg', 'KG0001', 'PACOTE'),
  unitPrice: fc.integer({ min: 1, max: 50_000 }).map((cents) => cents / 100),
});

const mutationArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  deleteCount: fc.nat(60),
  insertion: fc.oneof(
    fc.string(),
    fc.constantFrom(
      '<',
      '</tr>',
      '<table>',
      '</div>',
      '<!--',
      '<script>',
      '"',
      '\\',
      '&#0;',
      '-',
      '9'.repeat(400),
    ),
  ),
});

function applyMutation(body, { position, deleteCount, insertion }) {
  const index = position % body.length;
  return body.slice(0, index) + insertion + body.slice(index + deleteCount);
}

function summarizeLines({ items, totalCents }) {
  return {
    totalCents,
    lines: items.map((item) => [item.rawName, item.quantity, item.unit, item.lineTotalCents]),
  };
}

for (const layoutName of LAYOUT_NAMES) {
  describe(layoutName, () => {
    const { body } = renderReceiptPage(layoutName, FIXED_RECEIPT);

    test('reads back arbitrary lines', () => {
      const property = fc.property(fc.array(itemArbitrary, { minLength: 1, maxLength: 5 }), (items) => {
        const expected = createReceipt({ ...FIXED_FIELDS, items });
        const { receipt } = parseReceiptPage(renderReceiptPage(layoutName, expected));
        assert.deepEqual(summarizeLines(receipt), summarizeLines(expected));
      });
      fc.assert(property, { seed: SEED, numRuns: 100 });
    });

    test('gives the whole receipt or none for every truncation', () => {
      const expected = parseReceiptPage({ body });
      assert.equal(expected.outcome, 'receipt');
      for (let length = 0; length < body.length; length += 1) {
        const result = parseReceiptPage({ body: body.slice(0, length) });
        if (['incomplete', 'unknown_layout'].includes(result.outcome)) continue;
        assert.deepEqual(result, expected, `length ${length} gave ${result.outcome}`);
      }
    });

    test('gives a failure or a well-formed receipt without the buyer after mutations', () => {
      const property = fc.property(
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
        (mutations) => {
          const { outcome, receipt } = parseReceiptPage({ body: mutations.reduce(applyMutation, body) });
          if (outcome !== 'receipt') return assert.ok(FAILURE_OUTCOMES.includes(outcome));
          // Two mutations can damage both a row and the count or total that would reveal it.
          if (mutations.length === 1) assert.equal(receipt.items.length, FIXED_RECEIPT.items.length);
          assert.ok(
            [receipt.totalCents, receipt.discountCents, Date.parse(receipt.issuedAt)].every(
              Number.isSafeInteger,
            ),
          );
          assert.ok(receipt.items.every(({ quantity, unitPrice }) => Number.isFinite(quantity * unitPrice)));
          assert.doesNotMatch(JSON.stringify(receipt), new RegExp(`${BUYER.cpf}|${BUYER.name}`));
        },
      );
      fc.assert(property, { seed: SEED, numRuns: 500 });
    });
  });
}

test('never reads a receipt from arbitrary bytes and charsets', () => {
  const charsetArbitrary = fc.oneof(
    fc.string(),
    fc.constantFrom(
      'utf-16',
      'x-user-defined',
      'iso-2022-jp',
      'iso-2022-kr',
      'iso-8859-8-i',
      'x-mac-cyrillic',
    ),
  );
  const property = fc.property(fc.uint8Array(), charsetArbitrary, (bytes, charset) => {
    const { outcome } = parseReceiptPage({
      body: Buffer.from(bytes),
      contentType: `text/html; charset=${charset}`,
    });
    assert.ok(FAILURE_OUTCOMES.includes(outcome));
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
