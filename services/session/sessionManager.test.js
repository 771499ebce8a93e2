import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase, createTestStore } from '../../tests/support/createTestStore.js';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { EXPENSE, loseRequest } from '../../tests/support/sync/testDevice.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { createObservable } from '../../utils/createObservable.js';
import { createDeviceSettings } from '../deviceSettings.js';
import { createTransaction, deleteTransaction, updateTransaction } from '../repositories/transactions.js';
import { createSessionManager } from './sessionManager.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a device signed in as `ana`. The operations named in `failingOperations` reject. */
async function createSignedInDevice(context) {
  const connectivity = createObservable(true);
  let settingsJson = null;
  const device = {
    nowMs: Date.UTC(2027, 0, 5),
    currentUid: null,
    hasExportedFiles: true,
    failingOperations: [],
    closeCount: 0,
    databasesByUid: new Map(),
    remotesByUid: { ana: createMemoryRemote(), bia: createMemoryRemote() },
    getSession: () => device.manager.getState(),
    signIn: (uid) => device.manager.signIn(async () => ({ uid: (device.currentUid = uid) })),
    waitForSignOut: () => waitUntil(() => device.getSession().status === 'signedOut'),
  };
  const defineOperation = (name, operation) => async (uid) => {
    if (device.failingOperations.includes(name)) throw new Error(`${name} failed`);
    return operation(uid);
  };
  const services = {
    connectivity,
    getNowMs: () => device.nowMs,
    async openStore(uid) {
      if (!device.databasesByUid.has(uid)) device.databasesByUid.set(uid, await createTestDatabase());
      const closeAsync = async () => (device.closeCount += 1);
      return createTestStore({ database: { ...device.databasesByUid.get(uid), closeAsync } });
    },
    deleteStore: defineOperation('deleteStore', (uid) => device.databasesByUid.delete(uid)),
    deleteExportedFiles: () => (device.hasExportedFiles = false),
    createBackend: async () => ({
      auth: {
        getCurrentUid: async () => device.currentUid,
        signOut: defineOperation('signOut', () => (device.currentUid = null)),
      },
      createRemote: (uid) =>
        uid === device.currentUid && !device.failingOperations.includes('sync')
          ? device.remotesByUid[uid]
          : { readProfile: loseRequest },
    }),
  };
  const stopSync = () => device.manager?.getState().syncEngine?.stop();
  device.restart = async () => {
    await stopSync();
    const deviceSettings = createDeviceSettings({
      getItem: defineOperation('getItem', () => settingsJson),
      setItem: async (key, value) => (settingsJson = value),
    });
    device.manager = createSessionManager({ ...services, deviceSettings });
    await device.manager.restore();
  };
  context.mock.method(console, 'warn', () => {});
  context.after(stopSync);
  await device.restart();
  await device.signIn('ana');
  return device;
}

/** Revokes the credentials of a device with one synced, one edited, one deleted and one unpushed entry. */
async function createExpiredDevice(context) {
  const device = await createSignedInDevice(context);
  const { store, syncEngine } = device.getSession();
  for (const id of ['synced', 'edited', 'deleted']) await createTransaction(store, { ...EXPENSE, id });
  await syncEngine.flush();
  device.failingOperations = ['sync'];
  await updateTransaction(store, 'edited', { amountCents: 7 });
  await deleteTransaction(store, 'deleted');
  await createTransaction(store, { ...EXPENSE, id: 'unpushed' });
  // The revocation follows an ordinary failure, so the sync status does not change.
  await syncEngine.synchronizeData();
  Object.assign(device, { currentUid: null, failingOperations: [] });
  await syncEngine.synchronizeData();
  await device.waitForSignOut();
  return device;
}

test("sign-out erases local data, and the next account sees none of the first one's rows", async (context) => {
  const device = await createSignedInDevice(context);
  await createTransaction(device.getSession().store, EXPENSE);
  await device.manager.signOut();
  assert.deepEqual(
    [device.databasesByUid.size, device.currentUid, device.hasExportedFiles],
    [0, null, false],
  );
  await device.signIn('bia');
  await device.getSession().syncEngine.flush();
  assert.deepEqual(await device.getSession().store.find('transactions'), []);
});

for (const operationName of ['deleteStore', 'signOut']) {
  test(`a sign-out whose ${operationName} fails is completed at the next start`, async (context) => {
    const device = await createSignedInDevice(context);
    device.failingOperations = [operationName];
    await device.manager.signOut();
    assert.equal(device.getSession().status, 'signedOut');
    device.failingOperations = [];
    await device.restart();
    assert.deepEqual([device.databasesByUid.size, device.currentUid], [0, null]);
  });
}

test('a failed sign-out does not affect a later session of the same account', async (context) => {
  const device = await createSignedInDevice(context);
  device.failingOperations = ['deleteStore', 'signOut', 'sync'];
  await device.manager.signOut();
  await device.signIn('ana');
  await createTransaction(device.getSession().store, EXPENSE);
  device.failingOperations = ['sync'];
  await device.restart();
  assert.equal(device.currentUid, 'ana');
  assert.equal((await device.getSession().store.find('transactions')).length, 1);
});

test('an account deleted on another device is erased with its unsynced edits', async (context) => {
  const device = await createSignedInDevice(context);
  const { store, syncEngine } = device.getSession();
  await syncEngine.flush();
  device.remotesByUid.ana = { readProfile: async () => null };
  await createTransaction(store, EXPENSE);
  await syncEngine.synchronizeData();
  await device.waitForSignOut();
  assert.deepEqual([device.getSession().reason, device.databasesByUid.size], ['deleted', 0]);
});

test('an expired session keeps only unsynced work, which the next sign-in pushes', async (context) => {
  const device = await createExpiredDevice(context);
  const listRows = () =>
    device.databasesByUid.get('ana').getAllAsync('SELECT id, amountCents FROM transactions ORDER BY id');
  const [edited, synced, unpushed] = Object.entries({ edited: 7, synced: 1000, unpushed: 1000 }).map(
    ([id, amountCents]) => ({ id, amountCents }),
  );
  assert.equal(device.getSession().reason, 'expired');
  assert.deepEqual(await listRows(), [edited, unpushed]);

  device.nowMs += 29 * DAY_MS;
  await device.restart();
  await device.signIn('ana');
  assert.equal((await device.getSession().syncEngine.flush()).pendingCount, 0);
  assert.deepEqual(await listRows(), [edited, synced, unpushed]);
});

test('the unsynced work of an account that never returns is erased after 30 days', async (context) => {
  const device = await createExpiredDevice(context);
  await device.signIn('bia');
  device.nowMs += 30 * DAY_MS;
  await device.restart();
  assert.deepEqual([...device.databasesByUid.keys()], ['bia']);
});

test('unreadable device settings are reported instead of blocking the launch', async (context) => {
  const device = await createSignedInDevice(context);
  device.failingOperations = ['getItem'];
  await device.restart();
  assert.equal(device.getSession().status, 'storageFailed');
});

test('an unreadable database is closed before a retry opens it again', async (context) => {
  const device = await createSignedInDevice(context);
  await device.getSession().syncEngine.stop();
  await device.databasesByUid.get('ana').execAsync('DROP TABLE syncState');
  await device.restart();
  assert.equal(device.getSession().status, 'storageFailed');
  assert.equal(device.closeCount, 1);
});
