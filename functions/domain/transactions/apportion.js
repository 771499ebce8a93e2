/**
 * Divides the integer `total` in proportion to `weights` by the largest remainder method, so the parts add
 * up to `total`. Among equal remainders, the first parts receive the extra units.
 */
export function apportionTotal(total, weights) {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  const parts = weights.map((weight) => Math.floor((total * weight) / weightSum));
  const unassignedCount = total - parts.reduce((sum, part) => sum + part, 0);
  weights
    .map((weight, index) => ({ index, remainder: (total * weight) % weightSum }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, unassignedCount)
    .forEach(({ index }) => (parts[index] += 1));
  return parts;
}
