import { addCalendarDays, toSaoPauloDate } from '@sobrou/domain/dates';
import { createAccount, writeRows } from '../../dev/accounts.js';
import { buildEntry, buildHouseholdRows, buildIncome } from '../support/reportRows.js';
import { expect, openTab, test } from './fixtures.js';
import { createAccountWithRows, getButton } from './support/dreams.js';
import { getRadio, navigateBack, openFromMore } from './support/reports.js';
import { addEntry, expectBalance, fillEntry, saveEntry } from './support/transactions.js';

test('income and an expense give the balance and one category slice @acceptance-2', async ({
  openDevice,
}) => {
  const page = await openDevice(await createAccount());
  await addEntry(page, { type: 'income', amount: '3000' });
  await addEntry(page, { amount: '450.50', category: 'Groceries' });
  await expectBalance(page, 'R$ 2.549,50');

  await getButton(page, 'See reports').click();
  const report = page.getByTestId('reports-screen');
  await expect(report.getByTestId('category-slice')).toHaveText([/Groceries100%R\$\s450,50/]);
  await expect(report.getByTestId('category-pie').locator('path')).toHaveCount(1);
  await expect(report.getByTestId('month-result')).toHaveText('R$ 2.549,50');
});

test('the opening balance and a future entry leave Reports empty @reports', async ({ openDevice }) => {
  const today = toSaoPauloDate(Date.now());
  const transactions = [
    buildIncome(90_000, today, { isOpeningBalance: true }),
    buildEntry(700, addCalendarDays(today, 2)),
  ];
  const page = await openDevice(await createAccountWithRows({ transactions }));
  await openFromMore(page, 'Reports');
  await getButton(page.getByTestId('reports-empty'), 'Add an entry').click();
  await fillEntry(page, { amount: '12' });
  await saveEntry(page);
  await expect(page.getByTestId('reports-screen').getByTestId('month-result')).toHaveText('-R$ 12,00');
});

test('every section follows the month range @reports', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithRows(buildHouseholdRows()));
  await openFromMore(page, 'Reports');
  const total = page.getByTestId('reports-screen').getByTestId('category-total');
  const stores = page.getByTestId('top-stores').getByRole('button');
  const products = page.getByTestId('top-products').getByRole('button');
  await expect(total).toHaveText('R$ 201,50');
  await expect(page.getByTestId('trend-month')).toHaveText([/261,00 left/, /187,50 left/, /250,00 left/]);
  await expect(stores).toHaveText([/Jatobá1 purchase.*112,50/, /Ipê2 purchases.*89,00/]);
  await expect(products).toHaveText([/Arroz.*102,50/, /Café.*90,00/, /Banana.*9,00/]);

  await getRadio(page, 'Last month').click();
  await expect(total).toHaveText('R$ 112,50');
  await getRadio(page, 'This month').click();
  await expect(total).toHaveText('R$ 39,00');
  await expect(stores).toHaveText([/Ipê1 purchase/]);

  await getRadio(page, 'Choose months').click();
  await getButton(page.getByTestId('range-end'), 'Previous month').click();
  await expect(total).toHaveText('R$ 112,50');
  await getButton(page.getByTestId('range-start'), 'Previous month').click();
  await expect(total).toHaveText('R$ 162,50');
  await expect(products).toHaveText([/Café.*90,00/, /Arroz.*72,50/]);
});

test('hidden amounts stay hidden in figures, chart axes and labels @reports', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist' });
  await writeRows(account.uid, buildHouseholdRows());
  const page = await openDevice(account);
  async function expectMasked(testId) {
    await expect(page.getByTestId(testId)).toContainText('••••');
    expect(await page.getByTestId(testId).innerHTML()).not.toMatch(/R\$(\s|&nbsp;)\d/);
    expect(await page.getByTestId(testId).ariaSnapshot()).not.toMatch(/\d,\d\d|11250|2250|3000/);
  }
  await openTab(page, 'Home');
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await openFromMore(page, 'Reports');
  await page.getByTestId('trend-chart').waitFor();
  await expectMasked('reports-screen');
  await page.getByRole('button', { name: /Arroz/ }).click();
  await page.getByTestId('price-chart').waitFor();
  await expectMasked('product-prices-screen');
  await navigateBack(page);
  await page.getByTestId('top-stores').getByRole('button').first().click();
  await expectMasked('store-receipts-screen');
});
