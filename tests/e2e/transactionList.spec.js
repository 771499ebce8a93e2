import { readFile } from 'node:fs/promises';
import { writeRows, createAccount } from '../../dev/accounts.js';
import { buildHouseholdRows } from '../../dev/seed/transactions/household.js';
import { captureScreen, expect, openTab, test } from './fixtures.js';
import {
  TODAY,
  addEntry,
  chooseListOption,
  createAccountWithEntries,
  deleteEntry,
  fillEntry,
  getEntryRows,
  openNewEntry,
  saveEntry,
  signInAt,
  stepMonth,
} from './support/transactions.js';

const ENTRIES = [
  { type: 'income', categoryId: 'salary', amountCents: 300_000, date: '2026-01-05' },
  { amountCents: 4590, note: 'Feira' },
  { amountCents: 2000, categoryId: 'transport', note: '=1+1' },
  { amountCents: 9900, categoryId: 'utilities', note: 'Internet', date: '2026-01-20' },
  { amountCents: 123_456, note: 'Pão; "francês"', date: '2025-12-24' },
];

test('the list filters a month and searches all of them @transactions', async ({ page }) => {
  await signInAt(page, await createAccountWithEntries(ENTRIES));
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page)).toHaveCount(4);
  await expect(page.getByTestId('month-result')).toHaveText('R$ 2.934,10');
  await expect(page.getByTestId('month-expense-projected')).toContainText('R$ 164,90');

  await page.getByTestId('type-filter').selectOption({ label: 'Expenses' });
  await expect(getEntryRows(page)).toHaveCount(3);
  await page.getByTestId('category-filter').selectOption({ label: 'Groceries' });
  await expect(getEntryRows(page)).toHaveText([/Feira/]);
  await expect(page.getByTestId('month-expense')).toHaveText('R$ 45,90');
  await stepMonth(page, 'Previous month');
  await expect(getEntryRows(page)).toHaveText([/Pão/]);
  await page.getByRole('button', { name: 'Return to this month' }).click();

  await page.getByTestId('search-toggle').click();
  for (const [searchText, expected] of [
    ['FRANCES pao', /Pão/],
    ['45,9', /Feira/],
    ['R$ 1.234,56', /Pão/],
  ]) {
    await page.getByTestId('search-input').fill(searchText);
    await expect(getEntryRows(page)).toHaveText([expected]);
  }
  await captureScreen(page, 'transactions-search');
  await page.getByTestId('search-input').fill('%');
  await page.getByRole('button', { name: 'Clear search and filters' }).click();
  await expect(getEntryRows(page)).toHaveCount(4);

  await openTab(page, 'Home');
  await page.getByTestId('category-slice').filter({ hasText: 'Transport' }).click();
  await expect(getEntryRows(page)).toHaveText([/=1\+1/]);
});

test('the later upcoming entries of the month wait behind a button @transactions', async ({ page }) => {
  const entries = [15, 16, 17, 18, 19].map((day) => ({ amountCents: day, date: `2026-01-${day}` }));
  await signInAt(page, await createAccountWithEntries(entries));
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page)).toHaveText([/0,17/, /0,16/, /0,15/]);
  await page.getByRole('button', { name: 'Show 2 more upcoming entries' }).click();
  await expect(getEntryRows(page)).toHaveCount(5);
});

test('a long month scrolls to its first entry @transactions', async ({ page }) => {
  const entries = Array.from({ length: 130 }, (_, index) => ({ amountCents: 100, note: `Entry ${index}.` }));
  await signInAt(page, await createAccountWithEntries(entries));
  await openTab(page, 'Transactions');
  await getEntryRows(page, 'Entry 129.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getEntryRows(page, 'Entry 0.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await getEntryRows(page).count()).toBeLessThan(entries.length / 2);
});

test('the export downloads a pt-BR CSV without formulas @transactions', async ({ page }) => {
  await signInAt(page, await createAccountWithEntries(ENTRIES));
  const downloadPromise = page.waitForEvent('download');
  await chooseListOption(page, 'Export transactions');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`sobrou-transactions-${TODAY}.csv`);
  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines).toHaveLength(ENTRIES.length + 1);
  expect(lines[0]).toMatch(/^\ufeffDate;Type;Amount/);
  expect(lines).toContain('24/12/2025;Expense;-1234,56;Groceries;"Pão; ""francês""";;;;Settled');
  expect(lines).toContain(`15/01/2026;Expense;-20,00;Transport;"'=1+1";;;;Settled`);

  await page.getByRole('button', { name: 'Export receipt items' }).click();
  await expect(page.getByText('There is nothing to export yet.')).toBeVisible();
});

async function captureMainScreens(page, suffix) {
  await expect(page.getByTestId('category-pie')).toBeVisible();
  await captureScreen(page, `home-${suffix}`);
  await page.getByTestId('category-slice').first().scrollIntoViewIfNeeded();
  await captureScreen(page, `home-chart-${suffix}`);
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page).first()).toBeVisible();
  await captureScreen(page, `transactions-${suffix}`);
  await openNewEntry(page);
  await fillEntry(page, { amount: '38,9', note: 'padaria' });
  await captureScreen(page, `editor-${suffix}`);
}

test('a household’s screens are accessible in Portuguese @transactions', async ({ openDevice }) => {
  const account = await createAccount({ language: 'pt-BR', plan: 'visionary' });
  await writeRows(account.uid, buildHouseholdRows(TODAY));
  await captureMainScreens(await signInAt(await openDevice(null, { locale: 'pt-BR' }), account), 'household');
});

test('the largest amounts and long notes fit in dark mode @transactions', async ({ openDevice }) => {
  const entry = { amountCents: 999_999_999, note: 'Entrada do apartamento com vaga, escritura e mudança' };
  const account = await createAccountWithEntries(
    [entry, entry, { ...entry, type: 'income', categoryId: 'salary' }, { ...entry, date: '2026-01-30' }],
    { language: 'pt-BR' },
  );
  const page = await openDevice(null, { locale: 'pt-BR', colorScheme: 'dark' });
  await captureMainScreens(await signInAt(page, account), 'dark');
});

test('a list that became empty behind another tab shows rows again @transactions', async ({ page }) => {
  await signInAt(page, await createAccountWithEntries([ENTRIES[1], ENTRIES[4]]));
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page)).toHaveText([/Feira/]);
  await openTab(page, 'Home');
  // Each change makes the hidden list measure its rows again.
  for (const amount of ['1', '2', '3']) {
    await page.getByTestId('home-recent-row').filter({ hasText: 'Feira' }).click();
    await fillEntry(page, { amount });
    await saveEntry(page);
  }
  await page.getByTestId('home-recent-row').filter({ hasText: 'Feira' }).click();
  await deleteEntry(page);

  await openTab(page, 'Transactions');
  await stepMonth(page, 'Previous month');
  await expect(getEntryRows(page)).toHaveText([/Pão/]);
  await stepMonth(page);
  await expect(getEntryRows(page)).toHaveCount(0);
  await addEntry(page, { amount: '5', note: 'Sorvete' });
  await openTab(page, 'Transactions');
  await expect(getEntryRows(page, 'Sorvete')).toBeVisible();
});

for (const reducedMotion of ['reduce', 'no-preference']) {
  test(`a hidden list stays virtualized and keeps its scroll offset, with reducedMotion ${reducedMotion} @transactions`, async ({
    openDevice,
  }) => {
    const entries = Array.from({ length: 400 }, (_, index) => ({ ...ENTRIES[1], note: `Feira ${index}` }));
    const page = await openDevice(null, { reducedMotion });
    await signInAt(page, await createAccountWithEntries(entries));
    await openTab(page, 'Transactions');
    const rows = page.getByTestId('entry-row');
    const row = rows.filter({ hasText: await rows.nth(8).textContent() });
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const expectedBox = await row.boundingBox();

    await row.click();
    await expect(row).toBeHidden();
    await page.getByRole('button', { name: 'Back' }).click();
    await openTab(page, 'Home');
    await expect(row).toBeHidden();
    await openTab(page, 'Transactions');

    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
    expect(await rows.count()).toBeLessThan(40);
  });
}
