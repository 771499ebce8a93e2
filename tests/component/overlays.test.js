import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { navigateTo, renderApp } from './renderApp.js';

const countModals = () => screen.UNSAFE_queryAllByType(Modal).length;

async function openRenameSheet() {
  const app = await renderApp({ rows: { shoppingLists: [{ id: 'list', name: 'Feira' }] } });
  await navigateTo('ShoppingList', { listId: 'list' });
  fireEvent.press(await screen.findByLabelText('List options'));
  fireEvent.press(await screen.findByText('Rename'));
  const nameInput = await screen.findByDisplayValue('Feira');
  await act(async () => fireEvent.changeText(nameInput, 'Churrasco'));
  return app;
}

async function openDiscardDialog() {
  fireEvent.press(screen.getAllByLabelText('Close').at(-1));
  await screen.findByText('Discard changes?');
}

test('nested overlays share one Modal on iOS and close together', async () => {
  await openRenameSheet();
  await openDiscardDialog();
  expect(countModals()).toBe(Platform.OS === 'ios' ? 1 : 3);

  fireEvent.press(screen.getByText('Discard'));
  await waitFor(() => expect(countModals()).toBe(0));
});

test('a dialog dismisses the keyboard, and the nested sheet below it keeps its text', async () => {
  const { store } = await openRenameSheet();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openDiscardDialog();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByText('Keep editing'));
  fireEvent.press(await screen.findByText('Save'));
  await waitFor(() => expect(countModals()).toBe(0));
  expect(await store.get('shoppingLists', 'list')).toMatchObject({ name: 'Churrasco' });
});
