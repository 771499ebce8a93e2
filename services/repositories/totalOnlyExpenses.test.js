import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRecordedRows, createDraft, createScanDevice } from '../../tests/support/createScanDevice.js';
import { writeServerRows } from '../../tests/support/createTestStore.js';
import { createOfflineDevices, synchronizeDevices } from '../../tests/support/sync/testDevice.js';
import { confirmPendingReceipt } from '../receipts/confirmPendingReceipt.js';
import { reconcilers } from '../sync/reconcilers.js';
import { createReconciliation } from '../sync/reconciliation.js';
import { deletePendingReceipt } from './pendingReceipts.js';
import { scanQuery } from './scanQueries.js';
import { recordTotalOnly } from './totalOnlyExpenses.js';
import { deleteTransaction, updateTransaction } from './transactions.js';

const RECEIPT = createDraft({
  issuedAt: '2027-01-01T10:00:00-03:00',
  items: [{ rawName: 'CAFE', lineTotalCents: 4990 }],
});
// Neither the amount nor the date would produce the attach offer.
const TYPED_TOTAL = { amountCents: 5000, date: '2027-01-15', categoryId: 'groceries' };

const listEntries = ({ store }) => store.find('transactions', 'true ORDER BY date');
const listEntryIds = async (device) => (await listEntries(device)).map(({ id }) => id);
const runReconcilers = ({ store }) =>
  createReconciliation({ store, reconcilers, getNowMs: store.getNowMs }).writeReconciled(() => {});

async function createDeviceWithTotal() {
  const device = await createScanDevice();
  await device.saveScan(RECEIPT);
  await recordTotalOnly(device.store, RECEIPT.accessKey, TYPED_TOTAL);
  const [expense] = await listEntries(device);
  return { device, expense };
}

async function scanAndConfirm(device) {
  await device.saveReadyScan(RECEIPT);
  return confirmPendingReceipt(device, { accessKey: RECEIPT.accessKey, categoryId: 'groceries' });
}

test('a receipt that was discarded and scanned again attaches to its total-only expense', async () => {
  const { device, expense } = await createDeviceWithTotal();
  await deletePendingReceipt(device.store, RECEIPT.accessKey);
  assert.equal(await scanAndConfirm(device), expense.id);
});

test("a receipt attaches to another device's total-only expense", async () => {
  const { expense } = await createDeviceWithTotal();
  const secondDevice = await createScanDevice();
  await secondDevice.saveScan(RECEIPT);
  await writeServerRows(secondDevice.store, { transactions: expense });
  assert.equal(await scanAndConfirm(secondDevice), expense.id);
});

/** Returns two offline `devices` that each recorded the total of RECEIPT, and the `ids` of the expenses. */
async function createDevicesWithTotals() {
  const devices = await createOfflineDevices({ getNowMs: () => Date.parse('2027-03-20T15:00:00Z') });
  for (const { store } of devices) await recordTotalOnly(store, RECEIPT.accessKey, TYPED_TOTAL);
  return { devices, ids: (await Promise.all(devices.map(listEntryIds))).flat() };
}

const MONTHLY = { frequency: 'monthly', endDate: '2027-02-15' };
for (const [description, schedules, keptIndex] of [
  ['the first to sync', [], 0],
  ['the one in installments', [undefined, { installmentCount: 2 }], 1],
  ['one of two splits', [{ installmentCount: 3 }, { installmentCount: 2 }], 0],
  ['one of two recurring series', [MONTHLY, MONTHLY], 0],
]) {
  test(`two devices that record the total of one receipt keep ${description}`, async () => {
    const { devices, ids } = await createDevicesWithTotals();
    for (const [index, schedule] of schedules.entries()) {
      await updateTransaction(devices[index].store, ids[index], {}, { schedule, today: '2027-03-20' });
    }
    const expectedIds = await listEntryIds(devices[keptIndex]);
    await synchronizeDevices(...devices, ...devices);
    for (const device of devices) assert.deepEqual(await listEntryIds(device), expectedIds);
  });
}

for (const deletingIndex of [0, 1]) {
  for (const receiptId of [null, 'receipt']) {
    test(`deleting a total offline on device ${deletingIndex} keeps the other's, with receiptId ${receiptId}`, async () => {
      const { devices, ids } = await createDevicesWithTotals();
      const keptIndex = 1 - deletingIndex;
      await updateTransaction(devices[keptIndex].store, ids[keptIndex], { receiptId });
      await deleteTransaction(devices[deletingIndex].store, ids[deletingIndex]);
      await synchronizeDevices(...devices, ...devices);
      for (const device of devices) assert.deepEqual(await listEntryIds(device), [ids[keptIndex]]);
    });
  }
}

test('a receipt attaches to the remaining installments of its total-only expense', async () => {
  const { device, expense } = await createDeviceWithTotal();
  await updateTransaction(device.store, expense.id, {}, { schedule: { installmentCount: 12 } });
  await deleteTransaction(device.store, expense.id);
  assert.equal(await scanAndConfirm(device), (await listEntryIds(device))[0]);
});

for (const [description, changeExpense] of Object.entries({
  deleted: (store, id) => deleteTransaction(store, id, { undoToken: 'token' }),
  'turned into an income': (store, id) => updateTransaction(store, id, { type: 'income' }),
  'linked to another receipt': (store, id) => updateTransaction(store, id, { receiptId: 'other' }),
  async 'made recurring and then deleted alone'(store, id) {
    await updateTransaction(store, id, {}, { schedule: { frequency: 'yearly' }, today: TYPED_TOTAL.date });
    await deleteTransaction(store, id);
  },
})) {
  test(`a total-only expense that was ${description} can be recorded again`, async () => {
    const { device, expense } = await createDeviceWithTotal();
    const getTotalOnlyExpense = async () =>
      (await scanQuery.run(device.store, RECEIPT)).pending.totalOnlyExpense;
    await changeExpense(device.store, expense.id);
    assert.equal(await getTotalOnlyExpense(), null);
    await recordTotalOnly(device.store, RECEIPT.accessKey, { ...TYPED_TOTAL, amountCents: 7 });
    assert.equal((await getTotalOnlyExpense()).amountCents, 7);
  });
}

test('a total-only expense is removed when another device has confirmed its receipt', async () => {
  const { device } = await createDeviceWithTotal();
  await writeServerRows(device.store, buildRecordedRows(RECEIPT, 'confirmed'));
  await runReconcilers(device);
  assert.deepEqual(await listEntryIds(device), ['confirmed']);
});

test('installments stay when their receipt is attached to one of them', async () => {
  const { device, expense } = await createDeviceWithTotal();
  await updateTransaction(device.store, expense.id, {}, { schedule: { installmentCount: 2 } });
  const installmentIds = await listEntryIds(device);
  await writeServerRows(device.store, buildRecordedRows(RECEIPT, expense.id));
  await runReconcilers(device);
  assert.deepEqual(await listEntryIds(device), installmentIds);
});

test('a queued link to a receipt that another device deleted is cleared', async () => {
  const { device, expense } = await createDeviceWithTotal();
  await updateTransaction(device.store, expense.id, { receiptId: 'other' });
  await writeServerRows(device.store, { receipts: { id: 'other', deleted: true } });
  await runReconcilers(device);
  assert.deepEqual(await listEntries(device), [expense]);
});
