import { expect } from '@playwright/test';
import { firestore } from '../../../dev/admin.js';

/** Options of `createReceipt`: lines of R$ 52,00, less a discount of R$ 2,00. */
export const SMALL_PURCHASE = {
  discountCents: 200,
  items: [
    { rawName: 'ARROZ T1 CAMIL 5KG', unitPrice: 27.9 },
    { rawName: 'LEITE UHT ITALAC INT 1L', quantity: 4, unitPrice: 4.9 },
    { rawName: 'BANANA PRATA KG', quantity: 0.75, unit: 'KG', unitPrice: 6 },
  ],
};

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export function openScanner(page) {
  return getButton(page, /^(Scan receipt|Escanear nota)$/).click();
}

/** Opens the scanner from Home and fills in `link`. Returns the button that submits it. */
export async function fillLink(page, link) {
  await openScanner(page);
  await page.getByTestId('paste-link').click();
  await page.getByTestId('receipt-link-input').fill(link);
  return getButton(page, /^(Fetch receipt|Buscar nota)$/);
}

export async function submitLink(page, link) {
  await (await fillLink(page, link)).click();
}

export async function expectScansLeft(page, scanCount) {
  await expect(page.getByTestId('home-scans-left')).toBeVisible();
  await expect(page.getByTestId('home-scans-left')).toHaveText(String(scanCount));
}

export async function confirmPreview(page) {
  await page.getByTestId('confirm-receipt').click();
  await expect(page.getByTestId('confirm-receipt')).toBeHidden();
  await expect(page.getByTestId('home-balance')).toBeVisible();
}

/** Returns the account's live documents of `collection` on the server. */
export async function readServerRows({ uid }, collection) {
  const { docs } = await firestore
    .collection(`users/${uid}/${collection}`)
    .where('deleted', '==', false)
    .get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

/** Asserts that the server holds `receipt`, its items and one expense, and nothing else. */
export async function expectRecordedOnce(
  account,
  { accessKey, totalCents, discountCents, items },
  expenseFields,
) {
  const receipts = await readServerRows(account, 'receipts');
  expect(receipts).toMatchObject([{ accessKey, totalCents, discountCents }]);
  expect(await readServerRows(account, 'receiptItems')).toHaveLength(items.length);
  expect(await readServerRows(account, 'transactions')).toMatchObject([
    { type: 'expense', amountCents: totalCents, receiptId: receipts[0].id, ...expenseFields },
  ]);
}
