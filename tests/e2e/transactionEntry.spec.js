import { createAccount, writeRows } from '../../dev/accounts.js';
import { captureScreen, expect, openTab, setOffline, signIn, test } from './fixtures.js';
import {
  TODAY,
  addEntry,
  chooseListOption,
  createAccountWithEntries,
  deleteEntry,
  expectBalance,
  fillEntry,
  getEditor,
  getEntryRows,
  listServerRows,
  openNewEntry,
  saveEntry,
  signInAt,
} from './support/transactions.js';

test('a new account has no balance, entries or scans @acceptance-1 @transactions', async ({ page }) => {
  await signIn(page, await createAccount());
  await expectBalance(page, 'R$ 0,00');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(page.getByTestId('home-scans-left')).toHaveText('0');
  await captureScreen(page, 'home-empty');

  await openTab(page, 'Transactions');
  const list = page.getByTestId('transactions-screen');
  await expect(list.getByText('No entries yet')).toBeVisible();
  await captureScreen(page, 'transactions-empty');
  await list.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByTestId('entry-amount')).toBeFocused();
});

test('deleting an expense restores the balance @acceptance-3 @transactions', async ({ page }) => {
  await signIn(page, await createAccount());
  await addEntry(page, { type: 'income', amount: '3000' });
  await addEntry(page, { type: 'expense', amount: '450.50' });
  await expectBalance(page, 'R$ 2.549,50');

  await openTab(page, 'Transactions');
  await getEntryRows(page, '450,50').click();
  await deleteEntry(page);
  await expectBalance(page, 'R$ 3.000,00');
  await page.reload();
  await expectBalance(page, 'R$ 3.000,00');
});

test('amounts are read as typed, and a double tap saves once @transactions', async ({ page }) => {
  await signInAt(page, await createAccount());
  await openNewEntry(page);
  const editor = getEditor(page);
  for (const [amount, message] of [
    ['', 'Enter the amount.'],
    ['1,234', 'Three digits follow the separator'],
    ['10000000', 'The maximum amount is'],
  ]) {
    await fillEntry(page, { amount });
    await page.getByTestId('entry-save').click();
    await expect(editor.getByRole('alert')).toContainText(message);
  }
  await fillEntry(page, { amount: '1.234,56', note: 'Táxi', category: 'Transport' });
  await expect(editor.getByText('R$ 1.234,56')).toBeVisible();
  await editor.getByRole('radio', { name: 'Yesterday' }).click();
  await editor.getByRole('button', { name: 'Save and add another' }).click();
  await expect(page.getByTestId('entry-amount')).toHaveValue('');
  await expect(page.getByTestId('entry-amount')).toBeFocused();
  await expect(editor.getByRole('radio', { name: 'Yesterday' })).toBeChecked();

  await fillEntry(page, { amount: 'R$ 12,9', category: 'Eating out' });
  await editor.getByRole('radio', { name: 'Today' }).click();
  await page.getByTestId('entry-save').dblclick();
  await expectBalance(page, '-R$ 1.247,46');
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page)).toHaveCount(2);
  await expect(page.getByTestId('day-heading')).toHaveText(['Today', 'Yesterday']);
});

test('frequent categories lead, a known note suggests one, and leaving asks @transactions', async ({
  page,
}) => {
  const taxi = { amountCents: 100, categoryId: 'transport' };
  await signInAt(
    page,
    await createAccountWithEntries([taxi, taxi, { amountCents: 100, categoryId: 'pets', note: 'Ração' }]),
  );
  const editor = getEditor(page);
  await openNewEntry(page);
  await editor.getByRole('radio', { name: 'Income', exact: true }).click();
  await expect(editor.getByRole('radio', { name: 'Salary' })).toBeChecked();
  await editor.getByRole('button', { name: 'Back' }).click();
  await expect(editor).toHaveCount(0);

  await openNewEntry(page);
  const firstCategory = editor.getByRole('radiogroup', { name: 'Category' }).getByRole('radio').first();
  await expect(firstCategory).toHaveAccessibleName('Transport');
  await expect(firstCategory).toBeChecked();
  await fillEntry(page, { amount: '80', note: 'RACAO' });
  await expect(editor.getByRole('radio', { name: 'Pets' })).toBeChecked();
  await editor.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await saveEntry(page);
  await expect(page.getByTestId('home-recent-row').first()).toContainText('RACAOToday · Pets');

  await openNewEntry(page);
  await fillEntry(page, { amount: '5' });
  await editor.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expectBalance(page, '-R$ 83,00');
});

test('the opening balance counts only in the balance, and amounts can be hidden @transactions', async ({
  page,
}) => {
  const account = await createAccountWithEntries([{ amountCents: 5000 }], {
    profile: { availableCapitalCents: 20_000 },
  });
  await writeRows(account.uid, {
    investments: [{ name: 'CDB', kind: 'fixed_income', currentValueCents: 300_000, valuationDate: TODAY }],
  });
  await signInAt(page, account);
  await page.getByRole('button', { name: 'Set opening balance' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1.000');
  await captureScreen(page, 'opening-balance');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectBalance(page, 'R$ 950,00');
  await expect(page.getByTestId('home-income')).toHaveText('R$ 0,00');
  await expect(page.getByTestId('home-net-worth')).toHaveText('R$ 4.150,00');
  await expect(page.getByTestId('opening-balance-offer')).toHaveCount(0);

  await chooseListOption(page, 'Opening balance');
  await getEditor(page).getByRole('radio', { name: 'Negative' }).click();
  await saveEntry(page);
  await expectBalance(page, '-R$ 1.050,00');
  await expect(page.getByTestId('home-expenses')).toHaveText('R$ 50,00');
  await expect(page.getByTestId('category-total')).toHaveText('R$ 50,00');

  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await expectBalance(page, 'R$ ••••');
  await expect(page.getByTestId('home-screen')).not.toContainText(/\d,\d\d/);
});

test('an upcoming entry joins the balance at midnight @transactions', async ({ page }) => {
  const account = await createAccountWithEntries([
    { amountCents: 120_000, date: '2026-01-16', note: 'Rent' },
  ]);
  await signInAt(page, account, `${TODAY}T23:45`);
  await expectBalance(page, 'R$ 0,00');
  await expect(page.getByTestId('home-projected')).toHaveText('-R$ 1.200,00');
  await expect(page.getByTestId('home-upcoming-row')).toContainText('RentTomorrow');

  await page.clock.fastForward('20:00');
  await expectBalance(page, '-R$ 1.200,00');
  await expect(page.getByTestId('home-recent-row')).toContainText('RentToday');
  await expect(page.getByTestId('home-upcoming-row')).toHaveCount(0);
});

test('entries made offline survive a reload and reach a second device @transactions', async ({
  page,
  openDevice,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await setOffline(page, true);
  await addEntry(page, { type: 'income', amount: '200' });
  await addEntry(page, { amount: '19,90', note: 'Feira' });
  await page.reload();
  await expectBalance(page, 'R$ 180,10');
  await expect(page.getByTestId('sync-indicator')).toHaveAccessibleName('2 changes to send');

  await setOffline(page, false);
  await expect.poll(() => listServerRows(account, 'transactions')).toHaveLength(2);
  const secondPage = await openDevice(account);
  await expectBalance(secondPage, 'R$ 180,10');
  await expect(secondPage.getByTestId('home-recent-row').first()).toContainText('Feira');
});

test('a keyword suggests a category unless the note was used or a category chosen @transactions', async ({
  page,
}) => {
  await signInAt(
    page,
    await createAccountWithEntries([{ amountCents: 100, categoryId: 'leisure', note: 'Pizza' }]),
  );
  await openNewEntry(page);
  for (const [fields, expectedName] of [
    [{ note: 'Aluguel de janeiro' }, 'Housing'],
    [{ note: 'Pizza' }, 'Leisure'],
    [{ note: 'Gasolina', category: 'Groceries' }, 'Groceries'],
  ]) {
    await fillEntry(page, fields);
    await expect(getEditor(page).getByRole('radio', { name: expectedName })).toBeChecked();
  }
});
