export function sumTotalCents(lines) {
  return lines.reduce((sum, line) => sum + line.totalCents, 0);
}

function indexByItemId(lines) {
  return new Map(lines.map((line) => [line.itemId, line]));
}

/**
 * Returns how much more `lines` cost than `baseLines`, over the items that both have priced. An item
 * whose size is known on one side only proves no saving and is left out.
 */
export function computeDifference(lines, baseLines) {
  const baseLinesByItemId = indexByItemId(baseLines);
  const commonLines = lines.filter((line) => {
    const baseLine = baseLinesByItemId.get(line.itemId);
    return baseLine && !baseLine.size === !line.size;
  });
  const baseCents = sumTotalCents(commonLines.map((line) => baseLinesByItemId.get(line.itemId)));
  return { commonItemCount: commonLines.length, extraCents: sumTotalCents(commonLines) - baseCents };
}

/** Orders lines from best to worst: a known size, then the lower total. An absent `right` is the worst. */
export function compareLineCosts(left, right) {
  return right ? !left.size - !right.size || left.totalCents - right.totalCents : -1;
}

/** Assigns each item to the store of the pair with the better line. A tie stays at `first`. */
function splitLines(first, second) {
  const compareWith = (store, line) => compareLineCosts(line, store.linesByItemId.get(line.itemId));
  const parts = [
    { storeId: first.id, lines: first.lines.filter((line) => compareWith(second, line) <= 0) },
    { storeId: second.id, lines: second.lines.filter((line) => compareWith(first, line) < 0) },
  ];
  const lines = [...parts[0].lines, ...parts[1].lines];
  const unsizedCount = lines.filter((line) => !line.size).length;
  return { parts, lines, unsizedCount, totalCents: sumTotalCents(lines) };
}

/**
 * Returns the pair of `rankedStores` with the highest coverage, the fewest unknown sizes and the lowest
 * total, or null unless it covers more than the first store or costs less over the items that both have.
 */
export function findBestSplit(rankedStores) {
  const stores = rankedStores.map(({ id, lines }) => ({ id, lines, linesByItemId: indexByItemId(lines) }));
  const [bestSplit] = stores
    .flatMap((first, index) => stores.slice(index + 1).map((second) => splitLines(first, second)))
    .filter(({ parts }) => parts.every((part) => part.lines.length > 0))
    .sort(
      (left, right) =>
        right.lines.length - left.lines.length ||
        left.unsizedCount - right.unsizedCount ||
        left.totalCents - right.totalCents,
    );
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
