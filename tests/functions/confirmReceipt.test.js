import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { validateRow } from '@sobrou/domain/validation';
import { createTombstone } from '../../functions/accounts/syncedWrites.js';
import { DRAFT_LIFETIME_MS } from '../../functions/receipts/drafts.js';
import { assertRefused, createIsolatedBackend } from '../support/isolatedBackend.js';
import {
  confirmDraft,
  createExpenseRow,
  createInstallmentRows,
  createPublishedReceipt,
  fetchDraft,
  recordReceipt,
} from '../support/receiptCalls.js';

const backend = createIsolatedBackend();

async function prepareDraft({ profile, ...receiptOptions } = {}) {
  const account = await backend.createAccount({ plan: 'strategist', profile });
  const receipt = await createPublishedReceipt(receiptOptions);
  await fetchDraft(account, receipt);
  return { account, receipt };
}

async function assertUsage(account, expectedUsage) {
  const { scansUsedThisMonth: scans, extraScanCredits: credits } = await account.readProfile();
  const receipts = (await account.listRows('receipts')).length;
  assert.deepEqual({ scans, credits, receipts }, { credits: 0, ...expectedUsage });
}

const listOutcomes = (results) =>
  results.map(({ status, reason }) => reason?.details?.reason ?? reason ?? status).sort();

test('writes the Receipt, its items, a Groceries expense and price points, and spends a scan', async () => {
  const { account, receipt } = await prepareDraft({
    issuedAt: '2026-12-31T23:40:00-03:00',
    discountCents: 150,
  });
  const { receiptId, transactionId } = await confirmDraft(account, receipt, { totalCents: 1, items: [] });

  const [expense] = await account.listRows('transactions');
  const expectedFields = {
    amountCents: receipt.totalCents,
    date: '2026-12-31',
    categoryId: 'groceries',
    note: '',
  };
  assert.deepEqual(
    expense,
    createExpenseRow({ ...expectedFields, id: transactionId, receiptId, createdAt: expense.createdAt }),
  );
  const [storedReceipt] = await account.listRows('receipts');
  validateRow('receipts', storedReceipt);
  assert.deepEqual([storedReceipt.id, storedReceipt.rawUrl], [receiptId, receipt.qrUrl]);
  const items = await account.listRows('receiptItems');
  items.forEach((item) => validateRow('receiptItems', item));
  assert.deepEqual(
    items.map(({ rawName }) => rawName),
    receipt.items.map(({ rawName }) => rawName),
  );

  const pricePoints = await backend.firestore
    .collection('pricePoints')
    .where('storeId', '==', receipt.store.cnpj)
    .get();
  assert.equal(pricePoints.size, receipt.items.length);
  await assertUsage(account, { scans: 1, receipts: 1 });
  const { revisions } = await account.readProfile();
  assert.deepEqual(revisions, {
    ...revisions,
    profile: 2,
    transactions: 1,
    receipts: 1,
    receiptItems: 1,
    dreams: 0,
  });
  assert.deepEqual(await account.profileRef.collection('receiptDrafts').listDocuments(), []);
});

test('records 990 items with descriptions of the maximum length', async () => {
  const items = Array.from({ length: 990 }, (_, index) => ({
    rawName: `${index} `.padEnd(120, 'MAÇÃ'),
    unitPrice: 1,
  }));
  const { account, receipt } = await prepareDraft({ items });
  await confirmDraft(account, receipt);
  assert.equal((await account.listRows('receiptItems')).length, 990);
});

describe('scan consumption', () => {
  test('spends the plan allowance before a credit', async () => {
    const { account, receipt } = await prepareDraft({
      profile: { scansUsedThisMonth: 4, extraScanCredits: 2 },
    });
    await confirmDraft(account, receipt);
    await assertUsage(account, { scans: 5, credits: 2, receipts: 1 });
    await recordReceipt(account, await createPublishedReceipt());
    await assertUsage(account, { scans: 5, credits: 1, receipts: 2 });
  });

  test('a stale monthKey counts as no scans used', async () => {
    const { account, receipt } = await prepareDraft({
      profile: { scansUsedThisMonth: 5, monthKey: '2020-01' },
    });
    await confirmDraft(account, receipt);
    await assertUsage(account, { scans: 1, receipts: 1 });
  });

  test('an expired draft, a zero total and a missing hash secret spend nothing', async () => {
    const { account, receipt } = await prepareDraft();
    const input = { accessKey: receipt.accessKey, transactionId: 'expense' };
    const getNowMs = () => Date.now() + DRAFT_LIFETIME_MS;
    await assertRefused(account.call('confirmReceipt', input, { getNowMs }), 'draft_missing');
    await assert.rejects(account.call('confirmReceipt', input, { getHashSecret: () => '' }), /hashSecret/);
    const freeReceipt = await createPublishedReceipt({
      items: [{ rawName: 'BRINDE', unitPrice: 5 }],
      discountCents: 500,
    });
    await assertRefused(recordReceipt(account, freeReceipt), 'invalid_total', { totalCents: 0 });
    await assertUsage(account, { scans: 0, receipts: 0 });
  });

  test("one user cannot confirm another's draft", async () => {
    const { receipt } = await prepareDraft();
    await assertRefused(
      confirmDraft(await backend.createAccount({ plan: 'strategist' }), receipt),
      'draft_missing',
    );
  });
});

describe('concurrency', () => {
  test('a retry after a lost response succeeds and spends nothing, even with no scan left', async () => {
    const { account, receipt } = await prepareDraft({ profile: { scansUsedThisMonth: 4 } });
    const ids = await confirmDraft(account, receipt);
    assert.deepEqual(await confirmDraft(account, receipt, { transactionId: ids.transactionId }), ids);
    await assertRefused(confirmDraft(account, receipt), 'duplicate', ids);
    await assertUsage(account, { scans: 5, receipts: 1 });
  });

  for (const [description, input, repeatOutcome] of [
    ['distinct ids', {}, 'duplicate'],
    ['one id', { transactionId: 'expense' }, 'fulfilled'],
  ]) {
    test(`20 concurrent confirmations with ${description} give one expense and spend one scan`, async () => {
      const { account, receipt } = await prepareDraft();
      const results = await Promise.allSettled(
        Array.from({ length: 20 }, () => confirmDraft(account, receipt, input)),
      );
      assert.deepEqual(listOutcomes(results), [...Array(19).fill(repeatOutcome), 'fulfilled']);
      assert.equal((await account.listRows('transactions')).length, 1);
      await assertUsage(account, { scans: 1, receipts: 1 });
    });
  }

  test('two receipts racing for the last scan give one success', async () => {
    const { account, receipt } = await prepareDraft({ profile: { scansUsedThisMonth: 4 } });
    const otherDraft = await fetchDraft(account, await createPublishedReceipt());
    const results = await Promise.allSettled(
      [receipt, otherDraft].map((draft) => confirmDraft(account, draft)),
    );
    assert.deepEqual(listOutcomes(results), ['fulfilled', 'no_scans_left']);
    await assertUsage(account, { scans: 5, receipts: 1 });
  });
});

describe('category', () => {
  for (const { categoryId, deletedIds = [], expectedId } of [
    { categoryId: 'health', expectedId: 'health' },
    { categoryId: 'absent', expectedId: 'groceries' },
    { categoryId: 'salary', expectedId: 'groceries' },
    { categoryId: 'health', deletedIds: ['health'], expectedId: 'groceries' },
    { categoryId: null, deletedIds: ['groceries'], expectedId: 'other-expense' },
  ]) {
    test(`${categoryId} with [${deletedIds}] deleted gives ${expectedId}`, async () => {
      const { account, receipt } = await prepareDraft();
      await account.writeRows({ categories: deletedIds.map(createTombstone) });
      await confirmDraft(account, receipt, { categoryId });
      assert.equal((await account.listRows('transactions'))[0].categoryId, expectedId);
    });
  }
});

describe('attaching', () => {
  test('sets the amount of a typed or recurring expense and changes nothing else', async () => {
    const { account, receipt } = await prepareDraft();
    const rows = ['a', 'b'].map((id) =>
      createExpenseRow({ id, seriesId: 'weekly', recurrenceRuleId: 'rule' }),
    );
    await account.writeRows({ transactions: rows });
    const { receiptId } = await confirmDraft(account, receipt, { transactionId: 'a', categoryId: 'health' });
    assert.deepEqual(await account.listRows('transactions'), [
      { ...rows[0], receiptId, amountCents: receipt.totalCents },
      rows[1],
    ]);
  });

  test('links every installment of a series and keeps their amounts', async () => {
    const { account, receipt } = await prepareDraft();
    const rows = createInstallmentRows(3);
    await account.writeRows({ transactions: rows });
    const { receiptId } = await confirmDraft(account, receipt, { transactionId: rows[1].id });
    assert.deepEqual(
      await account.listRows('transactions'),
      rows.map((row) => ({ ...row, receiptId })),
    );
    await assertRefused(confirmDraft(account, receipt), 'duplicate', { transactionId: rows[0].id });
  });

  test('refuses a deleted expense, an income and an expense with another receipt', async () => {
    const { account, receipt } = await prepareDraft();
    for (const [row, reason] of [
      [createTombstone('deleted'), 'transaction_deleted'],
      [createExpenseRow({ type: 'income' }), 'transaction_conflict'],
      [createExpenseRow({ receiptId: 'another' }), 'transaction_conflict'],
    ]) {
      await account.writeRows({ transactions: [row] });
      await assertRefused(confirmDraft(account, receipt, { transactionId: row.id }), reason);
    }
    await assertRefused(confirmDraft(account, receipt, { transactionId: 'a/b/c' }), 'invalid_input');
    await assertUsage(account, { scans: 0, receipts: 0 });
  });
});
