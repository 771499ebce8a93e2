import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { inspect } from 'node:util';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createValidRow, listFieldCases, OWNER_COLLECTIONS } from './fieldCases.js';
import { createOwner, pushRows } from './rulesEnvironment.js';

for (const collectionName of OWNER_COLLECTIONS) {
  describe(`${collectionName} fields`, () => {
    const validRow = createValidRow(collectionName);
    let owner;
    before(async () => {
      owner = await createOwner();
    });

    for (const [fieldName, field] of Object.entries(COLLECTIONS[collectionName].fields)) {
      test(`${fieldName} takes its boundary values and nothing else`, async () => {
        const { valid, invalid } = listFieldCases(field);
        const createRow = (value) => ({ ...validRow, [fieldName]: value });
        await assertSucceeds(pushRows(owner, collectionName, valid.map(createRow)));
        for (const value of invalid) {
          await assert.rejects(
            pushRows(owner, collectionName, [createRow(value)]),
            { code: 'permission-denied' },
            `${fieldName} = ${inspect(value)}`,
          );
        }
      });
    }

    test('an undeclared field is denied', async () => {
      await assertFails(pushRows(owner, collectionName, [{ ...validRow, isAdmin: true }]));
    });

    test('a batch of full rows stays within the limits on look-ups and expressions', async () => {
      await assertSucceeds(
        pushRows(owner, collectionName, Array(50).fill(createValidRow(collectionName, -1))),
      );
    });
  });
}
