import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { EXPENSE, createTestDevice } from '../../tests/support/sync/testDevice.js';
import { updateTransaction } from './transactions.js';

for (const expectedAmounts of [
  [500, 500],
  [334, 333, 333],
  [250, 250, 250, 250],
]) {
  const installmentCount = expectedAmounts.length;
  test(`an expense split in 3 on one device and in ${installmentCount} on another counts once`, async (context) => {
    const remote = createMemoryRemote();
    const [first, second] = [await createTestDevice(remote), await createTestDevice(remote)];
    for (const device of [first, second]) context.after(device.close);
    const id = await first.insert('transactions', EXPENSE);
    for (const device of [first, second]) await device.engine.flush();

    second.engine.setOnline(false);
    await updateTransaction(first.store, id, {}, { schedule: { installmentCount: 3 } });
    await updateTransaction(second.store, id, {}, { schedule: { installmentCount } });
    for (const device of [first, second, first]) await device.reconnectAndFlush();

    for (const { store } of [first, second]) {
      const entries = await store.find('transactions', 'true ORDER BY date');
      assert.deepEqual(
        entries.map(({ amountCents }) => amountCents),
        expectedAmounts,
      );
    }
  });
}
