import { createAccount } from '../../dev/accounts.js';
import { waitForPriceJobs } from '../../dev/communityPrices.js';
import { createCnpj } from '../../dev/portal/receiptFactory.js';
import {
  contributeReceipt,
  createList,
  createOffshoreOrigin,
  createStore,
  findEmptyOrigin,
  getGeolocationOptions,
  offsetPosition,
} from '../support/prices/fixtures.js';
import { createPublishedReceipt, recordReceipt } from '../support/receiptCalls.js';
import { captureScreen, expect, openTab, setOffline, test } from './fixtures.js';

const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const getStores = (page) => page.getByTestId('comparison-store');
const getLine = (page, label) => page.getByTestId('comparison-line').filter({ hasText: label });

/** A name that ends in ` KG` is sold by weight. */
const toItems = (prices) =>
  Object.entries(prices).map(([rawName, unitPrice]) => ({
    rawName,
    unitPrice,
    unit: rawName.endsWith(' KG') ? 'KG' : 'UN',
  }));

async function createPricedStore(origin, { name, northKm, prices, ...receipt }) {
  const store = await createStore(offsetPosition(origin, { northKm }), { name });
  await contributeReceipt({ store, items: toItems(prices), ...receipt });
}

async function scanReceipt(store, prices) {
  const shopper = await createAccount({ plan: 'strategist' });
  await recordReceipt(shopper, await createPublishedReceipt({ store, items: toItems(prices) }));
  await waitForPriceJobs(store.cnpj);
}

async function openList(page) {
  await openTab(page, 'Shopping');
  await page.getByTestId('shopping-list-card').click();
}

async function openComparison(openDevice, { origin, items, plan = 'visionary', ...contextOptions }) {
  const account = await createAccount({ plan });
  await createList(account.uid, items);
  const page = await openDevice(account, {
    locale: 'pt-BR',
    ...(origin && getGeolocationOptions(origin)),
    ...contextOptions,
  });
  await openList(page);
  await page.getByTestId('compare-prices-button').click();
  return page;
}

async function typeItems(page, lines) {
  for (const line of lines) {
    await page.getByTestId('list-item-input').fill(line);
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('list-item-input')).toHaveValue('');
  }
}

test.describe('price comparison', { tag: '@shopping' }, () => {
  test(
    'stores are ranked with coverage and a day count on every price',
    { tag: '@acceptance-9' },
    async ({ openDevice }) => {
      const origin = await findEmptyOrigin(createOffshoreOrigin);
      const prices = { 'LEITE ITALAC INT 1L': 5.29, 'ARROZ CAMIL T1 5KG': 26.9 };
      await createPricedStore(origin, { name: 'MERCADO PERTO', northKm: 0.8, ageDays: 1, prices });
      await createPricedStore(origin, {
        name: 'MERCADO COMPLETO',
        northKm: 2.4,
        ageDays: 12,
        prices: { ...prices, 'TOMATE KG': 8 },
      });
      const items = [
        { label: 'leite', quantity: 2 },
        'arroz',
        { label: 'tomate', quantity: 1.5, unit: 'kg' },
      ];
      const page = await openComparison(openDevice, { origin, items, locale: 'en-US' });

      await expect(getStores(page)).toHaveText([
        /Mercado Completo.*2\.4\skm.*R\$\s49,48.*3 of 3 items priced.*12 days ago/,
        /Mercado Perto.*800\sm.*R\$\s37,48.*2 of 3 items priced.*1 day ago/,
      ]);
      await getStores(page).first().click();
      await expect(page.getByTestId('comparison-line')).toHaveText([
        /R\$\s10,58.*Leite Italac Integral 1\sL.*R\$\s5,29\/L.*12 days ago/,
        /R\$\s26,90.*R\$\s5,38\/kg.*12 days ago/,
        /R\$\s12,00.*R\$\s8,00\/kg.*12 days ago/,
      ]);
      await clickButton(page, 'Close');
      await getStores(page).last().click();
      await expect(page.getByTestId('comparison-line')).toHaveText([/1 day ago/, /1 day ago/]);
      await expect(page.getByTestId('comparison-missing')).toContainText('tomate');
    },
  );

  test('two users scan stores with different spellings, and a third finds both by city', async ({
    openDevice,
  }) => {
    // The stores are geocoded from their address, so their names tell them from those of an earlier run.
    const stores = ['AURORA', 'BOREAL'].map((name) => {
      const cnpj = createCnpj();
      return {
        cnpj,
        name: `${name} ${cnpj.slice(0, 5)} SUPERMERCADO`,
        address: 'Rua Um, 10, Centro, Borá, SP',
      };
    });
    await scanReceipt(stores[0], {
      'LEITE UHT ITALAC INTEGRAL 1L': 5.5,
      'ARROZ CAMIL TIPO 1 5KG': 27,
      'DETERGENTE YPE NEUTRO 500ML': 2.5,
    });
    await scanReceipt(stores[1], {
      'LTE ITALAC INT 1LT': 5,
      'ARR CAMIL T1 5 KG': 25,
      'DET LIQ YPE NEUTRO 500ML': 2,
    });

    const page = await openDevice(await createAccount({ plan: 'visionary' }), { locale: 'pt-BR' });
    await openTab(page, 'Shopping');
    await clickButton(page, 'Nova lista');
    await clickButton(page, 'Compras do mês');
    await clickButton(page, 'Criar lista');
    await typeItems(page, ['2 leite', 'arroz 5kg', 'detergente']);
    await page.getByTestId('compare-prices-button').click();
    await page.getByTestId('place-input').fill('bora sp');
    await page.getByTestId('place-result').filter({ hasText: 'Borá, SP' }).click();

    for (const [index, total] of ['40,50', '37,00'].entries()) {
      const card = getStores(page).filter({ hasText: new RegExp(`^\\w+ ${stores[index].cnpj.slice(0, 5)}`) });
      await expect(card).toContainText('3 de 3 itens com preço');
      await expect(card).toContainText(total);
    }
    await captureScreen(page, 'comparison-city');
  });

  test('a split, labels, pinning and excluding', async ({ openDevice }) => {
    const origin = await findEmptyOrigin(createOffshoreOrigin);
    await createPricedStore(origin, {
      name: 'SUPERMERCADO NOSSA SENHORA APARECIDA LTDA',
      northKm: 1.2,
      ageDays: 3,
      prices: {
        'LTE TIROL INT 1L': 4,
        'LTE ITALAC INT 1L': 5,
        'ARROZ CAMIL 5KG': 30,
        'CAFE PILAO 500G': 18,
        'TOMATE KG': 8,
      },
    });
    await createPricedStore(origin, {
      name: 'ATACADO SUL',
      northKm: 3,
      ageDays: 20,
      verified: false,
      prices: { 'LEITE UHT INTEGRAL ITALAC 1LT': 6, 'ARROZ CAMIL 1KG': 5, 'CAFE PILAO': 19 },
    });
    const items = [{ label: 'Leite', quantity: 6 }, 'Arroz', 'Café', 'Tomate'];
    const page = await openComparison(openDevice, { origin, items });

    await expect(getStores(page).first()).toContainText(
      'Você economiza R$ 7,00 em relação à loja Atacado Sul, em 2 itens',
    );
    await expect(page.getByTestId('comparison-split')).toContainText('Economize R$ 5,00');
    await captureScreen(page, 'comparison');
    await page.getByTestId('comparison-split').click();
    await expect(getLine(page, 'Arroz')).toContainText('5 × R$ 5,00');
    await captureScreen(page, 'comparison-split');
    await clickButton(page, 'Fechar');

    await getStores(page).last().click();
    await expect(getLine(page, 'Café')).toHaveText(/Não verificado.*Tamanho desconhecido/);
    await getLine(page, 'Leite').click();
    await expect(page.getByText('Na nota: LEITE UHT INTEGRAL ITALAC 1LT')).toBeVisible();
    await captureScreen(page, 'comparison-store');
    await clickButton(page, 'Fixar este produto');
    await expect(getLine(page, 'Leite')).toContainText('Fixado');
    await clickButton(page, 'Fechar');
    await getStores(page).first().click();
    await expect(getLine(page, 'Leite')).toContainText('Italac');

    await getLine(page, 'Leite').click();
    await clickButton(page, 'Aceitar outros produtos');
    await expect(getLine(page, 'Leite')).toContainText('Tirol');
    await clickButton(page, 'Não é isso');
    await expect(getLine(page, 'Leite')).toContainText('Italac');

    await page.reload();
    await openList(page);
    await page.getByTestId('compare-prices-button').click();
    await expect(page.getByTestId('comparison-status')).toContainText('Comparação feita');
    await getStores(page).first().click();
    await expect(getLine(page, 'Leite')).toContainText('Italac');
    await getLine(page, 'Leite').click();
    await clickButton(page, 'Reincluir 1 produto descartado');
    await expect(getLine(page, 'Leite')).toContainText('Tirol');
  });

  test('an empty result offers a wider radius and a scan', async ({ openDevice }) => {
    const origin = await findEmptyOrigin(createOffshoreOrigin);
    await createPricedStore(origin, {
      name: 'MERCADO DISTANTE',
      northKm: 8,
      prices: { 'LEITE ITALAC 1L': 5 },
    });
    const page = await openComparison(openDevice, { origin, items: ['leite'], colorScheme: 'dark' });

    await expect(page.getByTestId('comparison-sparse')).toHaveText(
      /Nenhuma loja por perto.*Escanear uma nota/,
    );
    await captureScreen(page, 'comparison-empty');
    await clickButton(page, 'Buscar em até 10 km');
    await expect(getStores(page)).toHaveText([/Mercado Distante/]);
    await expect(page.getByTestId('comparison-sparse')).toHaveText(/poucos preços.*20 km/);
    await captureScreen(page, 'comparison-sparse');
  });

  test('the last result survives an offline restart, and reconnecting includes offline edits', async ({
    openDevice,
  }) => {
    const origin = await findEmptyOrigin(createOffshoreOrigin);
    await createPricedStore(origin, {
      name: 'MERCADO SOL',
      northKm: 1,
      prices: { 'LEITE ITALAC 1L': 5, 'ARROZ CAMIL 5KG': 25 },
    });
    const page = await openComparison(openDevice, { origin, items: ['leite'] });
    await expect(getStores(page)).toHaveText([/5,00.*1 de 1 item com preço/]);

    await setOffline(page, true);
    await page.reload();
    await openList(page);
    await typeItems(page, ['arroz']);
    await page.getByTestId('compare-prices-button').click();
    await expect(getStores(page)).toHaveText([/5,00.*1 de 1 item com preço/]);
    await expect(page.getByTestId('comparison-status')).toHaveText(
      /Sem internet.*foi feita (agora|há).*últimas mudanças/,
    );
    await captureScreen(page, 'comparison-offline');

    await setOffline(page, false);
    await expect(getStores(page)).toHaveText([/30,00.*2 de 2 itens com preço/]);
  });

  test('a Strategist sees the upgrade card', async ({ openDevice }) => {
    const page = await openComparison(openDevice, { items: ['leite'], plan: 'strategist' });
    await expect(page.getByTestId('upgrade-card')).toBeVisible();
  });
});
