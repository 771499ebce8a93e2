import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStore } from '../../tests/support/createTestStore.js';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { createTestDevice, synchronizeDevices } from '../../tests/support/sync/testDevice.js';
import { adjustBalance } from './balanceAdjustment.js';
import { balanceSummaryQuery } from './totals.js';
import { createTransaction, deleteTransaction } from './transactions.js';

const TODAY = '2027-01-15';

const setBalance = (store, type, amountCents) =>
  adjustBalance(store, { type, amountCents, note: '', today: TODAY });
const getSummary = (store) => balanceSummaryQuery.run(store, { today: TODAY });

test("an adjustment records the difference from today's balance", async () => {
  const store = await createTestStore();
  for (const date of [TODAY, '2027-01-16']) {
    await createTransaction(store, { type: 'expense', amountCents: 100, categoryId: 'groceries', date });
  }
  assert.equal(await setBalance(store, 'income', 900), 1000);
  assert.equal(await setBalance(store, 'income', 900), 0);
  assert.equal(await setBalance(store, 'income', 0), -900);
  assert.equal(await setBalance(store, 'expense', 50), -50);
  await assert.rejects(setBalance(store, 'income', 999_999_999), { code: 'adjustment_too_large' });
  const { balanceCents, incomeCents, expenseCents } = await getSummary(store);
  assert.deepEqual([balanceCents, incomeCents, expenseCents], [-50, 1000, 1050]);
});

test('an adjustment after the deletion of an earlier one keeps the others', async () => {
  const store = await createTestStore();
  await setBalance(store, 'income', 100);
  const [firstEntry] = await store.find('transactions', 'true');
  await setBalance(store, 'income', 300);
  await deleteTransaction(store, firstEntry.id);
  assert.equal(await setBalance(store, 'income', 700), 500);
  assert.equal((await getSummary(store)).balanceCents, 700);
});

test('two offline devices that both adjust converge on the last balance', async (context) => {
  const remote = createMemoryRemote();
  const devices = [
    await createTestDevice(remote, { isOnline: false }),
    await createTestDevice(remote, { isOnline: false }),
  ];
  context.after(() => Promise.all(devices.map((device) => device.close())));
  await setBalance(devices[0].store, 'expense', 200);
  await setBalance(devices[1].store, 'income', 900);
  await synchronizeDevices(devices[0], devices[1], devices[0]);
  for (const { store } of devices) assert.equal((await getSummary(store)).balanceCents, 900);
});
