import { listDefaultCategories } from '@sobrou/domain/categories';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { createReceipt } from '../../dev/portal/receiptFactory.js';
import { createReceiptFetcher } from '../../services/receipts/receiptFetcher.js';
import { savePendingReceipt } from '../../services/repositories/pendingReceipts.js';
import { createObservable } from '../../utils/createObservable.js';
import { createTestDatabase, createTestStore, writeServerRows } from './createTestStore.js';

export const createNetworkError = () =>
  Object.assign(new Error('No response'), { code: 'functions/internal' });

export const createRefusalError = (reason, details) =>
  Object.assign(new Error(reason), {
    code: 'functions/failed-precondition',
    details: { reason, ...details },
  });

/** Returns an invented receipt in the shape that `fetchReceipt` returns, plus its `qrUrl`. */
export function createDraft(options) {
  const { store, items, ...fields } = createReceipt(options);
  return {
    ...fields,
    storeId: store.cnpj,
    storeName: 'Boa Colheita',
    storeLegalName: store.name,
    storeAddress: store.address,
    date: fields.issuedAt.slice(0, 10),
    verified: true,
    items: items.map((item, lineIndex) => ({ ...item, lineIndex, cleanName: `Product ${lineIndex}` })),
  };
}

/** Returns the rows that a pull brings after `draft` is confirmed. */
export function buildRecordedRows({ items, ...draft }, transactionId) {
  const receiptId = `receipt-${transactionId}`;
  return {
    receipts: { ...draft, id: receiptId },
    receiptItems: items.map((item) => ({ ...item, receiptId })),
    transactions: {
      id: transactionId,
      type: 'expense',
      amountCents: draft.totalCents,
      date: draft.date,
      categoryId: 'groceries',
      receiptId,
    },
  };
}

/**
 * Returns the context of the receipt services on real SQLite, with a manual clock (`nowMs`). Each callable
 * takes the next of `responses`, an Error to throw or a result. `calls` records callables and flushes.
 */
export async function createScanDevice() {
  const database = await createTestDatabase();
  const device = {
    nowMs: 1_800_000_000_000,
    calls: [],
    responses: [],
    connectivity: createObservable(true),
    syncEngine: {
      synchronizeData: async () => {},
      flush: async (data) => device.calls.push({ name: 'flush', data }),
    },
    async callFunction(name, data) {
      device.calls.push({ name, data });
      const response = device.responses.shift();
      if (response instanceof Error) throw response;
      return response;
    },
    async restart() {
      device.store = await createTestStore({ database, getNowMs: () => device.nowMs });
      device.fetcher = createReceiptFetcher(device);
    },
    setScanCredits: (extraScanCredits) =>
      writeServerRows(device.store, { profile: { plan: 'explorer', extraScanCredits } }),
    async saveScan(draft = createDraft()) {
      await savePendingReceipt(device.store, parseQrCode(draft.qrUrl));
      return draft;
    },
    async saveReadyScan(draft = createDraft()) {
      await device.saveScan(draft);
      device.responses.push({ outcome: 'receipt', receipt: draft });
      await device.fetcher.fetchFromServer(draft.accessKey);
      device.calls = [];
      return draft;
    },
  };
  await device.restart();
  await device.setScanCredits(5);
  await writeServerRows(device.store, { categories: listDefaultCategories('en') });
  return device;
}
