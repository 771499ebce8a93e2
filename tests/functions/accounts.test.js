import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDefaultCategories } from '@sobrou/domain/categories';
import { validateRow } from '@sobrou/domain/validation';
import { createFakePurchaseToken } from '../../dev/fakePurchaseToken.js';
import { hasAuthUser } from '../../functions/accounts/authUsers.js';
import { createTombstone, toRow } from '../../functions/accounts/syncedWrites.js';
import { createValidRow, OWNER_COLLECTIONS } from '../rules/fieldCases.js';
import { assertRefused, createIsolatedBackend } from '../support/isolatedBackend.js';
import { createPublishedReceipt, fetchDraft, recordReceipt } from '../support/receiptCalls.js';

const backend = createIsolatedBackend();
const PROFILE_INPUT = { displayName: '  Ana   Souza ', language: 'pt-BR', isAdult: true };

describe('createProfile', () => {
  test('creates an Explorer Profile and the default categories, ignoring other input', async () => {
    const user = await backend.createUser();
    await user.call('createProfile', { ...PROFILE_INPUT, plan: 'visionary', extraScanCredits: 9 });
    const { revisions, recentPushIds, ...profile } = toRow(await user.profileRef.get());
    validateRow('profile', profile);
    assert.deepEqual(profile, {
      ...profile,
      authId: user.uid,
      displayName: 'Ana Souza',
      plan: 'explorer',
      extraScanCredits: 0,
    });
    assert.deepEqual(new Set(await user.listRows('categories')), new Set(listDefaultCategories('pt-BR')));
  });

  test('a repeated call changes nothing', async () => {
    const account = await backend.createAccount({ plan: 'visionary' });
    await account.writeRows({ categories: [createTombstone('pets')] });
    const readState = () => Promise.all([account.readProfile(), account.listRows('categories')]);
    const expectedState = await readState();
    await account.call('createProfile', PROFILE_INPUT);
    assert.deepEqual(await readState(), expectedState);
  });

  test('needs the 18+ confirmation and a name; without a Profile, other callables refuse', async () => {
    const user = await backend.createUser();
    for (const patch of [
      { isAdult: false },
      { isAdult: 'true' },
      { displayName: ' ' },
      { displayName: 'a'.repeat(51) },
    ]) {
      await assertRefused(user.call('createProfile', { ...PROFILE_INPUT, ...patch }), 'invalid_input', {
        fields: Object.keys(patch),
      });
    }
    await assertRefused(user.call('fetchReceipt', { url: '' }), 'profile_missing');
  });
});

describe('deleteAccount', () => {
  test('leaves no trace of the account in the database and keeps the community prices', async () => {
    const { auth, createAccount, dumpDatabase } = createIsolatedBackend();
    const [account, otherAccount] = [await createAccount(), await createAccount()];
    const purchase = { storeTransactionId: 'order-1', productId: 'scan_pack_2', purchasedAt: 1 };
    await account.call('verifyPurchase', { purchaseToken: createFakePurchaseToken(purchase) });
    const [receipt, draftReceipt] = [await createPublishedReceipt(), await createPublishedReceipt()];
    await recordReceipt(account, receipt);
    await fetchDraft(account, draftReceipt);
    await account.writeRows(
      Object.fromEntries(OWNER_COLLECTIONS.map((name) => [name, [{ ...createValidRow(name), id: 'row' }]])),
    );

    const identifiers = [account.uid, account.email, receipt.accessKey, draftReceipt.accessKey, 'order-1'];
    const findTraces = (lines) => lines.filter((line) => identifiers.some((text) => line.includes(text)));
    assert.ok(findTraces(await dumpDatabase()).length > OWNER_COLLECTIONS.length);
    await account.call('deleteAccount');

    const lines = await dumpDatabase();
    assert.deepEqual(findTraces(lines), []);
    assert.equal(lines.filter((line) => line.startsWith('pricePoints/')).length, receipt.items.length);
    assert.equal(await hasAuthUser(auth, account.uid), false);
    assert.equal((await otherAccount.listRows('categories')).length, listDefaultCategories('en').length);
  });

  test('needs a sign-in within the last five minutes', async () => {
    const account = await backend.createAccount();
    const getNowMs = () => Date.now() + 301_000;
    await assertRefused(account.call('deleteAccount', {}, { getNowMs }), 'recent_sign_in_required');
    assert.equal((await account.readProfile()).deletionRequestedAt, null);
  });

  test('a token that is still valid can repeat the deletion but not recreate the Profile', async () => {
    const account = await backend.createAccount();
    await account.call('deleteAccount');
    await account.call('deleteAccount');
    await assertRefused(account.call('createProfile', PROFILE_INPUT), 'account_deleted');
    assert.equal(await account.readProfile(), undefined);
  });

  test('an interrupted deletion blocks the account at once, and a retry finishes it', async () => {
    const account = await backend.createAccount();
    const auth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable')) };
    await assert.rejects(account.call('deleteAccount', {}, { auth }), /unavailable/);
    await assertRefused(account.call('fetchReceipt', { url: '' }), 'account_deleted');
    await assertRefused(account.call('createProfile', PROFILE_INPUT), 'account_deleted');
    await account.call('deleteAccount');
    assert.equal(await account.readProfile(), undefined);
  });

  test('a portal request in progress writes no draft after the deletion', async () => {
    const account = await backend.createAccount({ plan: 'strategist' });
    const { qrUrl: url } = await createPublishedReceipt();
    const transport = async (...request) => {
      await account.call('deleteAccount');
      return backend.transport(...request);
    };
    await assertRefused(account.call('fetchReceipt', { url }, { transport }), 'profile_missing');
    assert.deepEqual(await account.profileRef.listCollections(), []);
  });
});
