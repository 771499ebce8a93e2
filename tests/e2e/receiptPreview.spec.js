import { addCalendarDays } from '@sobrou/domain/dates';
import { createAccount, writeRows } from '../../dev/accounts.js';
import { firestore } from '../../dev/admin.js';
import { createExpenseRow, createPublishedReceipt } from '../support/receiptCalls.js';
import { captureScreen, expect, setOffline, test } from './fixtures.js';
import {
  confirmPreview,
  expectRecordedOnce,
  expectScansLeft,
  getButton,
  readServerRows,
  SMALL_PURCHASE,
  submitLink,
} from './support/scanning.js';

async function openPreview(openDevice) {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openDevice(account);
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('receipt-preview')).toBeVisible();
  return { account, receipt, page };
}

test('Cancel spends no scan and can be undone @scanning', async ({ openDevice }) => {
  const { account, page } = await openPreview(openDevice);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Undo').click();
  await getButton(page.getByTestId('pending-receipt'), 'Discard').click();
  await expect(page.getByTestId('pending-receipts')).toBeHidden();
  await expectScansLeft(page, 5);
  expect(await readServerRows(account, 'transactions')).toEqual([]);
});

test('a store keeps its nickname and category, and a long receipt is readable @scanning', async ({
  openDevice,
}) => {
  const account = await createAccount({ plan: 'strategist', language: 'pt-BR' });
  const receipt = await createPublishedReceipt({ itemCount: 120, discountCents: 350, surchargeCents: 1200 });
  const page = await openDevice(account, { locale: 'pt-BR' });
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('receipt-difference')).toHaveText('R$ 12,00');
  await expect(page.getByTestId('receipt-category')).toContainText('Mercado');
  await captureScreen(page, 'receipt-preview');
  expect(await page.getByTestId('receipt-item').count()).toBeLessThan(60);
  await getButton(page, 'Renomear loja').click();
  await page.getByLabel('Apelido da loja').fill('  Padoca  da esquina ');
  await getButton(page, 'Salvar').click();
  await page.getByTestId('receipt-category').click();
  await page.getByRole('radio', { name: 'Comer fora' }).click();
  await confirmPreview(page);
  await expectRecordedOnce(account, receipt, { categoryId: 'dining' });

  await submitLink(page, (await createPublishedReceipt({ store: receipt.store })).qrUrl);
  await expect(page.getByTestId('receipt-store')).toHaveText('Padoca da esquina');
  await expect(page.getByTestId('receipt-category')).toContainText('Comer fora');
  await getButton(page, 'Voltar').click();

  await page.getByTestId('home-recent-row').click();
  await getButton(page, 'Ver os 120 itens').scrollIntoViewIfNeeded();
  await captureScreen(page, 'receipt-in-editor');
  await getButton(page, 'Ver os 120 itens').click();
  const firstItem = page.getByTestId('receipt-screen').getByTestId('receipt-item').first();
  await firstItem.click();
  await expect(firstItem).toContainText(`Na nota: ${receipt.items[0].rawName}`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'receipt-dark');
});

test('a receipt attaches to a typed expense of the same amount unless the user declines @scanning', async ({
  openDevice,
}) => {
  const account = await createAccount({ plan: 'strategist', language: 'pt-BR' });
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const expense = createExpenseRow({
    amountCents: 5000,
    note: 'Feira',
    date: addCalendarDays(receipt.issuedAt.slice(0, 10), -2),
  });
  await writeRows(account.uid, { transactions: [expense] });
  const page = await openDevice(account, { locale: 'pt-BR' });

  await submitLink(page, (await createPublishedReceipt(SMALL_PURCHASE)).qrUrl);
  await page.getByRole('checkbox', { name: 'Vincular a nota a essa despesa' }).click();
  await confirmPreview(page);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 100,00');

  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('attach-offer')).toContainText('(Feira)');
  await captureScreen(page, 'receipt-attach-offer');
  await confirmPreview(page);
  await expectScansLeft(page, 3);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 100,00');
  expect(await readServerRows(account, 'transactions')).toContainEqual(
    expect.objectContaining({ ...expense, receiptId: expect.any(String) }),
  );
});

test('a confirmation whose response is lost spends one scan, also across a restart @scanning', async ({
  openDevice,
}) => {
  const { account, receipt, page } = await openPreview(openDevice);
  await page.route('**/confirmReceipt', async (route) => {
    await route.fetch();
    await setOffline(page, true);
    await route.abort();
  });
  await getButton(page, 'Confirm').click();
  await expect(page.getByText('We could not reach the server')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('pending-receipt')).toContainText('Ready to confirm');

  await setOffline(page, false);
  await expectScansLeft(page, 4);
  await expect(page.getByTestId('pending-receipts')).toBeHidden();
  await expectRecordedOnce(account, receipt);
});

test('an expired draft is fetched again on Confirm @scanning', async ({ openDevice }) => {
  const { account, receipt, page } = await openPreview(openDevice);
  await firestore.doc(`users/${account.uid}/receiptDrafts/${receipt.accessKey}`).update({ expiresAt: 0 });
  await confirmPreview(page);
  await expectRecordedOnce(account, receipt);
});

test('a receipt can be scanned again right after its expense is deleted @scanning', async ({
  openDevice,
}) => {
  const { account, receipt, page } = await openPreview(openDevice);
  await confirmPreview(page);
  // A stopped clock keeps the deletion inside its Undo window.
  await page.clock.setFixedTime(Date.now());
  await page.getByTestId('home-recent-row').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByTestId('home-balance')).toHaveText('R$ 0,00');

  await submitLink(page, receipt.qrUrl);
  await confirmPreview(page);
  await expectScansLeft(page, 3);
  await expect(page.getByTestId('home-balance')).toHaveText('-R$ 50,00');
  await expectRecordedOnce(account, receipt);
});

test('opening a ready receipt from Home dismisses its prompt @scanning', async ({ openDevice }) => {
  const receipt = await createPublishedReceipt(SMALL_PURCHASE);
  const page = await openDevice(await createAccount({ plan: 'strategist' }));
  await setOffline(page, true);
  await submitLink(page, receipt.qrUrl);
  await expect(page.getByTestId('receipt-status')).toContainText('Waiting for a connection');
  await page.reload();
  await setOffline(page, false);
  await expect(page.getByTestId('snackbar')).toContainText('ready to confirm');

  await page.getByTestId('pending-receipt').getByText('Ready to confirm').click();
  await expect(page.getByTestId('receipt-preview')).toBeVisible();
  // Shorter than the prompt's own duration.
  await expect(page.getByTestId('snackbar')).toBeHidden({ timeout: 4000 });
});
