/** A Map of the user's nicknames by store id. */
export const storeNicknamesQuery = {
  tables: ['storePreferences'],
  async run(store) {
    const preferences = await store.find('storePreferences', 'nickname IS NOT NULL');
    return new Map(preferences.map(({ id, nickname }) => [id, nickname]));
  },
};

export function applyNicknames(stores, nicknamesById) {
  return stores.map((store) => ({ ...store, name: nicknamesById.get(store.id) ?? store.name }));
}
