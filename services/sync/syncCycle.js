import { markRefused } from '../database/outbox.js';
import { applyServerRows } from '../database/serverRows.js';
import { listIds } from '../database/tables.js';
import { pullPages } from './pull.js';
import {
  MAX_PUSH_SIZE,
  acknowledgePush,
  dropUnconfirmedPushes,
  findDirectWrites,
  findScannedDeletions,
  preparePush,
  settleUnconfirmedPushes,
} from './push.js';
import { areRevisionsEqual, readSyncState } from './syncState.js';

const MAX_CONFLICT_COUNT = 10;
const REFUSAL_CODES = [
  'permission-denied',
  'invalid-argument',
  'not-found',
  'functions/permission-denied',
  'functions/invalid-argument',
  'functions/failed-precondition',
];

async function getAccountStatus(store, profile) {
  if (profile) return profile.deletionRequestedAt === null ? 'active' : 'deleted';
  return (await readSyncState(store)).profile ? 'deleted' : 'missing';
}

/** Brings the store up to date. Returns the Profile it now matches, or null when the account is not active. */
async function pullChanges({ store, remote, onAccountStatus, onPull }) {
  for (;;) {
    const profile = await remote.readProfile();
    const accountStatus = await getAccountStatus(store, profile);
    onAccountStatus(accountStatus);
    if (accountStatus !== 'active') return null;
    await settleUnconfirmedPushes(store, profile);
    const result = await pullPages(store, remote, profile);
    onPull(result);
    if (result.isComplete) return profile;
  }
}

/** Reconciles and selects the next entries in one transaction, so that no unreconciled row is sent. */
function prepareBatch({ store, writeReconciled }, profile, limit) {
  return writeReconciled(async (transaction) => {
    const entries = await findDirectWrites(transaction, limit);
    if (entries.length === 0) return { entries: await findScannedDeletions(transaction, limit), push: null };
    return { entries, push: await preparePush(transaction, entries, profile, store.generateId) };
  });
}

/** Sends a batch and returns the resulting Profile. */
async function sendBatch(context, profile, { entries, push }) {
  const { store, remote } = context;
  if (push) {
    await remote.commitPush(push);
    await store.write((transaction) => acknowledgePush(transaction, push));
    return { ...profile, revisions: push.revisions, recentPushIds: push.recentPushIds };
  }
  await remote.deleteScannedExpenses(listIds(entries));
  const tombstones = entries.map(({ id }) => ({ id, deleted: true }));
  await store.write((transaction) => applyServerRows(transaction, 'transactions', tombstones));
  return pullChanges(context);
}

function recordRefusal(store, { entries, push }, code) {
  return store.write(async (transaction) => {
    if (push) await dropUnconfirmedPushes(transaction, ({ id }) => id === push.id);
    if (entries.length === 1) await markRefused(transaction, entries[0], code);
  });
}

/** Pulls, then reconciles and pushes until nothing is left to push. Rejects when a remote call fails. */
export async function runSyncCycle(context) {
  let profile = await pullChanges(context);
  let batchLimit = MAX_PUSH_SIZE;
  let conflictCount = 0;
  while (profile) {
    const batch = await prepareBatch(context, profile, batchLimit);
    if (batch.entries.length === 0) return;
    try {
      profile = await sendBatch(context, profile, batch);
      batchLimit = Math.min(batchLimit * 2, MAX_PUSH_SIZE);
      conflictCount = 0;
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      // The rules give a lost race and an invalid row the same code; only a lost race moves a revision.
      const baseRevisions = profile.revisions;
      profile = await pullChanges(context);
      if (profile && areRevisionsEqual(baseRevisions, profile.revisions)) {
        await recordRefusal(context.store, batch, error.code);
        batchLimit = Math.ceil(batch.entries.length / 2);
      } else {
        conflictCount += 1;
        if (conflictCount === MAX_CONFLICT_COUNT) throw error;
      }
    }
  }
}
