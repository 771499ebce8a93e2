import { createAccount, writeRows } from '../../dev/accounts.js';
import { createEmulatorRemote } from '../support/sync/emulatorRemote.js';
import { EXPENSE, createTestDevice } from '../support/sync/testDevice.js';

export const STORED_EXPENSE = { ...EXPENSE, id: 'stored', note: '', isOpeningBalance: false, createdAt: 1 };

/** Returns two devices of a new account that have pulled STORED_EXPENSE and then gone offline. */
export async function createDevicePair(context, accountOptions) {
  const account = await createAccount(accountOptions);
  await writeRows(account.uid, { transactions: [STORED_EXPENSE] });
  const remote = createEmulatorRemote(account);
  const devices = await Promise.all([createTestDevice(remote), createTestDevice(remote)]);
  for (const device of devices) context.after(device.close);
  for (const device of devices) {
    await device.engine.flush();
    device.engine.setOnline(false);
    device.callNames = [];
  }
  return { account, remote, first: devices[0], second: devices[1] };
}

export async function flushInOrder(...devices) {
  for (const device of devices) {
    await device.reconnectAndFlush();
    device.engine.setOnline(false);
  }
}
