/** The account-wide preference `name`, or null when it was never set. */
export const preferenceQuery = {
  tables: ['preferences'],
  run: async (store, { name }) => (await store.get('preferences', name))?.value ?? null,
};

export function setPreference(store, name, value) {
  return store.write((transaction) => transaction.upsert('preferences', name, { value }));
}
