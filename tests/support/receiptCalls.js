import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { portalOrigin } from '../../dev/environment.js';
import { publishReceipt } from '../../dev/portal/client.js';
import { renderReceiptPage } from '../../dev/portal/layouts/index.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';

export async function createPublishedReceipt(receiptOptions, publicationOptions) {
  const receipt = createReceipt(receiptOptions);
  await publishReceipt(portalOrigin, receipt, publicationOptions);
  return receipt;
}

/** Returns the `page` that a device sends after loading `receipt` in its WebView. */
export function createDevicePage(receipt) {
  const { body, contentType } = renderReceiptPage('tabresult', receipt);
  return { text: body, contentType };
}

export async function fetchDraft(account, receipt) {
  const result = await account.call('fetchReceipt', { url: receipt.qrUrl });
  assert.equal(result.outcome, 'receipt');
  return result.receipt;
}

export function confirmDraft(account, { accessKey }, input) {
  return account.call('confirmReceipt', { accessKey, transactionId: randomUUID(), ...input });
}

/** Fetches and confirms `receipt`, and returns `{ receiptId, transactionId }`. */
export async function recordReceipt(account, receipt, input) {
  return confirmDraft(account, await fetchDraft(account, receipt), input);
}

export function createExpenseRow(fields) {
  return {
    id: randomUUID(),
    type: 'expense',
    amountCents: 1000,
    date: '2027-01-05',
    categoryId: 'dining',
    note: 'Typed by hand',
    receiptId: null,
    isOpeningBalance: false,
    seriesId: null,
    recurrenceRuleId: null,
    installmentNumber: null,
    installmentCount: null,
    createdAt: 1,
    ...fields,
  };
}

export function createInstallmentRows(installmentCount) {
  const seriesId = randomUUID();
  return Array.from({ length: installmentCount }, (_, index) =>
    createExpenseRow({
      id: `${seriesId}-${index}`,
      seriesId,
      installmentNumber: index + 1,
      installmentCount,
    }),
  );
}
