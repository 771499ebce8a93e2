import { toSaoPauloDate } from '@sobrou/domain/dates';
import { buildIncome } from '../support/reportRows.js';
import { expect, setOffline, test } from './fixtures.js';
import { createAccountWithRows, getButton, readServerRows } from './support/dreams.js';
import { getRadio, navigateBack } from './support/reports.js';

test('investments and capital edited offline feed the net worth on every device @investments', async ({
  openDevice,
}) => {
  const account = await createAccountWithRows({
    transactions: [buildIncome(10_000, toSaoPauloDate(Date.now()))],
  });
  const page = await openDevice(account);
  await setOffline(page, true);
  await page.getByTestId('home-net-worth').click();
  await expect(page.getByText('No investments yet')).toBeVisible();
  async function saveValue(amount, expectedNetWorth) {
    await page.getByLabel('Current value').fill(amount);
    await getButton(page, 'Save').click();
    await expect(page.getByTestId('net-worth')).toHaveText(expectedNetWorth);
  }

  await getButton(page, 'Add investment').click();
  await saveValue('10.000.000', 'R$ 100,00');
  await expect(page.getByTestId('investment-sheet')).toContainText(/Enter a name.*The maximum amount/);
  await page.getByLabel('Name').fill('Tesouro Selic');
  await getRadio(page, 'Fixed income').click();
  await saveValue('0', 'R$ 100,00');
  await page.getByTestId('investment-row').click();
  await saveValue('R$ 1.500,25', 'R$ 1.600,25');
  await page.getByTestId('available-capital').click();
  await saveValue('2.000', 'R$ 3.600,25');
  await navigateBack(page);
  await expect(page.getByTestId('home-net-worth')).toHaveText('R$ 3.600,25');
  await expect(page.getByTestId('home-balance')).toHaveText('R$ 100,00');

  await setOffline(page, false);
  await expect
    .poll(() => readServerRows(account, 'investments'))
    .toMatchObject([{ kind: 'fixed_income', currentValueCents: 150_025 }]);
  const secondPage = await openDevice(account);
  await expect(secondPage.getByTestId('home-net-worth')).toHaveText('R$ 3.600,25');
  await secondPage.getByTestId('home-net-worth').click();
  await secondPage.getByTestId('investment-row').click();
  await getButton(secondPage, 'Delete').click();
  await expect(secondPage.getByTestId('net-worth')).toHaveText('R$ 2.100,00');
});
