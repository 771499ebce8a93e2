import { createAccount } from '../../dev/accounts.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { confirmFetchedReceipt, fetchPrintedReceipt } from '../../dev/scanReceipt.js';
import { captureScreen, expect, openTab, setOffline, test } from './fixtures.js';
import {
  TODAY,
  deleteEntry,
  expectBalance,
  fillEntry,
  getEditor,
  getEntryRows,
  listServerRows,
  openNewEntry,
  saveEntry,
  signInAt,
  stepMonth,
} from './support/transactions.js';

async function chooseInstallments(page, count) {
  await page.getByRole('radio', { name: 'Installments' }).click();
  await page.getByLabel('Number of installments').fill(count);
}

async function createAccountWithReceipt() {
  const account = await createAccount({ plan: 'strategist' });
  const receipt = createReceipt({
    issuedAt: `${TODAY}T10:00:00-03:00`,
    items: [{ rawName: 'AZEITE EXTRA VIRGEM 500ML', quantity: 2, unitPrice: 50 }],
  });
  await confirmFetchedReceipt(account.uid, await fetchPrintedReceipt(receipt));
  return account;
}

test('installments under way add up and keep day 31 @transactions', async ({ page }) => {
  const account = await createAccount();
  await signInAt(page, account);
  await openNewEntry(page);
  await fillEntry(page, { amount: '1000,05', note: 'Sofa', date: '2026-01-31' });
  await chooseInstallments(page, '10');
  await page.getByLabel('Start at installment').fill('11');
  await page.getByTestId('entry-save').click();
  await expect(page.getByText('Use a number from 1 to 10.')).toBeVisible();
  await page.getByLabel('Start at installment').fill('4');
  await expect(page.getByTestId('installment-preview')).toContainText('10/10 (R$ 100,00 on Jul 31, 2026)');
  await captureScreen(page, 'editor-installments');
  await saveEntry(page);
  await expect.poll(() => listServerRows(account, 'transactions')).toHaveLength(7);

  await openTab(page, 'Transactions');
  await expect(getEntryRows(page, '4/10')).toContainText('100,01');
  await stepMonth(page);
  await expect(page.getByTestId('day-heading')).toHaveText('Saturday, February 28Upcoming');
  await getEntryRows(page, '5/10').click();
  await deleteEntry(page, 'This and later entries');
  await page.clock.fastForward(10_000);
  await expect.poll(() => listServerRows(account, 'transactions')).toMatchObject([{ installmentNumber: 4 }]);
});

test('a recurring salary is edited and deleted by scope, with Undo @transactions', async ({ page }) => {
  await signInAt(page, await createAccount());
  await openNewEntry(page, 'income');
  await fillEntry(page, { amount: '3000' });
  await page.getByRole('radio', { name: 'Recurring' }).click();
  await saveEntry(page);
  await expectBalance(page, 'R$ 3.000,00');

  await openTab(page, 'Transactions');
  await stepMonth(page);
  await expect(page.getByTestId('day-heading')).toContainText('February 15');
  await getEntryRows(page).click();
  await fillEntry(page, { amount: '3500' });
  await page.getByTestId('entry-save').click();
  await captureScreen(page, 'editor-scope');
  await page.getByRole('button', { name: 'This and later entries' }).click();

  for (const scopeLabel of ['Only this entry', 'This and later entries', 'All entries']) {
    await getEntryRows(page, '3.500,00').click();
    await deleteEntry(page, scopeLabel);
    await expect(getEntryRows(page)).toHaveCount(0);
    await page.getByRole('button', { name: 'Undo' }).click();
  }
  await expect(getEntryRows(page)).toHaveCount(1);

  // Two years on, without a connection, the series has continued past the entries created at first.
  await setOffline(page, true);
  await page.clock.setSystemTime('2028-01-15T12:00-03:00');
  await page.clock.fastForward('01:00');
  await expectBalance(page, 'R$ 87.000,00');
});

test('a scanned expense is split, and its receipt goes with the last entry @transactions', async ({
  page,
}) => {
  const account = await createAccountWithReceipt();
  await signInAt(page, account);
  await openTab(page, 'Transactions');
  await getEntryRows(page, 'Boa Colheita').click();
  await deleteEntry(page);
  await page.getByRole('button', { name: 'Undo' }).click();
  await getEntryRows(page, 'Boa Colheita').click();
  await expect(page.getByTestId('linked-receipt')).toContainText('Azeite');
  await expect(getEditor(page).getByRole('radio', { name: 'Income', exact: true })).toHaveCount(0);
  await captureScreen(page, 'editor-scanned');
  await chooseInstallments(page, '3');
  await saveEntry(page);
  await expect(page.getByTestId('month-expense')).toHaveText('R$ 33,34');
  await expect.poll(() => listServerRows(account, 'transactions')).toHaveLength(3);

  await getEntryRows(page, '1/3').click();
  await deleteEntry(page, 'Only this entry');
  await page.clock.fastForward(10_000);
  await expect.poll(() => listServerRows(account, 'transactions')).toHaveLength(2);
  expect(await listServerRows(account, 'receipts')).toHaveLength(1);

  await stepMonth(page);
  await getEntryRows(page, '2/3').click();
  await expect(page.getByTestId('linked-receipt')).toContainText('Azeite');
  await deleteEntry(page, 'All entries');
  await page.clock.fastForward(10_000);
  await expect.poll(() => listServerRows(account, 'receipts')).toEqual([]);
  expect(await listServerRows(account, 'receiptItems')).toEqual([]);
});

test('an expense is linked to a recorded receipt @transactions', async ({ page }) => {
  const account = await createAccountWithReceipt();
  await signInAt(page, account);
  await openNewEntry(page);
  await fillEntry(page, { amount: '9', note: 'Delivery' });
  await page.getByRole('button', { name: 'Link a receipt' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Boa Colheita' }).click();
  await saveEntry(page);
  await expect.poll(() => listServerRows(account, 'transactions')).toHaveLength(2);

  await openTab(page, 'Transactions');
  await page.getByTestId('search-toggle').click();
  await page.getByTestId('search-input').fill('azeite delivery');
  await expect(getEntryRows(page)).toHaveText([/Boa Colheita.*Delivery/]);
});
