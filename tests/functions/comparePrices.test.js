import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { before, test } from 'node:test';
import { MAX_COMPARED_ITEMS } from '@sobrou/domain/comparison/comparedItems';
import { callFunction, createAccount, writeRows } from '../../dev/accounts.js';
import {
  contributeReceipt,
  createIsolatedOrigin,
  createList,
  createStore,
  findEmptyOrigin,
  offsetPosition,
} from '../support/prices/fixtures.js';

const MILK = { rawName: 'LEITE ITALAC INTEGRAL 1L', unitPrice: 5 };
const hasReason = (reason) => (error) => error.details?.reason === reason;

let account;
before(async () => {
  account = await createAccount({ plan: 'visionary' });
});

for (const name of ['comparePrices', 'nearbyStores']) {
  const input = { listId: 'list', ...createIsolatedOrigin() };

  test(`${name} needs a current Visionary plan`, async () => {
    const strategist = await createAccount({ plan: 'strategist' });
    const expired = await createAccount({ plan: 'visionary', profile: { planRenewsAt: Date.now() - 1 } });
    await assert.rejects(callFunction(name, input), hasReason('unauthenticated'));
    await assert.rejects(strategist.call(name, input), hasReason('plan_required'));
    await assert.rejects(expired.call(name, input), hasReason('plan_required'));
  });

  test(`${name} refuses an invalid search area`, async () => {
    for (const override of [
      { radius: 0.9 },
      { radius: 21 },
      { lat: 91 },
      { lng: '1' },
      { municipalityCode: 'x' },
    ]) {
      await assert.rejects(account.call(name, { ...input, ...override }), hasReason('invalid_input'));
    }
  });
}

test('nearbyStores returns the stores within 5 km by default, nearest first', async () => {
  const origin = await findEmptyOrigin();
  const offsets = [{ eastKm: -4.99 }, { northKm: -1 }, { northKm: 4, eastKm: 4 }, { eastKm: 5.01 }];
  const [far, near] = await Promise.all(offsets.map((offset) => createStore(offsetPosition(origin, offset))));
  const { stores } = await account.call('nearbyStores', origin);
  assert.deepEqual(
    stores.map(({ id, distanceKm }) => [id, distanceKm]),
    [
      [near.cnpj, 1],
      [far.cnpj, 4.99],
    ],
  );
});

test('a store located only by municipality is found in that municipality, without a distance', async () => {
  const center = await findEmptyOrigin();
  const municipalityCode = String(randomInt(9_000_000, 9_999_999));
  const store = await createStore({ ...center, precision: 'municipality', municipalityCode });
  await contributeReceipt({ store, items: [MILK] });
  const { listId } = await createList(account.uid, ['leite']);

  const position = offsetPosition(center, { northKm: 15 });
  const { stores } = await account.call('comparePrices', {
    listId,
    ...position,
    radius: 1,
    municipalityCode,
  });
  assert.deepEqual(
    stores.map(({ id, distanceKm }) => [id, distanceKm]),
    [[store.cnpj, null]],
  );
  assert.deepEqual((await account.call('nearbyStores', center)).stores, []);
});

test('future-dated and zero prices do not affect a comparison', async () => {
  const origin = await findEmptyOrigin();
  const store = await createStore(origin);
  await contributeReceipt({ store, ageDays: 4, items: [MILK] });
  await contributeReceipt({ store, ageDays: -2, items: [{ ...MILK, unitPrice: 4 }] });
  await contributeReceipt({ store, items: Array(3).fill({ ...MILK, unitPrice: 0 }) });
  const { listId } = await createList(account.uid, ['leite']);
  const [{ lines }] = (await account.call('comparePrices', { listId, ...origin })).stores;
  assert.deepEqual(
    lines.map(({ totalCents, ageDays }) => [totalCents, ageDays]),
    [[500, 4]],
  );
});

test("deleted items and another user's list are not compared", async () => {
  const { listId, items } = await createList(account.uid, ['leite', 'arroz']);
  await writeRows(account.uid, { listItems: [{ id: items[0].id, deleted: true }] });
  const input = { listId, ...createIsolatedOrigin() };
  const otherAccount = await createAccount({ plan: 'visionary' });
  assert.deepEqual(
    (await account.call('comparePrices', input)).items.map((item) => item.label),
    ['arroz'],
  );
  assert.deepEqual((await otherAccount.call('comparePrices', input)).items, []);
});

test('an oversized list is refused', async () => {
  const { listId } = await createList(account.uid, Array(MAX_COMPARED_ITEMS + 1).fill('leite'));
  await assert.rejects(
    account.call('comparePrices', { listId, ...createIsolatedOrigin() }),
    hasReason('invalid_input'),
  );
});
