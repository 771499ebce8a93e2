const MAX_ENTRY_COUNT = 20_000;

/** Caches the results of a pure function of one string. A full cache is cleared. */
export function memoizeByText(computeValue) {
  const cache = new Map();
  return (text) => {
    if (!cache.has(text)) {
      if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
      cache.set(text, computeValue(text));
    }
    return cache.get(text);
  };
}
