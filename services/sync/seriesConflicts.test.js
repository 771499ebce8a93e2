import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toLocalDate } from '@sobrou/domain/dates';
import fc from 'fast-check';
import { EXPENSE, createOfflineDevices, synchronizeDevices } from '../../tests/support/sync/testDevice.js';
import { deleteTransaction, updateTransaction } from '../repositories/transactions.js';

const applySchedule = (schedule) => (store, id) =>
  updateTransaction(store, id, {}, { schedule, today: EXPENSE.date });
const CHANGES = {
  'a split in 2': applySchedule({ installmentCount: 2 }),
  'a split in 3': applySchedule({ installmentCount: 3 }),
  'a split in 3 that starts at 2': applySchedule({ installmentCount: 3, firstNumber: 2 }),
  'a split in 4': applySchedule({ installmentCount: 4 }),
  'a rule of two months': applySchedule({ frequency: 'monthly', endDate: '2027-02-05' }),
  'an endless weekly rule': applySchedule({ frequency: 'weekly' }),
  'a new amount': (store, id) => updateTransaction(store, id, { amountCents: 1200 }),
  'a receipt': (store, id) => updateTransaction(store, id, { receiptId: 'receipt' }),
  'a deletion': deleteTransaction,
};

const listEntries = ({ store }) => store.find('transactions', 'true ORDER BY date, id');

/** Returns two offline `devices` that share the expense `id`. */
async function createDevicePair() {
  const devices = await createOfflineDevices({ getNowMs: () => toLocalDate(EXPENSE.date).getTime() });
  const id = await devices[0].insert('transactions', EXPENSE);
  await synchronizeDevices(...devices);
  return { devices, id };
}

for (const [firstChange, secondChange, expectedAmounts] of [
  ['a split in 3', 'a split in 2', [500, 500]],
  ['a split in 3', 'a split in 3', [334, 333, 333]],
  ['a split in 3', 'a split in 4', [250, 250, 250, 250]],
  ['a split in 3', 'a rule of two months', [1000, 1000]],
  ['a rule of two months', 'a split in 3', [334, 333, 333]],
  ['a rule of two months', 'an endless weekly rule', [1000, 1000]],
  ['a split in 3', 'a split in 3 that starts at 2', [334, 333, 333]],
  ['a split in 3 that starts at 2', 'a split in 3', [333, 333]],
  ['a split in 3', 'a new amount', [400, 400, 400]],
  ['a new amount', 'a split in 2', [500, 500]],
  ['a rule of two months', 'a new amount', [1200, 1000]],
  ['a new amount', 'a rule of two months', [1200, 1000]],
  ['a receipt', 'a split in 2', [500, 500]],
  ['a split in 2', 'a receipt', [500, 500]],
  ['a deletion', 'a split in 3', []],
  ['a deletion', 'a rule of two months', []],
  ['a split in 3', 'a deletion', []],
  ['a rule of two months', 'a deletion', []],
]) {
  test(`${firstChange} on one device and then ${secondChange} on an offline one count once`, async (context) => {
    const { devices, id } = await createDevicePair();
    for (const device of devices) context.after(device.close);
    await CHANGES[firstChange](devices[0].store, id);
    await CHANGES[secondChange](devices[1].store, id);
    await synchronizeDevices(...devices, devices[0]);

    for (const device of devices) {
      const entries = await listEntries(device);
      assert.deepEqual(
        entries.map(({ amountCents }) => amountCents),
        expectedAmounts,
      );
      for (const { receiptId } of entries) assert.equal(receiptId, entries[0].receiptId);
    }
  });
}

test('random changes to one entry on two devices never stop sync, and converge', async () => {
  const changes = [
    ...Object.values(CHANGES),
    (store, id) => updateTransaction(store, id, { date: '2027-01-31' }, { scope: 'all' }),
    (store, id) => deleteTransaction(store, id, { scope: 'all', undoToken: 'token' }),
    (store) => store.undoRemoval('token'),
  ];
  const stepArbitrary = fc.tuple(fc.nat(1), fc.nat(changes.length - 1), fc.nat(3));
  async function runHistory(steps) {
    const { devices, id } = await createDevicePair();
    try {
      for (const [deviceIndex, changeIndex, syncDraw] of steps) {
        const device = devices[deviceIndex];
        await changes[changeIndex](device.store, id).catch(({ code }) => assert.equal(code, 'entry_deleted'));
        if (syncDraw === 0) await synchronizeDevices(device);
      }
      await synchronizeDevices(...devices, ...devices);
      assert.deepEqual(await listEntries(devices[0]), await listEntries(devices[1]));
      for (const { store } of devices) assert.deepEqual(await store.query('SELECT id FROM outbox'), []);
    } finally {
      await Promise.all(devices.map((device) => device.close()));
    }
  }
  const historyArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 6 });
  await fc.assert(fc.asyncProperty(historyArbitrary, runHistory), { seed: 1, numRuns: 30 });
});
