import { test } from 'node:test';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { listFieldCases, OWNER_COLLECTIONS, SERVER_COLLECTIONS } from './fieldCases.js';
import { createOwner, signedOutClient, strangerClient } from './rulesEnvironment.js';

const { fields, ownerFields } = COLLECTIONS.profile;

const updateProfile = ({ client, profileRef }, patch) => updateDoc(doc(client, profileRef.path), patch);

async function pushProfilePatch(owner, patch) {
  const revision = (await owner.readProfile()).revisions.profile + 1;
  await updateProfile(owner, {
    revision,
    'revisions.profile': revision,
    updatedAt: serverTimestamp(),
    ...patch,
  });
}

test('only the owner reads and updates a Profile, and no client lists or deletes one', async () => {
  const owner = await createOwner();
  await assertSucceeds(getDoc(doc(owner.client, owner.profileRef.path)));
  await assertFails(getDocs(collection(owner.client, 'users')));
  await assertFails(deleteDoc(doc(owner.client, owner.profileRef.path)));
  for (const client of [strangerClient, signedOutClient]) {
    await assertFails(getDoc(doc(client, owner.profileRef.path)));
    await assertFails(pushProfilePatch({ ...owner, client }, { displayName: 'Bia' }));
  }
});

for (const fieldName of ownerFields) {
  test(`the owner sets ${fieldName} within its range, with a new revision`, async () => {
    const owner = await createOwner();
    const { valid, invalid } = listFieldCases(fields[fieldName]);
    for (const value of valid) await assertSucceeds(pushProfilePatch(owner, { [fieldName]: value }));
    for (const value of invalid) {
      await assertFails(
        pushProfilePatch(owner, { [fieldName]: value === undefined ? deleteField() : value }),
      );
    }
    await assertFails(updateProfile(owner, { [fieldName]: valid[0] }));
  });
}

for (const fieldName of Object.keys(fields).filter((name) => !ownerFields.includes(name))) {
  test(`the owner can neither change nor remove ${fieldName}`, async () => {
    const owner = await createOwner({ plan: 'explorer' });
    await assertFails(
      pushProfilePatch(owner, { [fieldName]: listFieldCases(fields[fieldName]).valid.at(-1) }),
    );
    await assertFails(pushProfilePatch(owner, { [fieldName]: deleteField() }));
  });
}

test('the owner can neither add a field nor forge the sync metadata', async () => {
  const owner = await createOwner();
  for (const patch of [
    { role: 'admin' },
    { deleted: true },
    { schemaVersion: 2 },
    { revision: 9 },
    { updatedAt: new Date(0) },
  ]) {
    await assertFails(pushProfilePatch(owner, patch));
  }
});

test("the counter of an owner's collection only steps by one; other counters are read-only", async () => {
  const owner = await createOwner();
  const { revisions } = await owner.readProfile();
  const stepCounter = (name, step) =>
    updateProfile(owner, { [`revisions.${name}`]: (revisions[name] ?? 0) + step });
  for (const collectionName of OWNER_COLLECTIONS) {
    for (const step of [-1, 2]) await assertFails(stepCounter(collectionName, step));
    await assertFails(updateProfile(owner, { [`revisions.${collectionName}`]: deleteField() }));
    await assertSucceeds(stepCounter(collectionName, 1));
  }
  for (const collectionName of [...SERVER_COLLECTIONS, 'undeclared']) {
    await assertFails(stepCounter(collectionName, 1));
  }
});

test('recentPushIds holds at most 50 short strings', async () => {
  const owner = await createOwner();
  const { valid, invalid } = listFieldCases({ type: 'idList', maxLength: 50 });
  for (const recentPushIds of valid) await assertSucceeds(updateProfile(owner, { recentPushIds }));
  for (const value of invalid) await assertFails(updateProfile(owner, { recentPushIds: value ?? null }));
});
