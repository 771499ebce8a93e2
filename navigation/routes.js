import { CelebrationMonitor } from '../components/dreams/CelebrationMonitor.js';
import { PurchaseMonitor } from '../components/plans/PurchaseMonitor.js';
import { PendingReceiptsTask } from '../components/receipts/PendingReceiptsTask.js';
import { OccurrenceGenerator } from '../components/transactions/OccurrenceGenerator.js';
import { TabPreloader } from './TabPreloader.js';

// Each screen is required on first use, which keeps it and its libraries off the start-up path.
export const TAB_ROUTES = [
  { name: 'Home', icon: 'home', getComponent: () => require('../screens/HomeScreen.js').default },
  {
    name: 'Transactions',
    icon: 'receipt',
    getComponent: () => require('../screens/TransactionsScreen.js').default,
  },
  { name: 'Shopping', icon: 'cart', getComponent: () => require('../screens/ShoppingScreen.js').default },
  { name: 'Dreams', icon: 'star', getComponent: () => require('../screens/DreamsScreen.js').default },
  { name: 'More', icon: 'person', getComponent: () => require('../screens/MoreScreen.js').default },
];

/** The `getComponent` function of each pushed screen, by route name. */
export const STACK_ROUTES = {
  // Income and expenses
  TransactionEditor: () => require('../screens/TransactionEditorScreen.js').default,
  Categories: () => require('../screens/CategoriesScreen.js').default,

  // Receipts
  Scanner: () => require('../screens/ScannerScreen.js').default,
  ReceiptPreview: () => require('../screens/ReceiptPreviewScreen.js').default,
  ReceiptPortal: () => require('../screens/ReceiptPortalScreen.js').default,
  Receipt: () => require('../screens/ReceiptScreen.js').default,

  // Dreams
  Dream: () => require('../screens/DreamScreen.js').default,

  // Shopping lists
  ShoppingList: () => require('../screens/ShoppingListScreen.js').default,

  // Price comparison
  PriceComparison: () => require('../screens/PriceComparisonScreen.js').default,

  // Map
  ShoppingMap: () => require('../screens/ShoppingMapScreen.js').default,

  // Reports, investments and purchase history
  Reports: () => require('../screens/ReportsScreen.js').default,
  Investments: () => require('../screens/InvestmentsScreen.js').default,
  PurchaseHistory: () => require('../screens/PurchaseHistoryScreen.js').default,
  StoreReceipts: () => require('../screens/StoreReceiptsScreen.js').default,
  ProductPrices: () => require('../screens/ProductPricesScreen.js').default,

  // Account
  Plans: () => require('../screens/PlansScreen.js').default,
  Privacy: () => require('../screens/PrivacyScreen.js').default,
  DataCredits: () => require('../screens/DataCreditsScreen.js').default,
  DeleteAccount: () => require('../screens/DeleteAccountScreen.js').default,
};

/** Components that run background work, above every screen, while an account is open. */
export const BACKGROUND_TASKS = [
  PurchaseMonitor,
  PendingReceiptsTask,
  OccurrenceGenerator,
  CelebrationMonitor,
  TabPreloader,
];
