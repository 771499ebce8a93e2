import { createRefusal } from '../refusals.js';

export function getProfileRef(firestore, uid) {
  return firestore.collection('users').doc(uid);
}

/** Returns the data of `profileSnapshot`; refuses a Profile that is absent or is being deleted. */
export function requireActiveProfile(profileSnapshot) {
  if (!profileSnapshot.exists) throw createRefusal('profile_missing');
  const profile = profileSnapshot.data();
  if (profile.deletionRequestedAt !== null) throw createRefusal('account_deleted');
  return profile;
}

export async function readActiveProfile(firestore, uid) {
  return requireActiveProfile(await getProfileRef(firestore, uid).get());
}
