import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createPurchaseRows } from '../support/shoppingRows.js';
import { navigateTo, renderApp } from './renderApp.js';

const ROWS = {
  shoppingLists: [{ id: 'list', name: 'Feira' }],
  listItems: [
    {
      id: 'item',
      listId: 'list',
      label: 'Tomate',
      quantity: 1.5,
      unit: 'kg',
      checked: false,
      excludedProductIds: [],
    },
  ],
  ...createPurchaseRows([['LTE ITALAC INT 1L', 6]]),
};

async function openList(profile) {
  const app = await renderApp({ rows: ROWS, profile });
  await navigateTo('ShoppingList', { listId: 'list' });
  await screen.findByRole('checkbox', { name: 'Tomate' });
  return app;
}

test('the return key adds the typed item and a tap ticks it', async () => {
  await openList();
  fireEvent.changeText(screen.getByTestId('list-item-input'), '2 café');
  fireEvent(screen.getByTestId('list-item-input'), 'submitEditing');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Café' }));
  expect(await screen.findByText('1 of 2 in the cart')).toBeOnTheScreen();
  expect(screen.getByTestId('list-item-input')).toHaveDisplayValue('');
});

test('a corrected word can be added as typed', async () => {
  const { store } = await openList();
  fireEvent.changeText(screen.getByTestId('list-item-input'), '2 extratus');
  fireEvent.press(await screen.findByText('Extratus'));
  await screen.findByRole('checkbox', { name: 'Extratus' });
  expect(await store.find('listItems', "label = 'Extratus'")).toMatchObject([{ quantity: 2 }]);
});

test('a past purchase shows its printed name, and a new label unpins it', async () => {
  const { store } = await openList();
  fireEvent.changeText(screen.getByTestId('list-item-input'), 'lei');
  fireEvent.press(await screen.findByText('Leite Italac Integral 1 L'));
  fireEvent.press(await screen.findByLabelText('Edit Leite Italac Integral 1 L, 6 un'));
  expect(screen.getByText('On the receipt: LTE ITALAC INT 1L')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Product'), 'Leite desnatado');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByRole('checkbox', { name: 'Leite desnatado' });
  expect(await store.find('listItems', 'productId IS NOT NULL OR productRawName IS NOT NULL')).toEqual([]);
});

test('sharing opens the system share sheet with the list as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openList();
  fireEvent.press(screen.getByLabelText('List options'));
  await act(async () => fireEvent.press(screen.getByText('Share as text')));
  expect(screen.queryByText('Share as text')).toBeNull();
  expect(share).toHaveBeenCalledWith({
    title: 'Feira',
    message: 'Feira:\n\nFruit and vegetables:\n☐ 1,5 kg Tomate',
  });
});

test('a receipt becomes a list with its items', async () => {
  await renderApp({ rows: ROWS });
  await navigateTo('Receipt', { receiptId: 'receipt-0' });
  fireEvent.press(await screen.findByLabelText('Create a list from these items'));
  expect(await screen.findByLabelText('Edit Leite Italac Integral 1 L, 6 un')).toBeOnTheScreen();
});

test('an expired plan cannot add items', async () => {
  await openList({ planRenewsAt: 1 });
  fireEvent.press(screen.getByRole('button', { name: 'Add an item' }));
  expect(screen.getByTestId('upgrade-card')).toBeOnTheScreen();
});

test.each(['2 leites', '2 leiet'])('"%s" suggests a past purchase with the typed quantity', async (text) => {
  await openList();
  fireEvent.changeText(screen.getByTestId('list-item-input'), text);
  fireEvent.press(await screen.findByText('Leite Italac Integral 1 L'));
  expect(await screen.findByLabelText('Edit Leite Italac Integral 1 L, 2 un')).toBeOnTheScreen();
});
