import { toSaoPauloDate } from '@sobrou/domain/dates';
import { MAX_AMOUNT_CENTS } from '@sobrou/domain/money';
import { createAccount, writeRows } from '../../dev/accounts.js';
import { MARKET, buildEntry, buildHouseholdRows } from '../support/reportRows.js';
import { captureScreen, test } from './fixtures.js';
import { getRadio, navigateBack, openFromMore } from './support/reports.js';

const SCENARIOS = [
  { colorScheme: 'light', name: 'Bom Vizinho', amountCents: 18_990 },
  {
    colorScheme: 'dark',
    name: 'Cooperativa Agroindustrial dos Produtores de Florianópolis',
    amountCents: MAX_AMOUNT_CENTS,
  },
];

for (const { colorScheme, name, amountCents } of SCENARIOS) {
  test(`reports, history and investments are accessible and unclipped in ${colorScheme} mode @reports`, async ({
    openDevice,
  }) => {
    const today = toSaoPauloDate(Date.now());
    const rows = buildHouseholdRows();
    rows.transactions.push(buildEntry(amountCents, today, { categoryId: 'housing' }));
    const account = await createAccount({
      language: 'pt-BR',
      plan: 'strategist',
      profile: { availableCapitalCents: amountCents },
    });
    await writeRows(account.uid, {
      ...rows,
      storePreferences: [{ id: MARKET.storeId, nickname: name }],
      investments: [{ name, kind: 'funds', currentValueCents: amountCents, valuationDate: today }],
    });
    const page = await openDevice(account, { locale: 'pt-BR', colorScheme });
    const getFirst = (testId) => page.getByTestId(testId).first();
    async function captureElement(testId) {
      await getFirst(testId).scrollIntoViewIfNeeded();
      await captureScreen(page, `reports-${colorScheme}-${testId}`);
    }

    await openFromMore(page, 'Reports');
    for (const testId of ['month-result', 'trend-chart', 'top-products']) await captureElement(testId);
    await getRadio(page, 'Escolher meses').click();
    await captureElement('range-start');
    await navigateBack(page);

    await openFromMore(page, 'PurchaseHistory');
    await captureElement('history-store');
    await getFirst('history-store').click();
    await captureElement('store-receipt');
    await navigateBack(page);
    await getRadio(page, 'Por produto').click();
    await captureElement('history-product');
    await getFirst('history-product').click();
    await captureElement('price-chart');
    await navigateBack(page);
    await navigateBack(page);

    await openFromMore(page, 'Investments');
    await captureElement('investment-row');
    await getFirst('investment-row').click();
    await captureElement('investment-sheet');
  });
}
