import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import { buildContribution, buildDream } from '../../tests/support/dreamRows.js';
import { createOfflineDevices, synchronizeDevices } from '../../tests/support/sync/testDevice.js';
import { createDream, dreamDetailQuery, dreamListQuery, removeDream, updateDream } from './dreams.js';
import { dequeueCelebration, nextCelebrationQuery } from './dreamsCelebrations.js';
import { removeContribution, saveContribution } from './dreamsContributions.js';
import {
  acceptLeftoverOffer,
  declineLeftoverOffer,
  emergencyFundQuery,
  leftoverOfferQuery,
} from './dreamsProposals.js';

const today = '2027-03-15';

async function createStore(rows) {
  const store = await createTestStore();
  await writeServerRows(store, { dreams: [buildDream({ startDate: '2027-01-01' })], ...rows });
  return store;
}

const readDream = (store, dreamId = 'trip') =>
  dreamDetailQuery.run(store, { dreamId, today, contributionLimit: 2 });
const saveAmount = (store, amountCents, id) =>
  saveContribution(store, { original: id && { id }, dreamId: 'trip', amountCents, date: today });
const buildEntry = (type, date, amountCents, isOpeningBalance = false) => ({
  type,
  date,
  amountCents,
  isOpeningBalance,
  categoryId: `other-${type}`,
});

test("the initial amount is saved, but is neither history nor this month's payment", async () => {
  const store = await createStore();
  await createDream(store, { ...buildDream({ id: 'car' }), initialAmountCents: 30_000 }, today);
  const { savedCents, thisMonthCents, lastDepositCents, monthlyTotals } = await readDream(store, 'car');
  assert.deepEqual([savedCents, thisMonthCents, lastDepositCents, monthlyTotals], [30_000, 0, null, []]);
});

test('the detail has only its own totals, by month, and its newest contributions first', async () => {
  const store = await createStore({
    dreamContributions: [
      buildContribution(300, { date: '2027-03-01' }),
      buildContribution(100, { date: '2027-02-28' }),
      buildContribution(-50, { date: '2027-03-09' }),
      buildContribution(999, { date: '2027-03-10', dreamId: 'car' }),
    ],
  });
  const { monthlyTotals, contributions, thisMonthCents, lastDepositCents } = await readDream(store);
  assert.deepEqual(monthlyTotals, [
    { monthKey: '2027-02', amountCents: 100 },
    { monthKey: '2027-03', amountCents: 250 },
  ]);
  assert.deepEqual(
    contributions.map(({ amountCents }) => amountCents),
    [-50, 300],
  );
  assert.deepEqual([thisMonthCents, lastDepositCents], [250, 300]);
});

test('no withdrawal, edit or deletion takes the savings below zero', async () => {
  const deposit = buildContribution(500, { id: 'deposit' });
  const store = await createStore({ dreamContributions: [deposit, buildContribution(-200)] });
  await assert.rejects(saveAmount(store, -301), { code: 'dream_overdrawn' });
  await assert.rejects(saveAmount(store, 199, 'deposit'), { code: 'dream_overdrawn' });
  await assert.rejects(removeContribution(store, deposit, 'undo'), { code: 'dream_overdrawn' });
  await saveAmount(store, -300);
  assert.equal((await readDream(store)).netCents, 0);
});

test('an overdrawn Dream can be corrected in steps', async () => {
  const store = await createStore({
    dreamContributions: [
      buildContribution(500),
      buildContribution(-400),
      buildContribution(-400, { id: 'second' }),
    ],
  });
  await saveAmount(store, -300, 'second');
  const { savedCents, overdrawnCents, hasMoreContributions } = await readDream(store);
  assert.deepEqual([savedCents, overdrawnCents, hasMoreContributions], [0, 200, true]);
});

test('a target reached by lowering it is celebrated, once', async () => {
  const store = await createStore({ dreamContributions: [buildContribution(500)] });
  await updateDream(store, 'trip', { targetAmountCents: 500 }, today);
  assert.equal((await nextCelebrationQuery.run(store)).id, 'trip');
  await dequeueCelebration(store, 'trip');
  await saveAmount(store, -100);
  await saveAmount(store, 100);
  assert.equal(await nextCelebrationQuery.run(store), null);
});

test('only a new target amount or date restarts the plan', async () => {
  const store = await createStore();
  await updateDream(store, 'trip', { title: 'Beach', targetDate: null }, today);
  assert.equal((await readDream(store)).startDate, '2027-01-01');
  await updateDream(store, 'trip', { targetDate: '2028-01-01' }, today);
  assert.equal((await readDream(store)).startDate, today);
});

test('undoing the deletion of a Dream restores its savings', async () => {
  const store = await createStore({ dreamContributions: [buildContribution(500)] });
  await removeDream(store, 'trip', 'undo');
  assert.deepEqual(await dreamListQuery.run(store, { today }), []);
  await store.undoRemoval('undo');
  assert.equal((await readDream(store)).savedCents, 500);
});

test('the emergency fund averages only complete months of expenses', async () => {
  const transactions = [
    buildEntry('expense', '2026-11-01', 900_000, true),
    buildEntry('expense', '2026-12-28', 1000),
    buildEntry('expense', '2027-01-20', 100_000),
    buildEntry('expense', '2027-03-01', 7000),
  ];
  const store = await createStore({ transactions });
  assert.equal(await emergencyFundQuery.run(store, { today }), null);
  await writeServerRows(store, { transactions: buildEntry('expense', '2027-02-28', 200_000) });
  assert.deepEqual(await emergencyFundQuery.run(store, { today }), {
    averageCents: 150_000,
    targetCents: 900_000,
  });
});

test('each month with a leftover is offered until answered, without the opening balance', async () => {
  const transactions = [
    buildEntry('expense', '2027-01-10', 100),
    buildEntry('income', '2027-02-01', 900_000, true),
    buildEntry('income', '2027-02-05', 5000),
    buildEntry('expense', '2027-02-28', 2000),
    buildEntry('income', '2027-03-01', 700),
  ];
  const store = await createStore({ transactions });
  const readOffer = (date) => leftoverOfferQuery.run(store, { today: date });
  assert.equal(await readOffer('2027-02-15'), null);
  assert.deepEqual(await readOffer(today), {
    monthKey: '2027-02',
    surplusCents: 3000,
    savedCents: 0,
    amountCents: 3000,
  });
  await declineLeftoverOffer(store, '2027-02');
  assert.equal(await readOffer(today), null);
  assert.equal((await readOffer('2027-04-01')).amountCents, 700);
});

test("the leftover offer excludes what was already saved from that month's income", async () => {
  const date = '2027-02-10';
  for (const [dreamContributions, expectedCents] of [
    [[buildContribution(2000, { date }), buildContribution(-500, { date })], 3500],
    [[buildContribution(5000, { date })], undefined],
    [[buildContribution(900, { date, isInitialAmount: true }), buildContribution(-500, { date })], 5000],
    [[buildContribution(900, { date, id: 'leftover-2027-01' }), buildContribution(1, { date: today })], 5000],
  ]) {
    const store = await createStore({ transactions: buildEntry('income', date, 5000), dreamContributions });
    assert.equal((await leftoverOfferQuery.run(store, { today }))?.amountCents, expectedCents);
  }
});

test("two offline devices that accept a month's leftover deposit it once", async () => {
  const devices = await createOfflineDevices();
  const deposit = { dreamId: 'trip', amountCents: 3000, date: today };
  for (const { store } of devices) await acceptLeftoverOffer(store, '2027-02', deposit);
  await acceptLeftoverOffer(devices[1].store, '2027-03', { ...deposit, amountCents: 700 });
  await synchronizeDevices(...devices, ...devices);
  for (const { store } of devices) {
    const contributions = await store.find('dreamContributions', 'true ORDER BY amountCents');
    assert.deepEqual(
      contributions.map(({ amountCents }) => amountCents),
      [700, 3000],
    );
  }
});

test('editing a contribution keeps a field that another device changed meanwhile', async () => {
  const original = buildContribution(500, { id: 'deposit', date: '2027-03-01' });
  const store = await createStore({ dreamContributions: { ...original, amountCents: 700 } });
  await saveContribution(store, { original, dreamId: 'trip', amountCents: 500, date: today });
  const { amountCents, date } = await store.get('dreamContributions', 'deposit');
  assert.deepEqual([amountCents, date], [700, today]);
});
