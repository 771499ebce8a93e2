import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasAuthUser } from '../../functions/accounts/authUsers.js';
import { runMaintenance } from '../../functions/maintenance/runMaintenance.js';
import { decodePage } from '../../functions/prices/projectionFormat.js';
import { createIsolatedBackend } from '../support/isolatedBackend.js';
import { createPublishedReceipt, recordReceipt } from '../support/receiptCalls.js';

const MONTH_START_MS = Date.parse('2027-02-01T00:00:00-03:00');
const JANUARY_PROFILE = {
  plan: 'visionary',
  planRenewsAt: MONTH_START_MS + 1,
  monthKey: '2027-01',
  scansUsedThisMonth: 7,
  extraScanCredits: 2,
};

const runAt = (backend, nowMs) => runMaintenance({ ...backend, getNowMs: () => nowMs, pageSize: 2 });
const createAccounts = (backend, profiles) =>
  Promise.all(
    profiles.map((profile) => backend.createAccount({ profile: { ...JANUARY_PROFILE, ...profile } })),
  );

async function assertProfile(account, expectedFields) {
  const profile = await account.readProfile();
  assert.deepEqual(profile, { ...profile, ...JANUARY_PROFILE, ...expectedFields });
}

test('resets every page of month keys at midnight in São Paulo; a second run writes nothing', async () => {
  const backend = createIsolatedBackend();
  const accounts = await createAccounts(backend, Array(5).fill({}));
  await runAt(backend, MONTH_START_MS - 1);
  await assertProfile(accounts[0], { revision: 1 });

  await runAt(backend, MONTH_START_MS);
  await runAt(backend, MONTH_START_MS);
  for (const account of accounts)
    await assertProfile(account, { monthKey: '2027-02', scansUsedThisMonth: 0, revision: 2 });
});

test("expires a plan and keeps the credits and the current month's usage", async () => {
  const backend = createIsolatedBackend();
  const [account] = await createAccounts(backend, [{ planRenewsAt: MONTH_START_MS, monthKey: '2027-02' }]);
  await runAt(backend, MONTH_START_MS);
  await runAt(backend, MONTH_START_MS);
  await assertProfile(account, {
    plan: 'explorer',
    planRenewsAt: null,
    planEndedAt: MONTH_START_MS,
    monthKey: '2027-02',
    revision: 2,
  });
});

test('deletes only the expired drafts', async () => {
  const backend = createIsolatedBackend();
  const [account] = await createAccounts(backend, [{}]);
  const drafts = account.profileRef.collection('receiptDrafts');
  for (const [id, offsetMs] of Object.entries({ a: 0, b: 0, c: 0, fresh: 1 })) {
    await drafts.doc(id).set({ expiresAt: MONTH_START_MS + offsetMs });
  }
  await runAt(backend, MONTH_START_MS);
  assert.deepEqual(
    (await drafts.listDocuments()).map(({ id }) => id),
    ['fresh'],
  );
});

test('finishes an interrupted deletion; one that fails is reported and blocks no other step', async () => {
  const backend = createIsolatedBackend();
  const [deletedAccount, otherAccount] = await createAccounts(backend, [{ deletionRequestedAt: 1 }, {}]);
  const auth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable')) };
  await assert.rejects(runAt({ ...backend, auth }, MONTH_START_MS), AggregateError);
  await assertProfile(otherAccount, { monthKey: '2027-02', scansUsedThisMonth: 0 });

  await runAt(backend, MONTH_START_MS);
  assert.deepEqual(
    (await backend.dumpDatabase()).filter((line) => line.includes(deletedAccount.uid)),
    [],
  );
  assert.equal(await hasAuthUser(backend.auth, deletedAccount.uid), false);
  assert.equal(await hasAuthUser(backend.auth, otherAccount.uid), true);
});

test('applies a price job whose event was never delivered, once', async () => {
  // An isolated backend has no trigger.
  const backend = createIsolatedBackend();
  const listDocuments = async (name) => (await backend.firestore.collection(name).get()).docs;
  const receipt = await createPublishedReceipt();
  await recordReceipt(await backend.createAccount({ plan: 'strategist' }), receipt);
  assert.equal((await listDocuments('priceJobs')).length, 1);

  await runAt(backend, Date.now());
  await runAt(backend, Date.now());
  const [store] = await listDocuments('stores');
  const [page] = await listDocuments('priceProjections');
  assert.equal(decodePage(store.id, page.data()).flat().length, receipt.items.length);
  assert.equal((await listDocuments('priceJobs')).length, 0);
});
