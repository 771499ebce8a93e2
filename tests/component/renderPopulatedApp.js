import { getPlanProductId } from '@sobrou/domain/billing';
import { compareList } from '@sobrou/domain/comparison/compareList';
import { deriveNameFields } from '@sobrou/domain/comparison/offers';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { act } from '@testing-library/react-native';
import { PortalWebView } from '../../components/receipts/PortalWebView.js';
import { unavailableBilling } from '../../services/billing/unavailableBilling.js';
import { saveComparison } from '../../services/prices/comparisons.js';
import { savePendingReceipt } from '../../services/repositories/pendingReceipts.js';
import { createDraft } from '../support/createScanDevice.js';
import { buildContribution, buildDream, getDateInMonths } from '../support/dreamRows.js';
import { createListItem } from '../support/prices/listItems.js';
import { createPurchaseRows } from '../support/shoppingRows.js';
import { renderApp, TEST_ACCOUNT } from './renderApp.js';

const today = getDateInMonths(0);
export const PENDING_QR_CODE = parseQrCode(createDraft({ uf: 'MG' }).qrUrl);
export const PRODUCT_NAMES = ['LTE ITALAC INT 1L', 'ARROZ SERRANO 5KG'];
const LIST_ITEMS = ['leite', 'arroz'].map((label) => ({ ...createListItem(label), listId: 'list' }));
const STORES = ['Mercado Sol', 'Mercado Lua'].map((name, storeIndex) => ({
  id: name,
  name,
  address: 'Rua Um, 1, Recife, PE',
  lat: -8.06 + storeIndex * 0.02,
  lng: -34.9,
  locationPrecision: 'street',
  distanceKm: 1.1,
}));

/** Each store is the cheaper one for one product, so the result includes a split. */
function createComparison() {
  const histories = STORES.flatMap(({ id: storeId }, storeIndex) =>
    PRODUCT_NAMES.map((rawName, productIndex) => {
      const unitPrice = storeIndex === productIndex ? 20 : 35;
      const point = {
        productId: rawName,
        storeId,
        rawName,
        unit: 'un',
        unitPrice,
        observedAt: today,
        verified: true,
      };
      return [{ ...point, ...deriveNameFields(point) }];
    }),
  );
  return {
    ...compareList({ items: LIST_ITEMS, stores: STORES, histories, today }),
    radiusKm: 5,
    comparedAt: Date.now(),
  };
}

function createRows() {
  const { receipts, receiptItems, transactions } = createPurchaseRows(PRODUCT_NAMES.map((name) => [name]));
  const expense = { type: 'expense', amountCents: 5000, date: today, categoryId: 'groceries', note: '' };
  return {
    receipts: {
      ...receipts[0],
      date: today,
      accessKey: createDraft().accessKey,
      storeAddress: STORES[0].address,
    },
    receiptItems,
    transactions: [
      { ...transactions[0], date: today },
      { ...expense, id: 'single' },
      { ...expense, id: 'installment', seriesId: 'series', installmentNumber: 1, installmentCount: 2 },
      { ...expense, date: getDateInMonths(1), seriesId: 'series', installmentNumber: 2, installmentCount: 2 },
      { type: 'income', amountCents: 25_000, date: getDateInMonths(-1), categoryId: 'salary' },
    ],
    dreams: buildDream(),
    dreamContributions: buildContribution(10_000),
    investments: { name: 'CDB', kind: 'fixed_income', currentValueCents: 100_000, valuationDate: today },
    shoppingLists: { id: 'list', name: 'Feira' },
    listItems: LIST_ITEMS,
  };
}

async function queueRefusedWrite(transaction) {
  await transaction.update('transactions', 'single', { note: 'Feira' });
  await transaction.execute("UPDATE outbox SET refusal = 'permission-denied'", [], ['outbox']);
}

/** Renders the app with data for every screen, sheet and dialog. */
export async function renderPopulatedApp({ profile }) {
  const responsesByName = {
    fetchReceipt: { outcome: 'not_found' },
    nearbyStores: { stores: STORES },
  };
  const getPlans = async () => [{ productId: getPlanProductId('strategist'), priceCents: 990 }];
  const app = await renderApp({
    account: { ...TEST_ACCOUNT, providerIds: ['google.com'] },
    profile,
    rows: createRows(),
    backend: { callFunction: async (name) => responsesByName[name] },
    services: { billing: { ...unavailableBilling, getPlans }, getPortalView: () => PortalWebView },
  });
  await act(async () => {
    await savePendingReceipt(app.store, PENDING_QR_CODE);
    await saveComparison(app.store, 'list', createComparison());
    await app.store.write(queueRefusedWrite);
  });
  return app;
}
