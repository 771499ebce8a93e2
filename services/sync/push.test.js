import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryRemote } from '../../tests/support/sync/memoryRemote.js';
import { EXPENSE, createTestDevice, loseRequest, loseResponse } from '../../tests/support/sync/testDevice.js';

async function createDevices(context) {
  const remote = createMemoryRemote();
  const devices = [await createTestDevice(remote), await createTestDevice(remote)];
  for (const device of devices) context.after(device.close);
  return devices;
}

test('a request that commits after a later push was sent is not replayed over a newer edit', async (context) => {
  const [first, second] = await createDevices(context);
  const delayedRequests = [];
  first.interceptors.commitPush = (sendRequest) => {
    delayedRequests.push(sendRequest);
    return loseRequest();
  };
  for (const id of ['radius', 'theme']) {
    await first.upsert('preferences', id, { value: 'first' });
    await first.engine.synchronizeData();
  }
  await delayedRequests[0]();
  await second.upsert('preferences', 'radius', { value: 'second' });
  await second.engine.flush();

  assert.equal((await first.reconnectAndFlush()).pendingCount, 0);
  assert.deepEqual(await first.store.find('preferences', 'true ORDER BY id'), [
    { id: 'radius', value: 'second' },
    { id: 'theme', value: 'first' },
  ]);
});

test('a row deleted while its creation is unconfirmed stays deleted', async (context) => {
  const [first, second] = await createDevices(context);
  first.interceptors.commitPush = loseResponse;
  const id = await first.insert('transactions', EXPENSE);
  await first.engine.synchronizeData();
  await first.remove('transactions', id);
  for (const device of [first, second]) {
    await device.reconnectAndFlush();
    assert.deepEqual(await device.store.find('transactions'), []);
  }
});
