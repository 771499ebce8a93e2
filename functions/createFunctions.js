import { FUNCTIONS_REGION } from '@sobrou/domain/region';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createProfileCallable } from './accounts/createProfile.js';
import { deleteAccountCallable } from './accounts/deleteAccount.js';
import { verifyPurchaseCallable } from './billing/verifyPurchase.js';
import { invokeCallable } from './callable.js';
import { runMaintenance } from './maintenance/runMaintenance.js';
import { comparePricesCallable } from './prices/comparePrices.js';
import { PRICE_JOB_LIMITS, processPriceJob } from './prices/processPriceJob.js';
import { confirmReceiptCallable } from './receipts/confirmReceipt.js';
import { deleteScannedExpensesCallable } from './receipts/deleteScannedExpenses.js';
import { fetchReceiptCallable } from './receipts/fetchReceipt.js';
import { nearbyStoresCallable } from './stores/nearbyStores.js';

/** The callables by deployed name; `invokeCallable` describes their shape. */
export const CALLABLES = {
  createProfile: createProfileCallable,
  deleteAccount: deleteAccountCallable,
  verifyPurchase: verifyPurchaseCallable,
  fetchReceipt: fetchReceiptCallable,
  confirmReceipt: confirmReceiptCallable,
  deleteScannedExpenses: deleteScannedExpensesCallable,
  comparePrices: comparePricesCallable,
  nearbyStores: nearbyStoresCallable,
};

const DEFAULT_RUNTIME_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  timeoutSeconds: 60,
  concurrency: 20,
  maxInstances: 10,
};

const PRICE_JOB_OPTIONS = {
  ...DEFAULT_RUNTIME_OPTIONS,
  ...PRICE_JOB_LIMITS,
  document: 'priceJobs/{jobId}',
  retry: true,
};

const MAINTENANCE_OPTIONS = {
  ...DEFAULT_RUNTIME_OPTIONS,
  memory: PRICE_JOB_LIMITS.memory,
  schedule: 'every day 00:05',
  timeZone: 'America/Sao_Paulo',
  timeoutSeconds: 1800,
  maxInstances: 1,
  retryCount: 3,
};

/**
 * Returns the deployable functions by name.
 *
 * @param dependencies.firestore The Admin SDK's Firestore.
 * @param dependencies.auth The Admin SDK's Auth.
 * @param dependencies.getNowMs Returns the current time in epoch milliseconds.
 * @param dependencies.getHashSecret Returns the HMAC key of `sourceReceiptHash`.
 * @param dependencies.transport Sends portal requests; has the signature of `fetch`.
 * @param dependencies.verifyPurchase Resolves a purchase token to its store transaction, or to null.
 * @param dependencies.secrets The secret parameters that `getHashSecret` reads.
 */
export function createFunctions({ secrets = [], ...dependencies }) {
  const createHttpsFunction = (callable) =>
    onCall(
      {
        ...DEFAULT_RUNTIME_OPTIONS,
        ...callable.runtimeOptions,
        secrets: callable.usesHashSecret ? secrets : [],
      },
      (request) => invokeCallable(callable, dependencies, request),
    );
  return {
    ...Object.fromEntries(
      Object.entries(CALLABLES).map(([name, callable]) => [name, createHttpsFunction(callable)]),
    ),
    processPriceJob: onDocumentCreated(PRICE_JOB_OPTIONS, ({ data: jobSnapshot }) =>
      processPriceJob(
        { ...dependencies, nowMs: dependencies.getNowMs() },
        jobSnapshot.id,
        jobSnapshot.data(),
      ),
    ),
    runMaintenance: onSchedule(MAINTENANCE_OPTIONS, () => runMaintenance(dependencies)),
  };
}
