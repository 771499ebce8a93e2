import { createAccount } from '../../dev/accounts.js';
import { firestore } from '../../dev/admin.js';
import {
  contributeReceipt,
  createIsolatedOrigin,
  createList,
  createStore,
} from '../support/prices/fixtures.js';
import { createPublishedReceipt, recordReceipt } from '../support/receiptCalls.js';
import { captureScreen, expect, openTab, setOffline, test } from './fixtures.js';

const PURCHASES = [
  { rawName: 'LTE UHT ITALAC INT 1L', unit: 'UN', unitPrice: 5.29, quantity: 6 },
  { rawName: 'CR LEITE PIRACANJUBA 200G', unit: 'UN', unitPrice: 3.39, quantity: 2 },
  { rawName: 'QJO MUSS FAT KG', unit: 'KG', unitPrice: 49.9, quantity: 0.3 },
];

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getItem = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function openShopping(openDevice, account, contextOptions) {
  const page = await openDevice(account, { locale: 'pt-BR', ...contextOptions });
  await openTab(page, 'Shopping');
  return page;
}

async function openExistingList(openDevice, plan, items, contextOptions) {
  const account = await createAccount({ plan });
  await createList(account.uid, items, 'Semana');
  const page = await openShopping(openDevice, account, contextOptions);
  await page.getByTestId('shopping-list-card').click();
  return { account, page };
}

async function typeItem(page, text) {
  await page.getByTestId('list-item-input').fill(text);
  await page.keyboard.press('Enter');
}

async function chooseOption(page, name) {
  await clickButton(page, 'Opções da lista');
  await clickButton(page, name);
}

async function readServerItems({ uid }) {
  const { docs } = await firestore.collection(`users/${uid}/listItems`).orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.data());
}

test.describe('shopping lists', { tag: '@shopping' }, () => {
  test('items are typed and pasted, and a rejected line stays in the field', async ({ openDevice }) => {
    const account = await createAccount({ plan: 'strategist' });
    const page = await openShopping(openDevice, account);
    await expect(page.getByText('Nenhuma lista ainda')).toBeVisible();
    await captureScreen(page, 'shopping-empty');
    await clickButton(page, 'Nova lista');
    await clickButton(page, 'Criar lista');
    await expect(page.getByText('Dê um nome à lista.')).toBeVisible();
    await clickButton(page, 'Compras do mês');
    await clickButton(page, 'Criar lista');
    await expect(page.getByText('O que falta em casa?')).toBeVisible();
    await captureScreen(page, 'list-empty');

    for (const text of ['2 leite', '1,5 kg tomate', 'arroz 5kg', 'leite']) await typeItem(page, text);
    const input = page.getByTestId('list-item-input');
    await expect(input).toBeFocused();
    await input.fill('Mercado:\n- meia dúzia de ovos\n• detergente x3\n\n[ ] 0 café');
    await captureScreen(page, 'list-paste');
    await clickButton(page, 'Adicionar 2 itens');
    await expect(input).toHaveValue('0 café');
    await expect(page.getByText('Em “0 café”, use uma quantidade')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Hortifrúti' })).toBeVisible();
    await captureScreen(page, 'list-rejected-line');
    await expect
      .poll(async () =>
        (await readServerItems(account)).map(({ quantity, unit, label }) => `${quantity} ${unit} ${label}`),
      )
      .toEqual(['3 un Leite', '1.5 kg Tomate', '1 un Arroz 5kg', '1 un Ovos 6 un', '3 un Detergente']);

    await clickButton(page, 'Voltar');
    await expect(input).toHaveCount(0);
    await page.getByTestId('shopping-list-card').click();
    await expect(input).toHaveValue('0 café');
  });

  test('ticks and quantities survive an offline restart and then sync', async ({ openDevice }) => {
    const items = [
      'Banana prata',
      'Pão de forma',
      { label: 'Carne moída', quantity: 0.5, unit: 'kg' },
      'Leite',
      'Manteiga',
    ];
    const { account, page } = await openExistingList(openDevice, 'visionary', items);
    await getItem(page, 'Banana prata').click();
    await expect(page.getByRole('heading', { name: 'No carrinho' })).toBeVisible();
    await captureScreen(page, 'list');

    await setOffline(page, true);
    await getItem(page, 'Pão de forma').click();
    await clickButton(page, 'Editar Carne moída, 500 g');
    await page.getByLabel('Quantidade').fill('0');
    await clickButton(page, 'Salvar');
    await expect(page.getByText('Use um número de 0,001 a 9999')).toBeVisible();
    await page.getByLabel('Quantidade').fill('1,5');
    await clickButton(page, 'Aumentar');
    await clickButton(page, 'Salvar');
    await expect(page.getByLabel('Editar Carne moída, 1,75 kg')).toBeVisible();
    await page.reload();
    await openTab(page, 'Shopping');
    await expect(page.getByTestId('shopping-list-card')).toContainText('2 de 5 no carrinho');

    await setOffline(page, false);
    await expect
      .poll(() => readServerItems(account))
      .toMatchObject([{ checked: true }, { checked: true }, { quantity: 1.75 }, {}, {}]);
  });

  test('an open list shows a tick from a second device', async ({ openDevice }) => {
    const { account, page } = await openExistingList(openDevice, 'strategist', ['Leite']);
    const secondPage = await openShopping(openDevice, account);
    await secondPage.getByTestId('shopping-list-card').click();
    await expect(getItem(secondPage, 'Leite')).not.toBeChecked();
    await getItem(page, 'Leite').click();
    await expect(getItem(secondPage, 'Leite')).toBeChecked();
  });

  test('a list is renamed, shared, duplicated and deleted with Undo', async ({ openDevice }) => {
    const { page } = await openExistingList(
      openDevice,
      'strategist',
      [{ label: 'Leite', quantity: 2 }, 'Café'],
      { permissions: ['clipboard-read', 'clipboard-write'] },
    );
    await getItem(page, 'Café').click();
    await clickButton(page, 'Opções da lista');
    await expect(page.getByText('Desmarcar todos')).toBeVisible();
    await captureScreen(page, 'list-options');
    await clickButton(page, 'Renomear');
    await page.getByLabel('Nome da lista').fill('  <b>Praia</b> ');
    await clickButton(page, 'Salvar');
    await chooseOption(page, 'Compartilhar como texto');
    await expect(page.getByText('Lista copiada')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      '<b>Praia</b>:\n\nFrios, laticínios e ovos:\n☐ 2 × Leite\n\nNo carrinho:\n☑ Café',
    );

    await chooseOption(page, 'Duplicar');
    await expect(page.getByRole('heading', { name: 'Cópia de <b>Praia</b>' })).toBeVisible();
    await getItem(page, 'Leite').click();
    await chooseOption(page, 'Desmarcar todos');
    await expect(getItem(page, 'Leite')).not.toBeChecked();
    await getItem(page, 'Café').click();
    await chooseOption(page, 'Remover os marcados');
    await expect(getItem(page, 'Café')).toBeHidden();
    await chooseOption(page, 'Excluir lista');
    const cards = page.getByTestId('shopping-list-card');
    await expect(cards).toHaveCount(1);
    await clickButton(page, 'Desfazer');
    await expect(cards).toContainText(['1 item', '1 de 2 no carrinho']);
    await captureScreen(page, 'shopping');
  });

  test('past purchases fill a list and are priced at a store that spells them differently', async ({
    openDevice,
  }) => {
    const account = await createAccount({ plan: 'visionary' });
    await recordReceipt(account, await createPublishedReceipt({ items: PURCHASES }));
    const origin = createIsolatedOrigin();
    const otherItems = [
      { rawName: 'LEITE L VIDA INTEGRAL ITALAC TP 1LT', unitPrice: 4.99 },
      { rawName: 'LEITE TIROL INT 1L', unitPrice: 3.99 },
      { rawName: 'MUSSARELA FATIADA', unit: 'KG', unitPrice: 40 },
    ];
    await contributeReceipt({ store: await createStore(origin), items: otherItems });

    const page = await openShopping(openDevice, account);
    await clickButton(page, 'Nova lista');
    await expect(page.getByText('Ou repita uma compra', { exact: true })).toBeVisible();
    await captureScreen(page, 'list-new');
    await page.getByLabel('Nome da lista').fill('Semana');
    await clickButton(page, 'Criar lista');
    await page.getByTestId('list-item-input').fill('2 lei');
    await expect(page.getByTestId('item-suggestions').getByRole('button')).toContainText([
      'Leite UHT Italac',
      'Creme Leite Piracanjuba',
      'Leite em Pó',
    ]);
    await captureScreen(page, 'list-suggestions');
    await page.getByText('Leite UHT Italac Integral 1 L').click();
    await clickButton(page, 'Adicionar do histórico');
    await expect(page.getByTestId('item-suggestions').getByRole('button')).toHaveCount(2);
    await captureScreen(page, 'list-history');
    await page.getByText('Queijo Mussarela Fatiado').click();
    await clickButton(page, 'Ver a lista');
    await clickButton(page, 'Editar Leite UHT Italac Integral 1 L, 2 un');
    await expect(page.getByText('Na nota: LTE UHT ITALAC INT 1L')).toBeVisible();
    await captureScreen(page, 'list-item');
    await clickButton(page, 'Fechar');

    await expect.poll(() => readServerItems(account)).toHaveLength(2);
    const [{ listId }] = await readServerItems(account);
    const { stores } = await account.call('comparePrices', { listId, ...origin, radius: 5 });
    expect(stores).toMatchObject([{ totalCents: 2 * 499 + 1200 }]);

    await clickButton(page, 'Voltar');
    await clickButton(page, 'Nova lista');
    await page.getByRole('button', { name: /· 3 itens/ }).click();
    await expect(page.getByLabel('Editar Leite UHT Italac Integral 1 L, 6 un')).toBeVisible();
    await expect(page.getByRole('checkbox')).toHaveCount(3);
  });

  test('a receipt in the purchase history becomes a list', async ({ openDevice }) => {
    const account = await createAccount({ plan: 'strategist' });
    await recordReceipt(account, await createPublishedReceipt({ items: PURCHASES }));
    const page = await openShopping(openDevice, account);
    await page.getByTestId('open-PurchaseHistory').click();
    await page.getByRole('button', { name: /Boa Colheita/ }).click();
    await page.getByRole('button', { name: /3 itens/ }).click();
    await expect(page.getByText('Criar lista com estes itens')).toBeVisible();
    await captureScreen(page, 'receipt-create-list');
    await clickButton(page, 'Criar lista com estes itens');
    await expect(page.getByLabel('Editar Queijo Mussarela Fatiado, 300 g')).toBeVisible();
  });

  test('after a downgrade a list stays readable and creating shows the upgrade card', async ({
    openDevice,
  }) => {
    const items = [
      'Leite',
      'Amaciante concentrado de roupas com perfume de lavanda, o do frasco azul grande',
    ];
    const { account, page } = await openExistingList(openDevice, 'explorer', items, { colorScheme: 'dark' });
    await getItem(page, 'Leite').click();
    await expect.poll(() => readServerItems(account)).toMatchObject([{ checked: true }, { checked: false }]);
    await captureScreen(page, 'list-downgraded');
    await chooseOption(page, 'Duplicar');
    await expect(page.getByTestId('upgrade-card')).toBeVisible();
    await page.keyboard.press('Escape');
    await clickButton(page, 'Voltar');
    await clickButton(page, 'Nova lista');
    await expect(page.getByTestId('upgrade-card')).toBeVisible();
    await captureScreen(page, 'shopping-upgrade');
  });
});
