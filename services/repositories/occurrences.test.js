import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarMonths, toLocalDate } from '@sobrou/domain/dates';
import { buildOccurrence } from '@sobrou/domain/transactions/recurrence';
import { SERIES_SCOPES, getSeriesIndex } from '@sobrou/domain/transactions/series';
import fc from 'fast-check';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { createTestDevice, loseRequest, synchronizeDevices } from '../../tests/support/sync/testDevice.js';
import { generateOccurrences } from './occurrences.js';
import { createTransaction, deleteTransaction, updateTransaction } from './transactions.js';

const START_DATE = '2027-01-05';
const RENT = { id: 'rent', type: 'expense', amountCents: 100, date: START_DATE, categoryId: 'housing' };

const listEntries = (device) => device.store.find('transactions', 'true ORDER BY date, id');

/** Runs `scenario` on two offline devices that share a series, then returns the state they converge on. */
async function runScenario(scenario, { entry = RENT, frequency = 'monthly' } = {}) {
  const remote = createMemoryRemote();
  let today = START_DATE;
  const options = { isOnline: false, getNowMs: () => toLocalDate(today).getTime() };
  const [editing, stale] = [await createTestDevice(remote, options), await createTestDevice(remote, options)];
  function openLater(device, monthCount) {
    today = addCalendarMonths(today, monthCount);
    return device.store.write((transaction) => generateOccurrences(transaction, today));
  }
  try {
    await createTransaction(editing.store, entry, { schedule: { frequency }, today });
    await synchronizeDevices(editing, stale);
    await scenario({ editing, stale, openLater });
    await synchronizeDevices(editing, stale, editing);
    const entries = await listEntries(editing);
    assert.deepEqual(await listEntries(stale), entries);
    for (const { store } of [editing, stale])
      assert.deepEqual(await store.query('SELECT id FROM outbox'), []);
    const rule = await editing.store.get('recurrenceRules', entry.id);
    return { entries, rule, today, amounts: entries.map(({ amountCents }) => amountCents) };
  } finally {
    await Promise.all([editing.close(), stale.close()]);
  }
}

for (const firstDeviceName of ['editing', 'stale']) {
  /** `change` happens on one device, while the other generates three more months from the old rule. */
  const runRace = (change) =>
    runScenario(async (context) => {
      await change(context.editing.store);
      if (firstDeviceName === 'editing') await synchronizeDevices(context.editing);
      await context.openLater(context.stale, 3);
      await synchronizeDevices(context.stale);
    });

  test(`a new amount and day reach stale occurrences (${firstDeviceName} device pushes first)`, async () => {
    const { amounts, entries } = await runRace((store) =>
      updateTransaction(store, 'rent_6', { amountCents: 200, date: '2027-07-20' }, { scope: 'following' }),
    );
    assert.deepEqual(amounts, [...Array(6).fill(100), ...Array(10).fill(200)]);
    assert.deepEqual(
      entries.map(({ date }) => date.slice(8)),
      [...Array(6).fill('05'), ...Array(10).fill('20')],
    );
  });

  test(`an ended or deleted series does not continue (${firstDeviceName} device pushes first)`, async () => {
    for (const [scope, expectedCount] of Object.entries({ single: 15, following: 2, all: 0 })) {
      const { entries } = await runRace((store) =>
        deleteTransaction(store, 'rent_2', { scope, undoToken: 'token' }),
      );
      assert.equal(entries.length, expectedCount, scope);
    }
  });
}

test('a corrected occurrence does not overwrite an edit that reaches the server first', async () => {
  const { amounts } = await runScenario(async ({ editing, stale, openLater }) => {
    await updateTransaction(editing.store, 'rent', { amountCents: 200 }, { scope: 'all' });
    await synchronizeDevices(editing);
    await openLater(stale, 1);
    stale.interceptors.commitPush = loseRequest;
    stale.engine.setOnline(true);
    await stale.engine.synchronizeData();
    stale.engine.setOnline(false);
    await openLater(editing, 0);
    await updateTransaction(editing.store, 'rent_13', { amountCents: 7 });
  });
  assert.deepEqual(amounts, [...Array(13).fill(200), 7]);
});

test('ending a long series keeps its past when the push stops between batches', async () => {
  const { entries } = await runScenario(
    async ({ editing, stale }) => {
      await editing.update('recurrenceRules', 'rent', { note: 'queued before the entries' });
      await deleteTransaction(editing.store, 'rent_250', { scope: 'following' });
      editing.interceptors.commitPush = (sendRequest) => {
        editing.interceptors.commitPush = loseRequest;
        return sendRequest();
      };
      editing.engine.setOnline(true);
      await editing.engine.synchronizeData();
      editing.engine.setOnline(false);
      await synchronizeDevices(stale);
    },
    { entry: { ...RENT, date: '2022-01-05' }, frequency: 'weekly' },
  );
  assert.equal(entries.length, 250);
});

test('after random series edits on two devices, every upcoming occurrence agrees with the rule', async () => {
  const stepArbitrary = fc.record({
    deviceName: fc.constantFrom('editing', 'stale'),
    action: fc.constantFrom('amount', 'amount', 'date', 'delete', 'wait', 'wait', 'sync', 'sync'),
    scope: fc.constantFrom(...SERIES_SCOPES),
    number: fc.integer({ min: 10, max: 28 }),
  });
  async function runStep(context, { deviceName, action, scope, number }) {
    const device = context[deviceName];
    const entries = await listEntries(device);
    const entry = entries[number % entries.length];
    if (action === 'wait') return context.openLater(device, 1);
    if (action === 'sync' || !entry) return synchronizeDevices(device);
    if (action === 'delete') return deleteTransaction(device.store, entry.id, { scope });
    const patch = action === 'date' ? { date: entry.date.slice(0, 8) + number } : { amountCents: number };
    return updateTransaction(device.store, entry.id, patch, { scope });
  }
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }), async (steps) => {
      const { entries, rule, today } = await runScenario(async (context) => {
        for (const step of steps) await runStep(context, step);
      });
      for (const entry of entries.filter(({ recurrenceRuleId, date }) => recurrenceRuleId && date >= today)) {
        assert.deepEqual(entry, { ...entry, ...buildOccurrence(rule, getSeriesIndex(entry)) });
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});
