// Renders every route, sheet and dialog with data, and fails when the app has one that `CASES` lacks.
import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { globSync } from 'tinyglobby';
import { STACK_ROUTES, TAB_ROUTES } from '../../navigation/routes.js';
import { findWebOnlyOutput } from './findWebOnlyOutput.js';
import { navigateTo } from './renderApp.js';
import { PENDING_QR_CODE, PRODUCT_NAMES, renderPopulatedApp } from './renderPopulatedApp.js';

jest.mock('../../services/geo/readGeoAsset.js', () => require('../support/geo/readGeoAsset.js'));
jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-location', () => ({
  getLastKnownPositionAsync: async () => ({ coords: { latitude: -8.05, longitude: -34.9 } }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
}));

const { accessKey } = PENDING_QR_CODE;

// `text` appears once the route has its data. Each of `overlays` is the name of a component that renders a
// modal layer, followed by the labels or texts of the controls that open it.
const CASES = {
  Home: {
    text: 'Latest entries',
    overlays: [
      ['BalanceSheet', 'Set opening balance'],
      ['LeftoverSheet', 'Put it aside'],
    ],
  },
  Transactions: {
    text: 'Mercado Ipê',
    overlays: [
      ['OptionsSheet', 'Options'],
      ['WheelSelectField', 'All types'],
    ],
  },
  Shopping: {
    text: '2 items',
    overlays: [
      ['NewListSheet', 'New list'],
      ['RefusedWritesNotice', 'Discard'],
    ],
  },
  Dreams: { text: 'Active (1)', overlays: [['NewDreamForm', 'New Dream']] },
  More: {
    text: 'Data credits',
    overlays: [
      ['DisplayNameSheet', 'Edit name'],
      ['SignOutDialog', 'Sign out'],
    ],
  },
  TransactionEditor: {
    params: { transactionId: 'installment' },
    text: 'Edit expense',
    overlays: [
      ['ReceiptLinkField', 'Link a receipt'],
      ['PayoffSheet', 'Pay it early'],
      ['ScopeDialog', 'Delete'],
      ['DiscardDialog', 'Transport', 'Back'],
    ],
  },
  Categories: {
    text: 'Clothing',
    overlays: [
      ['CategorySheet', 'New category'],
      ['DeleteCategoryDialog', 'Delete Groceries'],
    ],
  },
  Scanner: { text: 'From a photo', overlays: [['PasteLinkSheet', 'Paste a link']] },
  ReceiptPreview: {
    params: { accessKey },
    text: 'Scan another receipt',
    overlays: [['TotalOnlySheet', 'Record only the total']],
  },
  ReceiptPortal: { params: { accessKey }, text: 'Record only the total' },
  Receipt: {
    params: { receiptId: 'receipt-0' },
    profile: { plan: 'explorer' },
    text: 'Arroz Serrano 5 kg',
    overlays: [
      ['StoreNicknameSheet', 'Rename store'],
      ['ListUpgradeSheet', 'Create a list from these items'],
    ],
  },
  Dream: {
    params: { dreamId: 'trip' },
    text: 'Your plan',
    overlays: [
      ['EditDreamSheet', 'Edit Dream'],
      ['TargetDateSheet', 'Set a date'],
      ['DeleteDreamButton', 'Delete Dream'],
      ['ContributionSheet', 'Withdraw'],
      ['CelebrationLayer', 'Contribute', /Reach the target/, 'Contribute'],
    ],
  },
  ShoppingList: {
    params: { listId: 'list' },
    text: 'Leite',
    overlays: [
      ['ItemEditorSheet', /^Edit leite/i],
      ['ListOptionsSheet', 'List options'],
      ['RenameSheet', 'List options', 'Rename'],
    ],
  },
  PriceComparison: {
    params: { listId: 'list' },
    text: 'Mercado Sol',
    overlays: [
      ['StoreSheet', 'Mercado Sol'],
      ['SplitSheet', /^Mercado \w+ \+ Mercado/],
    ],
  },
  ShoppingMap: {
    text: '2 stores nearby',
    overlays: [
      ['LocationBar', /^Change location/],
      ['PeriodSheet', 'Dates'],
      ['MapSheet', 'List'],
    ],
  },
  Reports: { text: 'Top stores' },
  Investments: {
    text: 'CDB',
    overlays: [
      ['InvestmentSheet', 'CDB'],
      ['CapitalSheet', 'Available capital'],
    ],
  },
  PurchaseHistory: { text: 'Mercado Ipê' },
  StoreReceipts: { params: { storeId: 'store' }, text: 'Average purchase' },
  ProductPrices: { params: { productId: PRODUCT_NAMES[0] }, text: 'Last price' },
  Plans: { text: 'Restore purchases', overlays: [['SubscribeButton', 'Switch to Strategist']] },
  Privacy: { text: 'What a scan shares' },
  DataCredits: { text: 'GeoNames' },
  DeleteAccount: { text: 'Your data is erased', overlays: [['DeleteAccountScreen', 'Delete my account']] },
};
const IOS_ONLY_OVERLAYS = ['WheelSelectField'];

/** Returns the name of each feature component whose source renders a modal layer. */
function listOverlayComponents() {
  return globSync('{components,navigation,screens}/**/*.js', { ignore: 'components/modals' })
    .flatMap((filePath) => readFileSync(filePath, 'utf8').split(/\bfunction (?=[A-Z])/))
    .filter((source) => /<(Dialog|FormSheet|Overlay|Sheet)\s/.test(source))
    .map((source) => source.match(/\w+/)[0]);
}

const listLayers = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onAccessibilityEscape);

async function pressControl(name) {
  const control = await waitFor(() => {
    const topLayer = within(listLayers().at(-1) ?? screen.UNSAFE_root);
    return topLayer.queryByLabelText(name) ?? topLayer.getByText(name);
  });
  await act(async () => void fireEvent.press(control));
}

async function openAndCloseOverlay([componentName, ...controlNames]) {
  for (const controlName of controlNames) await pressControl(controlName);
  await waitFor(() => {
    expect(screen.UNSAFE_root.findAll(({ type }) => type.name === componentName).length).toBeGreaterThan(0);
    expect(listLayers().length).toBeGreaterThan(0);
  });
  expect(findWebOnlyOutput(screen.toJSON())).toEqual([]);
  await act(async () => listLayers().at(-1).props.onAccessibilityEscape());
  await waitFor(() => expect(listLayers().length).toBe(0));
}

test('every route, sheet and dialog has a case', () => {
  const routeNames = [...TAB_ROUTES.map(({ name }) => name), ...Object.keys(STACK_ROUTES)];
  expect(Object.keys(CASES).sort()).toEqual(routeNames.sort());
  const overlayNames = Object.values(CASES).flatMap(({ overlays = [] }) => overlays.map(([name]) => name));
  expect(overlayNames.sort()).toEqual([...listOverlayComponents(), 'DiscardDialog'].sort());
});

test('the check reports text outside Text and web-only styles', () => {
  const node = { type: 'View', props: { style: { height: '100vh' } }, children: ['0'] };
  expect(findWebOnlyOutput(node)).toEqual(['View has the style height: 100vh', '"0" is a child of View']);
});

test.each(Object.entries(CASES))(
  '%s and its overlays render',
  async (routeName, { params, profile, text, overlays = [] }) => {
    await renderPopulatedApp({ profile });
    await navigateTo(routeName, params);
    await screen.findByText(text);
    expect(findWebOnlyOutput(screen.toJSON())).toEqual([]);
    for (const overlay of overlays) {
      if (Platform.OS === 'ios' || !IOS_ONLY_OVERLAYS.includes(overlay[0]))
        await openAndCloseOverlay(overlay);
    }
  },
);
