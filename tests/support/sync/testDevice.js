import { createUnavailableError } from '../../../services/sync/guardRemote.js';
import { reconcilers as productionReconcilers } from '../../../services/sync/reconcilers.js';
import { createSyncEngine } from '../../../services/sync/syncEngine.js';
import { createTestDatabase, createTestStore } from '../createTestStore.js';
import { createMemoryRemote } from './memoryRemote.js';

export const EXPENSE = { type: 'expense', amountCents: 1000, date: '2027-01-05', categoryId: 'groceries' };

export async function loseRequest() {
  throw createUnavailableError('The request was lost');
}

export async function loseResponse(sendRequest) {
  await sendRequest().catch(() => {});
  throw createUnavailableError('The response was lost');
}

/** Synchronizes `devices` in order and leaves each offline. */
export async function synchronizeDevices(...devices) {
  for (const device of devices) {
    await device.reconnectAndFlush({ includeHeld: true });
    device.engine.setOnline(false);
  }
}

/**
 * Returns a store with a started engine. `interceptors[methodName] = (sendRequest, ...args) => result`
 * replaces calls to `remote`, and `callNames` records them.
 */
export async function createTestDevice(
  remote,
  { isOnline = true, interceptors = {}, reconcilers = productionReconcilers, getNowMs } = {},
) {
  const database = await createTestDatabase();
  const device = { interceptors, callNames: [] };

  const interceptedRemote = {};
  for (const name of Object.keys(remote)) {
    interceptedRemote[name] = async (...args) => {
      device.callNames.push(name);
      const sendRequest = () => remote[name](...args);
      return device.interceptors[name] ? device.interceptors[name](sendRequest, ...args) : sendRequest();
    };
  }
  for (const name of ['insert', 'upsert', 'update', 'remove']) {
    device[name] = (...args) => device.store.write((transaction) => transaction[name](...args));
  }

  /** Keeps only the database, as a new process would. */
  device.restart = async (isOnlineAtStart = true) => {
    await device.engine?.stop();
    const store = await createTestStore({ database, getNowMs });
    const getRemote = async () => interceptedRemote;
    device.store = store;
    device.engine = createSyncEngine({ store, getRemote, reconcilers, getNowMs: store.getNowMs });
    device.engine.setOnline(isOnlineAtStart);
    await device.engine.start();
  };
  device.reconnectAndFlush = (options) => {
    device.interceptors = {};
    device.engine.setOnline(true);
    return device.engine.flush(options);
  };
  device.close = async () => {
    await device.engine.stop();
    await device.store.close();
  };

  await device.restart(isOnline);
  return device;
}

/** Returns two offline devices of one account on a new in-memory server. */
export async function createOfflineDevices(options) {
  const remote = createMemoryRemote();
  const createDevice = () => createTestDevice(remote, { ...options, isOnline: false });
  return [await createDevice(), await createDevice()];
}
