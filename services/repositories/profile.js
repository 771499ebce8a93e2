import { PROFILE_ID } from '../database/localStore.js';

export const profileQuery = { tables: ['profile'], run: (store) => store.get('profile', PROFILE_ID) };

export function updateProfile(store, patch) {
  return store.write((transaction) => transaction.update('profile', PROFILE_ID, patch));
}
