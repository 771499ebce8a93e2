// Runs three devices of one account through a generated history and checks the outcome against the oracle.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DEVICE_COUNT, START_MS, createActions, stepArbitrary } from './historyActions.js';
import { createHistoryOracle } from './historyOracle.js';
import { createTestDevice } from './testDevice.js';

async function assertMonthlyTotals(store) {
  const expected = await store.query(
    `SELECT substr(date, 1, 7) AS monthKey, type, categoryId, isOpeningBalance,
       sum(amountCents) AS amountCents, count(*) AS entryCount
     FROM transactions GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4`,
  );
  assert.deepEqual(await store.query('SELECT * FROM monthlyTotals ORDER BY 1, 2, 3, 4'), expected);
}

async function runHistory(remote, steps) {
  const oracle = createHistoryOracle();
  const commitPush = (push) => remote.commitPush(push).then(() => oracle.recordCommit(push));
  // The extra device stays offline until the end, so its rows are exactly the server's.
  const clocksMs = Array(DEVICE_COUNT + 1).fill(START_MS);
  const allDevices = await Promise.all(
    clocksMs.map((_, index) =>
      createTestDevice({ ...remote, commitPush }, { isOnline: false, getNowMs: () => clocksMs[index] }),
    ),
  );
  const devices = allDevices.slice(0, DEVICE_COUNT);
  try {
    await devices[0].reconnectAndFlush();
    for (const collection of ['profile', 'categories']) {
      for (const row of await devices[0].store.find(collection)) oracle.recordCreation(collection, row);
    }
    const actions = createActions({ oracle, devices, clocksMs });
    for (const step of steps) {
      await actions[step.actionName](devices[step.deviceIndex], step);
      await oracle.assertQueuedEditsVisible(devices[step.deviceIndex]);
    }
    // The first round sends every change, the second the repairs that they cause, and the third pulls those.
    for (const device of [...devices, ...devices]) await device.reconnectAndFlush({ includeHeld: true });
    await actions.deliverDelayedRequests();
    for (const device of allDevices) {
      const { pendingCount, refusedCount } = await device.reconnectAndFlush();
      assert.deepEqual({ pendingCount, refusedCount }, { pendingCount: 0, refusedCount: 0 });
      for (const collection of ['profile', 'categories', 'transactions'])
        await oracle.assertFinalRows(device, collection);
      await assertMonthlyTotals(device.store);
    }
  } finally {
    await Promise.all(allDevices.map((device) => device.close()));
  }
}

/** `createRemote` returns the remote of a new account; `parameters` are those of `fc.assert`. */
export function assertHistoriesConverge(createRemote, parameters) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => runHistory(await createRemote(), steps));
  return fc.assert(property, { seed: 20270107, ...parameters });
}
