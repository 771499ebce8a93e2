import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseListText } from '@sobrou/domain/lists/listText';
import { createTestStore, writeServerRows } from '../../tests/support/createTestStore.js';
import { createPurchaseRows } from '../../tests/support/shoppingRows.js';
import { purchaseSuggestionsQuery } from './listSources.js';
import {
  addListItems,
  createList,
  createListFromReceipt,
  removeList,
  shoppingListQuery,
  shoppingListsQuery,
  updateListItems,
} from './shoppingLists.js';

const readItems = async (store, listId) => (await shoppingListQuery.run(store, { listId })).items;
const summarizeItem = ({ label, quantity, unit, checked }) =>
  `${quantity} ${unit} ${label}${checked ? ' ✓' : ''}`;

test('a repeated item adds up, and a ticked one is needed again', async () => {
  const store = await createTestStore();
  const listId = await createList(store, 'Feira', parseListText('2 leite\n3 café').items);
  await updateListItems(store, (await readItems(store, listId))[1].id, { checked: true });
  await addListItems(store, listId, parseListText('LEITE\ncafe\nsal\nsal\n1 l leite').items);
  assert.deepEqual((await readItems(store, listId)).map(summarizeItem), [
    '3 un leite',
    '1 un café',
    '2 un sal',
    '1 l leite',
  ]);
});

test('a copy has its own unchecked items, and Undo restores a deleted list whole', async () => {
  const store = await createTestStore();
  const listId = await createList(store, 'Feira', parseListText('leite\ncafé').items);
  await updateListItems(store, (await readItems(store, listId))[0].id, { checked: true });
  const copyId = await createList(store, 'x'.repeat(70), await readItems(store, listId));
  await removeList(store, listId, 'token');
  assert.deepEqual(await shoppingListsQuery.run(store), [
    { id: copyId, name: 'x'.repeat(60), itemCount: 2, checkedCount: 0 },
  ]);
  await store.undoRemoval('token');
  assert.deepEqual((await readItems(store, listId)).map(summarizeItem), ['1 un leite ✓', '1 un café']);
});

test('a list from a receipt sums repeated lines and pins each product', async () => {
  const store = await createTestStore();
  await writeServerRows(
    store,
    createPurchaseRows([['LTE ITALAC 1L', 2], ['TOMATE KG', 0.87, 'KG'], ['LTE ITALAC 1L']]),
  );
  const list = await shoppingListQuery.run(store, {
    listId: await createListFromReceipt(store, 'receipt-0'),
  });
  assert.equal(list.name, 'Mercado Ipê');
  assert.deepEqual(list.items.map(summarizeItem), ['3 un Leite Italac 1 L', '0.87 kg Tomate']);
  assert.equal(list.items[0].productRawName, 'LTE ITALAC 1L');
});

test('suggestions match word starts without accents, most frequent first, at the latest quantity', async () => {
  const store = await createTestStore();
  await writeServerRows(
    store,
    createPurchaseRows([['CAFE PILAO', 1]], [['CAFE PILAO', 2]], [['CAFE MELITTA'], ['NESCAFE']]),
  );
  const searchPurchases = async (searchText) =>
    (await purchaseSuggestionsQuery.run(store, { searchText, limit: 5 })).map(({ item }) =>
      summarizeItem(item),
    );
  assert.deepEqual(await searchPurchases('CAFÉ'), ['2 un Café Pilão', '1 un Café Melitta']);
  assert.deepEqual(await searchPurchases('pil caf'), ['2 un Café Pilão']);
  assert.deepEqual(await searchPurchases("%'"), []);
  assert.equal((await searchPurchases('')).length, 3);
});
