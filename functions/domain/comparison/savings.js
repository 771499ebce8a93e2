export function sumTotalCents(lines) {
  return lines.reduce((sum, line) => sum + line.totalCents, 0);
}

function indexByItemId(lines) {
  return new Map(lines.map((line) => [line.itemId, line]));
}

/** Returns how much more `lines` cost than `baseLines`, over the items that both have priced. */
export function computeDifference(lines, baseLines) {
  const baseLinesByItemId = indexByItemId(baseLines);
  const commonLines = lines.filter((line) => baseLinesByItemId.has(line.itemId));
  const baseCents = sumTotalCents(commonLines.map((line) => baseLinesByItemId.get(line.itemId)));
  return { commonItemCount: commonLines.length, extraCents: sumTotalCents(commonLines) - baseCents };
}

/** Assigns each item to the cheaper store of the pair. An equal price stays at `first`. */
function splitLines(first, second) {
  const getCents = (store, line) => store.linesByItemId.get(line.itemId)?.totalCents ?? Infinity;
  const parts = [
    { storeId: first.id, lines: first.lines.filter((line) => line.totalCents <= getCents(second, line)) },
    { storeId: second.id, lines: second.lines.filter((line) => line.totalCents < getCents(first, line)) },
  ];
  const lines = [...parts[0].lines, ...parts[1].lines];
  return { parts, lines, totalCents: sumTotalCents(lines) };
}

/**
 * Returns the pair of `rankedStores` with the highest coverage and then the lowest total, or null unless
 * it covers more items than the first store or costs less over the items that both have.
 */
export function findBestSplit(rankedStores) {
  const stores = rankedStores.map(({ id, lines }) => ({ id, lines, linesByItemId: indexByItemId(lines) }));
  const [bestSplit] = stores
    .flatMap((first, index) => stores.slice(index + 1).map((second) => splitLines(first, second)))
    .filter(({ parts }) => parts.every((part) => part.lines.length > 0))
    .sort((left, right) => right.lines.length - left.lines.length || left.totalCents - right.totalCents);
  if (!bestSplit) return null;

  const { commonItemCount, extraCents: savingCents } = computeDifference(stores[0].lines, bestSplit.lines);
  const extraItemCount = bestSplit.lines.length - stores[0].lines.length;
  if (extraItemCount < 0 || (extraItemCount === 0 && savingCents <= 0)) return null;
  return {
    parts: bestSplit.parts.map(({ storeId, lines }) => ({
      storeId,
      itemIds: lines.map((line) => line.itemId),
      totalCents: sumTotalCents(lines),
    })),
    totalCents: bestSplit.totalCents,
    pricedItemCount: bestSplit.lines.length,
    extraItemCount,
    commonItemCount,
    savingCents,
  };
}
