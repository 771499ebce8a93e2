import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toLocalDate } from '@sobrou/domain/dates';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { EXPENSE, createTestDevice } from '../../tests/support/sync/testDevice.js';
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
    const remote = createMemoryRemote();
    const options = { getNowMs: () => toLocalDate(EXPENSE.date).getTime() };
    const [first, second] = [
      await createTestDevice(remote, options),
      await createTestDevice(remote, options),
    ];
    for (const device of [first, second]) context.after(device.close);
    const id = await first.insert('transactions', EXPENSE);
    for (const device of [first, second]) await device.engine.flush();

    second.engine.setOnline(false);
    await CHANGES[firstChange](first.store, id);
    await CHANGES[secondChange](second.store, id);
    for (const device of [first, second, first]) await device.reconnectAndFlush();

    for (const { store } of [first, second]) {
      const entries = await store.find('transactions', 'true ORDER BY date');
      assert.deepEqual(
        entries.map(({ amountCents }) => amountCents),
        expectedAmounts,
      );
      for (const { receiptId } of entries) assert.equal(receiptId, entries[0].receiptId);
    }
  });
}
