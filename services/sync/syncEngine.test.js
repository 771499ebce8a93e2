import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { EXPENSE, createTestDevice, loseRequest, loseResponse } from '../../tests/support/sync/testDevice.js';
import { UNDO_WINDOW_MS } from '../database/localStore.js';
import { REMOTE_TIMEOUT_MS } from './guardRemote.js';
import { FIRST_RETRY_DELAY_MS, PUSH_DELAY_MS } from './syncEngine.js';

const withholdResponse = () => new Promise(() => {});

beforeEach(() => mock.timers.enable({ apis: ['setTimeout', 'Date'], now: new Date(2027, 0, 5, 23, 30) }));
afterEach(() => mock.timers.reset());

async function advanceTime(...durationsMs) {
  await drainMicrotasks();
  for (const durationMs of durationsMs) {
    mock.timers.tick(durationMs);
    await drainMicrotasks();
  }
}

async function startDevice(options, remote = createMemoryRemote()) {
  const device = await createTestDevice(remote, options);
  await drainMicrotasks();
  device.callNames = [];
  return device;
}

function assertState(device, expected) {
  assert.deepEqual(device.engine.getState(), { ...device.engine.getState(), ...expected });
}

test('local writes are pushed together after a short delay, and then the engine is idle', async () => {
  const device = await startDevice();
  await device.insert('transactions', EXPENSE);
  await device.insert('transactions', EXPENSE);
  const listener = mock.fn();
  device.store.subscribe(['transactions', 'profile'], listener);
  await advanceTime();
  assertState(device, { pendingCount: 2 });
  await advanceTime(PUSH_DELAY_MS, 600_000);
  assertState(device, { status: 'idle', pendingCount: 0 });
  assert.deepEqual(device.callNames, ['readProfile', 'commitPush']);
  await device.engine.synchronizeData();
  assert.equal(listener.mock.callCount(), 0);
});

test('start and stop do not wait for the network', async () => {
  const device = await startDevice();
  await device.insert('transactions', EXPENSE);
  device.interceptors = { readProfile: withholdResponse };
  await device.restart();
  assertState(device, { isInitialPullComplete: true, pendingCount: 1, accountStatus: 'unknown' });
  await advanceTime();
  await device.close();
  await advanceTime(600_000);
  assert.deepEqual(device.callNames, ['readProfile']);
});

test('offline, synchronizeData resolves and flush rejects; reconnecting pushes', async () => {
  const device = await startDevice({ isOnline: false });
  await device.insert('transactions', EXPENSE);
  assert.equal((await device.engine.synchronizeData()).status, 'offline');
  await assert.rejects(device.engine.flush(), { code: 'unavailable' });
  assert.deepEqual(device.callNames, []);
  device.engine.setOnline(true);
  await advanceTime();
  assertState(device, { status: 'idle', pendingCount: 0 });
});

test('a call times out, and retries back off until one succeeds', async () => {
  const device = await startDevice({ interceptors: { readProfile: withholdResponse } });
  device.interceptors = { readProfile: loseRequest };
  await advanceTime(REMOTE_TIMEOUT_MS, FIRST_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS);
  assertState(device, { status: 'failed', isInitialPullComplete: false });
  assert.deepEqual(device.callNames, ['readProfile']);
  device.interceptors = {};
  await advanceTime(FIRST_RETRY_DELAY_MS);
  assertState(device, { status: 'idle', isInitialPullComplete: true });
});

test('an account without a Profile is missing, and its first pull is not complete', async () => {
  const device = await startDevice({ interceptors: { readProfile: () => null } });
  assertState(device, { status: 'idle', accountStatus: 'missing', isInitialPullComplete: false });
});

test('a held deletion is neither pushed nor reconciled until its Undo expires', async () => {
  const device = await startDevice();
  const categoryId = await device.insert('categories', {
    name: 'Feira',
    kind: 'expense',
    color: '#112233',
    icon: 'cart',
  });
  const id = await device.insert('transactions', { ...EXPENSE, categoryId });
  await device.engine.flush();
  await device.remove('categories', categoryId, { undoToken: 'token' });
  await advanceTime(UNDO_WINDOW_MS - 1);
  assert.equal((await device.engine.flush()).pendingCount, 1);
  assert.equal((await device.store.get('transactions', id)).categoryId, categoryId);

  await advanceTime(1, PUSH_DELAY_MS);
  assertState(device, { pendingCount: 0 });
  assert.equal(await device.store.undoRemoval('token'), false);
  assert.equal((await device.store.get('transactions', id)).categoryId, 'other-expense');
});

for (const setBackMs of [3000, 86_400_000]) {
  test(`a clock set back by ${setBackMs} ms does not strand a held deletion`, async () => {
    let offsetMs = 0;
    const device = await startDevice({ getNowMs: () => Date.now() - offsetMs });
    await device.remove('transactions', await device.insert('transactions', EXPENSE), { undoToken: 'token' });
    await advanceTime();
    offsetMs = setBackMs;
    await advanceTime(UNDO_WINDOW_MS, UNDO_WINDOW_MS, PUSH_DELAY_MS);
    assertState(device, { pendingCount: 0 });
  });
}

test('a field reverted while its push is in flight ends with the reverted value', async () => {
  const remote = createMemoryRemote();
  const device = await startDevice({}, remote);
  const id = await device.insert('transactions', EXPENSE);
  await device.engine.flush();
  await device.update('transactions', id, { note: 'edited' });
  device.interceptors.commitPush = (sendRequest) =>
    device.update('transactions', id, { note: '' }).then(sendRequest);
  await device.engine.flush();
  const otherDevice = await startDevice({}, remote);
  assert.equal((await otherDevice.store.get('transactions', id)).note, '');
});

test('a lost response is recognized after any number of pushes by another device', async () => {
  const remote = createMemoryRemote();
  const first = await startDevice({ interceptors: { commitPush: loseResponse } }, remote);
  await first.upsert('preferences', 'radius', { value: 'older' });
  await first.engine.synchronizeData();
  const second = await startDevice({}, remote);
  for (let value = 1; value <= 60; value += 1) {
    await second.upsert('preferences', 'radius', { value: String(value) });
    await second.engine.flush();
  }
  await first.reconnectAndFlush();
  assert.equal((await first.store.get('preferences', 'radius')).value, '60');
});

test('a reconciler sees the pull and can discard a generated row before the push', async () => {
  const remote = createMemoryRemote();
  const reconciler = mock.fn(async (transaction) => {
    if (await transaction.get('preferences', 'ended'))
      await transaction.discardUnpushed('transactions', ['stale']);
  });
  const [first, second] = [
    await startDevice({ reconcilers: [reconciler] }, remote),
    await startDevice({}, remote),
  ];
  await first.insert('transactions', { ...EXPENSE, id: 'stale' });
  first.interceptors.commitPush = async (sendRequest) => {
    await second.upsert('preferences', 'ended', { value: 'true' });
    await second.engine.flush();
    return sendRequest();
  };
  await first.engine.flush();
  assert.equal((await remote.readProfile()).revisions.transactions, 0);
  assert.deepEqual(reconciler.mock.calls.at(-1).arguments[1], {
    changedCollections: new Set(['preferences']),
    today: '2027-01-05',
  });
});

test('a server restored to an earlier state is downloaded again, and queued edits survive', async () => {
  const remote = createMemoryRemote();
  const device = await startDevice({}, remote);
  const [editedId] = await device.insert('transactions', [EXPENSE, EXPENSE]);
  await device.engine.flush();
  await device.update('transactions', editedId, { note: 'queued' });
  Object.assign(remote, createMemoryRemote());
  await device.engine.flush();
  for (const { store } of [device, await startDevice({}, remote)]) {
    assert.deepEqual(await store.query('SELECT id, note FROM transactions'), [
      { id: editedId, note: 'queued' },
    ]);
  }
});
