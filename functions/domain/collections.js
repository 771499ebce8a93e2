// The personal collections under `users/{uid}`. This table drives the local store's validation and
// column mapping, the sync engine, account deletion and the tests of firestore.rules.
import { MAX_AMOUNT_CENTS } from './money.js';
import { PLAN_IDS } from './plans.js';

export const SCHEMA_VERSION = 1;

const defineText = (minLength, maxLength) => ({ type: 'text', minLength, maxLength });
const defineInteger = (min, max) => ({ type: 'integer', min, max });
const defineEnum = (...values) => ({ type: 'enum', values });
const makeNullable = (field) => ({ ...field, isNullable: true });

const ID = defineText(1, 128);
const DATE = { type: 'date' };
const BOOLEAN = { type: 'boolean' };
const COLOR = { type: 'color' };
const ICON = defineText(1, 40);
const EPOCH_MS = defineInteger(0, 253_402_300_799_999);
const MONTH_KEY = defineText(7, 7);
const POSITIVE_CENTS = defineInteger(1, MAX_AMOUNT_CENTS);
const NON_NEGATIVE_CENTS = defineInteger(0, MAX_AMOUNT_CENTS);
const ENTRY_TYPE = defineEnum('income', 'expense');
const NOTE = defineText(0, 200);
const INSTALLMENT_NUMBER = defineInteger(1, 420);
const SERVER_TEXT = defineText(0, 2000);
const SERVER_NUMBER = { type: 'number', min: 0, max: Number.MAX_SAFE_INTEGER };

/** `writer` is `owner` or `server`. The Profile is the `users/{uid}` document itself. */
export const COLLECTIONS = {
  profile: {
    writer: 'server',
    ownerFields: ['displayName', 'availableCapitalCents'],
    fields: {
      authId: ID,
      displayName: defineText(1, 50),
      availableCapitalCents: NON_NEGATIVE_CENTS,
      adultConfirmedAt: EPOCH_MS,
      plan: defineEnum(...PLAN_IDS),
      planRenewsAt: makeNullable(EPOCH_MS),
      planEndedAt: makeNullable(EPOCH_MS),
      scansUsedThisMonth: SERVER_NUMBER,
      monthKey: MONTH_KEY,
      extraScanCredits: SERVER_NUMBER,
      deletionRequestedAt: makeNullable(EPOCH_MS),
      createdAt: EPOCH_MS,
    },
  },
  // Account-wide settings and one-time prompts. The id is the preference's name.
  preferences: { writer: 'owner', fields: { value: defineText(0, 500) } },
  categories: {
    writer: 'owner',
    fields: { name: defineText(1, 30), kind: ENTRY_TYPE, color: COLOR, icon: ICON },
  },
  // The id is the `seriesId` of the rule's occurrences.
  recurrenceRules: {
    writer: 'owner',
    fields: {
      type: ENTRY_TYPE,
      amountCents: POSITIVE_CENTS,
      categoryId: ID,
      note: NOTE,
      frequency: defineEnum('weekly', 'monthly', 'yearly'),
      // The day on which a monthly or yearly rule falls; the month of `startDate` may lack it.
      dayOfMonth: defineInteger(1, 31),
      startDate: DATE,
      endDate: makeNullable(DATE),
      createdAt: EPOCH_MS,
    },
  },
  transactions: {
    writer: 'owner',
    fields: {
      type: ENTRY_TYPE,
      amountCents: POSITIVE_CENTS,
      date: DATE,
      categoryId: ID,
      note: NOTE,
      receiptId: makeNullable(ID),
      isOpeningBalance: BOOLEAN,
      seriesId: makeNullable(ID),
      recurrenceRuleId: makeNullable(ID),
      installmentNumber: makeNullable(INSTALLMENT_NUMBER),
      installmentCount: makeNullable(INSTALLMENT_NUMBER),
      createdAt: EPOCH_MS,
    },
  },
  investments: {
    writer: 'owner',
    fields: {
      name: defineText(1, 60),
      kind: defineEnum('savings', 'fixed_income', 'stocks', 'funds', 'other'),
      currentValueCents: NON_NEGATIVE_CENTS,
      valuationDate: DATE,
    },
  },
  dreams: {
    writer: 'owner',
    fields: {
      title: defineText(1, 60),
      targetAmountCents: POSITIVE_CENTS,
      targetDate: makeNullable(DATE),
      startDate: DATE,
      icon: ICON,
      color: COLOR,
      isPinned: BOOLEAN,
      isArchived: BOOLEAN,
      celebratedAt: makeNullable(EPOCH_MS),
      createdAt: EPOCH_MS,
    },
  },
  dreamContributions: {
    writer: 'owner',
    fields: {
      dreamId: ID,
      amountCents: defineInteger(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS),
      date: DATE,
      isInitialAmount: BOOLEAN,
      createdAt: EPOCH_MS,
    },
  },
  shoppingLists: {
    writer: 'owner',
    requiredFeature: 'shoppingLists',
    fields: { name: defineText(1, 60), createdAt: EPOCH_MS },
  },
  listItems: {
    writer: 'owner',
    requiredFeature: 'shoppingLists',
    fields: {
      listId: ID,
      label: defineText(1, 120),
      quantity: { type: 'number', min: 0.001, max: 9999 },
      unit: defineEnum('un', 'kg', 'l'),
      checked: BOOLEAN,
      // The pinned product, and its printed name, which identifies it at other stores.
      productId: makeNullable(ID),
      productRawName: makeNullable(defineText(1, 120)),
      excludedProductIds: { type: 'idList', maxLength: 50 },
      createdAt: EPOCH_MS,
    },
  },
  // The id is the store's CNPJ.
  storePreferences: {
    writer: 'owner',
    fields: { nickname: makeNullable(defineText(1, 60)), categoryId: makeNullable(ID) },
  },
  receipts: {
    writer: 'server',
    fields: {
      accessKey: SERVER_TEXT,
      // The CNPJ, which is also the id of the shared Store.
      storeId: ID,
      // The readable name; `storeLegalName` is the printed one.
      storeName: SERVER_TEXT,
      storeLegalName: SERVER_TEXT,
      storeAddress: SERVER_TEXT,
      // ISO 8601: the printed local time and its UTC offset.
      issuedAt: SERVER_TEXT,
      date: DATE,
      totalCents: SERVER_NUMBER,
      discountCents: SERVER_NUMBER,
      itemCount: SERVER_NUMBER,
      status: defineEnum('confirmed'),
      verified: BOOLEAN,
      rawUrl: SERVER_TEXT,
    },
  },
  receiptItems: {
    writer: 'server',
    fields: {
      receiptId: ID,
      lineIndex: SERVER_NUMBER,
      rawName: SERVER_TEXT,
      cleanName: SERVER_TEXT,
      productId: ID,
      quantity: SERVER_NUMBER,
      unit: SERVER_TEXT,
      // Reais, at the receipt's precision.
      unitPrice: SERVER_NUMBER,
      lineTotalCents: SERVER_NUMBER,
    },
  },
  scanPurchases: {
    writer: 'server',
    fields: { packSize: SERVER_NUMBER, storeTransactionId: SERVER_TEXT, purchasedAt: EPOCH_MS },
  },
};
