// The steps of a random history: user actions, restarts, clock changes and network faults.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { buildRow } from '../../../services/database/tables.js';
import { EXPENSE, loseRequest, loseResponse } from './testDevice.js';

export const DEVICE_COUNT = 3;
export const START_MS = 1_800_000_000_000;
const CLOCK_STEPS_MS = [3000, 9000, -3000, 86_400_000, -86_400_000];
const GENERATED_IDS = ['generated-0', 'generated-1', 'generated-2'];
const CATEGORY = { name: 'Feira', kind: 'expense', color: '#112233', icon: 'cart' };
const EDITABLE_FIELDS = [
  ['transactions', 'note', String],
  ['transactions', 'amountCents', Number],
  ['transactions', 'note', String],
  ['categories', 'name', String],
  ['profile', 'displayName', String],
  ['profile', 'availableCapitalCents', Number],
];

const pickElement = (elements, index) => elements[index % elements.length];

async function pickId(device, collection, index) {
  return pickElement(await device.store.query(`SELECT id FROM ${collection} ORDER BY id`), index)?.id;
}

/** Each action takes a device and a step, whose `variant` and `rowIndex` select among its choices. */
export function createActions({ oracle, devices, clocksMs }) {
  const delayedRequests = [];
  const heldDeletions = devices.map(() => []);
  let lastUniqueNumber = 10_000;
  const generateNumber = () => (lastUniqueNumber += 1);

  function insertRow(device, collection, values) {
    const row = buildRow(collection, { id: `row-${generateNumber()}`, createdAt: START_MS, ...values });
    oracle.recordCreation(collection, row);
    return device.insert(collection, row);
  }

  async function synchronizeWithFault(device, methodNames, interceptor) {
    const interceptOnce = (sendRequest) => {
      device.interceptors = {};
      return interceptor(sendRequest);
    };
    device.interceptors = Object.fromEntries(methodNames.map((name) => [name, interceptOnce]));
    await actions.synchronizeData(device);
    device.interceptors = {};
  }

  const actions = {
    async insertExpense(device, { variant, rowIndex }) {
      const categoryId = (await pickId(device, 'categories', rowIndex)) ?? EXPENSE.categoryId;
      const receiptId = variant % 4 === 0 ? 'receipt' : null;
      await insertRow(device, 'transactions', { ...EXPENSE, categoryId, receiptId });
    },
    insertGeneratedRow: (device, { variant }) =>
      insertRow(device, 'transactions', { ...EXPENSE, id: pickElement(GENERATED_IDS, variant) }),
    insertCategory: (device) => insertRow(device, 'categories', CATEGORY),
    async editRow(device, { variant, rowIndex }) {
      const [collection, fieldName, convertValue] = pickElement(EDITABLE_FIELDS, variant);
      const id = await pickId(device, collection, rowIndex % 3);
      if (!id) return;
      const value = convertValue(generateNumber());
      oracle.recordEdit({ device, collection, id, fieldName, value });
      await device.update(collection, id, { [fieldName]: value });
    },
    async removeRow(device, { deviceIndex, variant, rowIndex }) {
      const collection = variant % 3 === 0 ? 'categories' : 'transactions';
      const id = await pickId(device, collection, rowIndex);
      if (!id || id.startsWith('other-')) return;
      const deletion = { id, undoToken: variant % 4 === 0 ? null : `undo-${generateNumber()}` };
      oracle.recordDeletion(deletion);
      if (deletion.undoToken) heldDeletions[deviceIndex].push(deletion);
      await device.remove(collection, id, deletion);
    },
    async undoRemoval(device, { deviceIndex }) {
      const deletion = heldDeletions[deviceIndex].pop();
      if (deletion && (await device.store.undoRemoval(deletion.undoToken))) oracle.recordUndo(deletion);
    },
    shiftClock(device, { deviceIndex, variant }) {
      clocksMs[deviceIndex] += pickElement(CLOCK_STEPS_MS, variant);
    },
    disconnect: (device) =>
      synchronizeWithFault(device, ['commitPush'], async (sendRequest) => {
        await sendRequest();
        device.engine.setOnline(false);
      }),
    restart: (device) => device.restart(false),
    async synchronizeData(device) {
      device.engine.setOnline(true);
      await device.engine.flush().catch((error) => assert.equal(error.code, 'unavailable', error));
      // Offline between steps, so that no timer starts a cycle and the history stays reproducible.
      device.engine.setOnline(false);
    },
    failPull: (device) => synchronizeWithFault(device, ['listChanges'], loseRequest),
    loseResponse: (device) =>
      synchronizeWithFault(device, ['commitPush', 'deleteScannedExpenses'], loseResponse),
    delayRequest: (device) =>
      synchronizeWithFault(device, ['commitPush'], (sendRequest) => {
        delayedRequests.push(sendRequest);
        return loseRequest();
      }),
    async deliverDelayedRequests() {
      for (const sendRequest of delayedRequests.splice(0)) {
        await sendRequest().catch((error) => assert.equal(error.code, 'permission-denied', error));
      }
    },
    racePush: (device, step) =>
      synchronizeWithFault(
        device,
        [pickElement(['commitPush', 'commitPush', 'listChanges'], step.variant)],
        async (sendRequest) => {
          await actions.deliverDelayedRequests();
          const otherDevice = pickElement(devices, step.deviceIndex + 1);
          await actions.editRow(otherDevice, step);
          await actions.synchronizeData(otherDevice);
          return sendRequest();
        },
      ),
    writeDuringPush: (device, step) =>
      synchronizeWithFault(device, ['commitPush'], async (sendRequest) => {
        await actions[step.variant % 5 === 0 ? 'removeRow' : 'editRow'](device, step);
        return sendRequest();
      }),
  };
  return actions;
}

const ACTION_WEIGHTS = {
  insertExpense: 3,
  insertGeneratedRow: 2,
  insertCategory: 1,
  editRow: 10,
  removeRow: 2,
  undoRemoval: 2,
  shiftClock: 1,
  disconnect: 1,
  restart: 1,
  synchronizeData: 4,
  failPull: 1,
  loseResponse: 2,
  delayRequest: 2,
  deliverDelayedRequests: 1,
  racePush: 2,
  writeDuringPush: 2,
};

export const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  variant: fc.nat(59),
  rowIndex: fc.nat(59),
});
