// A series is a set of installments or of occurrences of a recurrence rule. Its id is that of its first
// entry, and the other ids derive from it, so every device gives the same id to the same entry.

/** The entries of a series that an edit or a deletion can cover. */
export const SERIES_SCOPES = ['single', 'following', 'all'];

/** Returns the position of `entry` in its series, which an edit of its date does not change. */
export function getSeriesIndex({ id, seriesId, installmentNumber }) {
  return installmentNumber ?? Number(id.slice(seriesId.length + 1));
}

export function isOccurrence({ seriesId, installmentCount }) {
  return Boolean(seriesId) && !installmentCount;
}

/** Returns those of `seriesEntries` that `scope` covers, starting from `entry`. */
export function selectScope(seriesEntries, entry, scope) {
  if (scope === 'single') return [entry];
  return seriesEntries.filter((other) => scope === 'all' || getSeriesIndex(other) >= getSeriesIndex(entry));
}
