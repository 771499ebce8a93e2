import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { toSaoPauloDate } from '@sobrou/domain/dates';
import fc from 'fast-check';
import { createAccount } from '../../dev/accounts.js';
import {
  contributeReceipt,
  createList,
  createStore,
  findEmptyOrigin,
  offsetPosition,
  readPricePoints,
} from '../support/prices/fixtures.js';
import { computeReferenceRanking, summarizeRanking } from '../support/prices/referenceComparison.js';
import { BOUNDARY_CASES, createScenarioArbitrary } from '../support/prices/scenarios.js';

let account;
before(async () => {
  account = await createAccount({ plan: 'visionary' });
});

/** Asserts that `comparePrices` equals the reference, and returns the ranking as `[storeIndex, totalCents]`. */
async function runScenario({ radius, storeOffsets, receipts, items: itemInputs }) {
  const origin = await findEmptyOrigin();
  const stores = await Promise.all(
    storeOffsets.map(async (offsetKm) => {
      const store = await createStore(offsetPosition(origin, { northKm: radius + offsetKm }));
      return { ...store, id: store.cnpj, distanceKm: radius + offsetKm };
    }),
  );
  for (const { storeIndex, receiptNumber, ...receipt } of receipts) {
    const store = stores[storeIndex];
    await contributeReceipt({ ...receipt, store, accessKey: `${store.cnpj}${receiptNumber}` });
  }
  const { listId, items } = await createList(account.uid, itemInputs);
  const result = await account.call('comparePrices', { listId, ...origin, radius });

  const pricePoints = (await Promise.all(stores.map((store) => readPricePoints(store.cnpj)))).flat();
  const today = toSaoPauloDate(Date.now());
  assert.deepEqual(
    summarizeRanking(result.stores),
    computeReferenceRanking({ items, stores, pricePoints, radius, today }),
  );
  return result.stores.map(({ id, totalCents }) => [
    stores.findIndex((store) => store.id === id),
    totalCents,
  ]);
}

for (const [title, { scenario, expected }] of Object.entries(BOUNDARY_CASES)) {
  test(title, async () => assert.deepEqual(await runScenario(scenario), expected));
}

test('comparePrices equals the brute-force reference over the raw price points', async () => {
  let rankedStoreCount = 0;
  const property = fc.asyncProperty(createScenarioArbitrary(8), async (scenario) => {
    rankedStoreCount += (await runScenario(scenario)).length;
  });
  await fc.assert(property, { seed: 6, numRuns: 12, endOnFailure: true });
  assert.ok(rankedStoreCount >= 12, `Only ${rankedStoreCount} stores were ranked in all scenarios`);
});
