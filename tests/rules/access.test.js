import { describe, test } from 'node:test';
import { COLLECTIONS } from '@sobrou/domain/collections';
import { hasFeature, PLAN_IDS } from '@sobrou/domain/plans';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { createValidRow, OWNER_COLLECTIONS, SERVER_COLLECTIONS } from './fieldCases.js';
import { backend, createOwner, pushRows, signedOutClient, strangerClient } from './rulesEnvironment.js';

const assertOutcome = (isAllowed, operation) => (isAllowed ? assertSucceeds : assertFails)(operation);

describe('personal collections', () => {
  for (const collectionName of [...OWNER_COLLECTIONS, ...SERVER_COLLECTIONS]) {
    const row = createValidRow(collectionName);
    const { writer } = COLLECTIONS[collectionName];

    test(`${collectionName}: only the owner reads, only the ${writer} writes, no client hard-deletes`, async () => {
      const owner = await createOwner();
      await owner.writeRows({ [collectionName]: [{ ...row, id: 'stored' }] });
      const path = `${owner.profileRef.path}/${collectionName}`;

      for (const client of [owner.client, strangerClient, signedOutClient]) {
        const canRead = client === owner.client;
        const canWrite = canRead && writer === 'owner';
        await assertOutcome(canRead, getDoc(doc(client, path, 'stored')));
        await assertOutcome(canRead, getDocs(collection(client, path)));
        await assertOutcome(canWrite, pushRows({ ...owner, client }, collectionName, [row]));
        await assertOutcome(
          canWrite,
          pushRows({ ...owner, client }, collectionName, [{ ...row, id: 'stored' }]),
        );
        await assertOutcome(canWrite, pushRows({ ...owner, client }, collectionName, [{ deleted: true }]));
        await assertFails(pushRows({ ...owner, client }, collectionName, [row], { counterStep: 0 }));
        await assertFails(deleteDoc(doc(client, path, 'stored')));
        await assertFails(getDocs(collectionGroup(client, collectionName)));
      }
    });
  }

  test('a Profile that is being deleted blocks every write', async () => {
    const owner = await createOwner({ profile: { deletionRequestedAt: Date.now() } });
    for (const collectionName of OWNER_COLLECTIONS) {
      await assertFails(pushRows(owner, collectionName, [createValidRow(collectionName)]));
    }
  });

  test('a device with a valid token cannot write a deleted account back', async () => {
    const owner = await createOwner();
    const { updatedAt, ...profile } = await owner.readProfile();
    await owner.call('deleteAccount');
    await assertFails(setDoc(doc(owner.client, owner.profileRef.path), profile));
    for (const collectionName of OWNER_COLLECTIONS) {
      await assertFails(
        pushRows(owner, collectionName, [createValidRow(collectionName)], { counterStep: 0 }),
      );
    }
  });
});

describe('plan gating', () => {
  for (const [collectionName, { requiredFeature }] of Object.entries(COLLECTIONS)) {
    if (!requiredFeature) continue;
    const row = createValidRow(collectionName);

    test(`${collectionName}: creation needs a plan with ${requiredFeature}`, async () => {
      for (const plan of PLAN_IDS) {
        const owner = await createOwner({ plan });
        await assertOutcome(hasFeature(plan, requiredFeature), pushRows(owner, collectionName, [row]));
      }
    });

    test(`${collectionName}: an expired plan reads, edits and deletes but cannot create`, async () => {
      const owner = await createOwner({ profile: { planRenewsAt: Date.now() - 1000 } });
      await owner.writeRows({ [collectionName]: [{ ...row, id: 'stored' }] });
      await assertFails(pushRows(owner, collectionName, [row]));
      await assertSucceeds(getDocs(collection(owner.client, owner.profileRef.path, collectionName)));
      await assertSucceeds(pushRows(owner, collectionName, [{ ...row, id: 'stored' }]));
      await assertSucceeds(pushRows(owner, collectionName, [{ id: 'stored', deleted: true }]));
    });
  }
});

describe('shared and internal collections', () => {
  const ACCESS_CASES = [
    { path: 'stores', canGet: true, canList: true },
    { path: 'products', canGet: true },
    { path: 'pricePoints', canGet: true },
    { path: 'priceSources' },
    { path: 'priceJobs' },
    { path: 'purchaseGrants' },
    { path: 'stores/stored/undeclared' },
    { path: 'undeclared' },
    { path: 'users/UID/receiptDrafts' },
    { path: 'users/UID/rateLimits' },
    { path: 'users/UID/purchaseGrants' },
    { path: 'users/UID/undeclared' },
  ];

  for (const { path: pathTemplate, canGet = false, canList = false } of ACCESS_CASES) {
    test(`${pathTemplate}: get ${canGet}, list ${canList}, no writes, nothing when signed out`, async () => {
      const owner = await createOwner();
      const path = pathTemplate.replace('UID', owner.uid);
      await backend.firestore.doc(`${path}/stored`).set({ name: 'Stored' });

      for (const client of [owner.client, signedOutClient]) {
        const isSignedIn = client === owner.client;
        await assertOutcome(isSignedIn && canGet, getDoc(doc(client, path, 'stored')));
        await assertOutcome(isSignedIn && canList, getDocs(collection(client, path)));
        await assertFails(setDoc(doc(client, path, 'new'), { name: 'New' }));
        await assertFails(setDoc(doc(client, path, 'stored'), { name: 'Changed' }));
        await assertFails(deleteDoc(doc(client, path, 'stored')));
      }
    });
  }
});
