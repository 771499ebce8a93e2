import { createAccount, writeRows } from '../../dev/accounts.js';
import { MARKET, RICE, buildHouseholdRows, buildReceiptRows } from '../support/reportRows.js';
import { expect, openTab, test } from './fixtures.js';
import { getRadio, navigateBack, openFromMore } from './support/reports.js';

test('an Explorer who never had a plan sees the upgrade card @history', async ({ openDevice }) => {
  const account = await createAccount();
  await writeRows(account.uid, buildHouseholdRows());
  const page = await openDevice(account);
  await openTab(page, 'Shopping');
  await page.getByRole('button', { name: /Purchase history/ }).click();
  await expect(page.getByTestId('history-screen').getByTestId('upgrade-card')).toContainText('Strategist');
  await navigateBack(page);

  await openFromMore(page, 'Reports');
  for (const testId of ['top-stores', 'top-products']) {
    await page.getByTestId(testId).getByRole('button').first().click();
    await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
    await navigateBack(page);
  }
});

test('stores, receipts and prices stay readable after the plan expires @history', async ({ openDevice }) => {
  const account = await createAccount({ profile: { planEndedAt: Date.now() - 1 } });
  await writeRows(account.uid, buildHouseholdRows());
  const page = await openDevice(account);
  await openFromMore(page, 'PurchaseHistory');
  await expect(page.getByTestId('history-store')).toContainText(['R$ 89,00', 'R$ 112,50']);
  await page.getByTestId('history-store').first().click();
  await expect(page.getByTestId('store-receipt')).toHaveText([/2 items.*39,00/, /1 item.*50,00/]);
  await page.getByTestId('store-receipt').first().click();
  await expect(page.getByTestId('receipt-item')).toHaveText([/Arroz/, /Banana/]);
  await navigateBack(page);
  await navigateBack(page);

  await getRadio(page, 'By product').click();
  await expect(page.getByTestId('history-product')).toHaveCount(3);
  await page.getByLabel('Search products').fill('feijão');
  await expect(page.getByText('No products found')).toBeVisible();
  await page.getByLabel('Search products').fill(' serrano ARRÔZ');
  await page.getByTestId('history-product').click();
  await expect(page.getByTestId('product-purchase')).toHaveText([
    /Ipê.*30,00/,
    /Jatobá.*22,50/,
    /2 un.*25,00/,
  ]);
  await expect(page.getByTestId('price-lowest')).toHaveText('R$ 22,50');
  await expect(page.getByTestId('price-chart')).toBeVisible();
});

test('scrolling loads the products beyond the first page @history', async ({ openDevice }) => {
  const account = await createAccount({ plan: 'strategist' });
  const lines = Array.from({ length: 70 }, (_, index) => [
    { ...RICE, productId: `product-${index}`, cleanName: `Product ${index}` },
    1,
  ]);
  await writeRows(account.uid, buildReceiptRows([{ store: MARKET, date: '2026-05-04', lines }]));
  const page = await openDevice(account);
  await openFromMore(page, 'PurchaseHistory');
  await getRadio(page, 'By product').click();
  await page.getByTestId('history-product').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await page.getByText('Product 69', { exact: true }).isVisible()).toBe(true);
  }).toPass();
  await page.getByLabel('Search products').fill('product');
  await expect(page.getByText('Product 0', { exact: true })).toBeInViewport();
});
