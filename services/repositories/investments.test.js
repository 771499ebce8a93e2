import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import { buildIncome } from '../../tests/support/reportRows.js';
import { deleteInvestment, investmentsQuery, saveInvestment } from './investments.js';
import { balanceSummaryQuery } from './totals.js';

const VALUES = {
  name: ' Tesouro   Selic ',
  kind: 'fixed_income',
  currentValueCents: 5000,
  today: '2027-01-05',
};

async function createInvestment() {
  const store = await createTestStore();
  await saveInvestment(store, {}, VALUES);
  const [investment] = await investmentsQuery.run(store);
  return { store, investment };
}

test('only a changed value moves the valuation date', async () => {
  const { store, investment } = await createInvestment();
  assert.deepEqual([investment.name, investment.valuationDate], ['Tesouro Selic', '2027-01-05']);
  await saveInvestment(store, investment, { ...VALUES, kind: 'funds', today: '2027-02-01' });
  assert.deepEqual(await investmentsQuery.run(store), [{ ...investment, kind: 'funds' }]);
});

test('an edit keeps a field that another device changed while the editor was open', async () => {
  const { store, investment } = await createInvestment();
  await writeServerRows(store, { investments: { ...investment, name: 'CDB' } });
  await saveInvestment(store, investment, { ...VALUES, currentValueCents: 0, today: '2027-02-01' });
  assert.deepEqual(await investmentsQuery.run(store), [
    { ...investment, name: 'CDB', currentValueCents: 0, valuationDate: '2027-02-01' },
  ]);
});

test('investments and capital change the net worth and never the balance', async () => {
  const { store, investment } = await createInvestment();
  await writeServerRows(store, {
    profile: { availableCapitalCents: 300 },
    transactions: buildIncome(20, VALUES.today),
  });
  async function readTotals() {
    const { balanceCents, netWorthCents } = await balanceSummaryQuery.run(store, { today: VALUES.today });
    return [balanceCents, netWorthCents];
  }
  assert.deepEqual(await readTotals(), [20, 5320]);
  await deleteInvestment(store, investment.id, 'undo-token');
  assert.deepEqual(await readTotals(), [20, 320]);
  await store.undoRemoval('undo-token');
  assert.deepEqual(await readTotals(), [20, 5320]);
});
