import { createAccount } from '../../dev/accounts.js';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { confirmFetchedReceipt, fetchPrintedReceipt } from '../../dev/scanReceipt.js';
import { captureScreen, expect, openTab, setOffline, signIn, test } from './fixtures.js';
import {
  addEntry,
  chooseListOption,
  fillEntry,
  getEntryRows,
  listServerRows,
  openNewEntry,
  saveEntry,
} from './support/transactions.js';

async function deleteCategory(page, name) {
  await page.getByRole('button', { name: `Delete ${name}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('category-card').filter({ hasText: name })).toHaveCount(0);
}

test('a category is added, edited and deleted into Other @transactions', async ({ page }) => {
  await signIn(page, await createAccount());
  const sheet = page.getByTestId('category-sheet');
  await openNewEntry(page);
  await fillEntry(page, { amount: '60' });
  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByRole('button', { name: 'New category' }).click();
  await sheet.getByLabel('Name').fill(' groceries ');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(sheet.getByRole('alert')).toHaveText('A category with this name already exists.');
  await sheet.getByLabel('Name').fill('Gifts');
  await sheet.getByRole('radio', { name: 'Pink' }).click();
  await sheet.getByRole('radio', { name: 'Gift' }).click();
  await captureScreen(page, 'category-sheet');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: 'Gifts' })).toBeChecked();
  await saveEntry(page);

  await chooseListOption(page, 'Categories');
  await page.getByRole('button', { name: 'Edit Gifts' }).click();
  await sheet.getByLabel('Name').fill('Birthdays');
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('category-card').first()).toContainText('Birthdays1 entry');
  await expect(page.getByRole('button', { name: 'Delete Other' })).toHaveCount(0);
  await captureScreen(page, 'categories');
  await deleteCategory(page, 'Birthdays');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getEntryRows(page)).toContainText('Other');
});

test('an entry or a scan added to a category deleted elsewhere goes to Other @transactions', async ({
  openDevice,
}) => {
  const account = await createAccount({ plan: 'strategist' });
  const [deletingPage, addingPage] = await Promise.all([openDevice(account), openDevice(account)]);
  await setOffline(addingPage, true);
  await chooseListOption(deletingPage, 'Categories');
  await deleteCategory(deletingPage, 'Groceries');
  await expect
    .poll(() => listServerRows(account, 'categories'))
    .not.toContainEqual(expect.objectContaining({ name: 'Groceries' }));
  await addEntry(addingPage, { amount: '25', category: 'Groceries' });
  await confirmFetchedReceipt(account.uid, await fetchPrintedReceipt(createReceipt()));

  await setOffline(addingPage, false);
  await openTab(addingPage, 'Transactions');
  await expect(getEntryRows(addingPage, 'Other')).toHaveCount(2);
  await expect
    .poll(() => listServerRows(account, 'transactions'))
    .toMatchObject(Array(2).fill({ categoryId: 'other-expense' }));
  await deletingPage.reload();
  await expect(deletingPage.getByTestId('home-recent-row')).toHaveText([/Other/, /Other/]);
});
