import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildHouseholdRows } from '../support/reportRows.js';
import { navigateTo, renderApp } from './renderApp.js';

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

const expectText = (testId, pattern) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(pattern));

async function measureChart(frameTestId) {
  fireEvent(await screen.findByTestId(frameTestId), 'layout', { nativeEvent: { layout: { width: 320 } } });
}

test('Reports draws its trend, takes a custom range and opens a price history', async () => {
  await renderApp({ rows: buildHouseholdRows() });
  await navigateTo('Reports');
  await measureChart('trend-chart-frame');
  expect(await screen.findByLabelText('Chart of income and expenses by month')).toBeOnTheScreen();
  await pressText('Choose months');
  fireEvent.press(screen.getAllByLabelText('Previous month')[1]);
  await expectText('month-expense', /162,50/);

  await pressText('Arroz Serrano 5 kg');
  await measureChart('price-chart-frame');
  expect(await screen.findByLabelText(/Chart of the prices/)).toBeOnTheScreen();
  await expectText('price-highest', /30,00/);
});

test('purchase history lists products and opens the receipts of a store', async () => {
  await renderApp({ rows: buildHouseholdRows() });
  await navigateTo('PurchaseHistory');
  await pressText('By product');
  expect(await screen.findByText(/6,00\/kg/)).toBeOnTheScreen();
  await pressText('By store');
  await pressText('Mercado Ipê');
  await expectText('store-total', /89,00/);
});

test('a subscriber without entries or purchases sees the empty states', async () => {
  await renderApp();
  await navigateTo('Reports');
  expect(await screen.findByText('No entries in this period')).toBeOnTheScreen();
  for (const [routeName, testId] of Object.entries({
    PurchaseHistory: 'history-screen',
    StoreReceipts: 'store-receipts-screen',
    ProductPrices: 'product-prices-screen',
  })) {
    await navigateTo(routeName, { storeId: 'missing', productId: 'missing' });
    await expectText(testId, /No purchases yet/);
  }
});

test('an investment is added, deleted and restored, and an empty capital is zero', async () => {
  await renderApp({ profile: { availableCapitalCents: 5000 } });
  await navigateTo('Investments');
  await pressText('Add investment');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'CDB');
  fireEvent.changeText(screen.getByLabelText('Current value'), '1.200');
  await pressText('Save');
  await expectText('net-worth', /1\.250,00/);

  await pressText('CDB');
  await pressText('Delete');
  await expectText('net-worth', /\s50,00/);
  await pressText('Undo');
  await pressText('Available capital');
  fireEvent.changeText(await screen.findByLabelText('Current value'), '');
  await pressText('Save');
  await expectText('net-worth', /1\.200,00/);
});
