import { countDaysBetween } from '@sobrou/domain/dates';

/** Counts from `today`, because a saved comparison's prices keep ageing offline. */
export function computePriceAge({ observedAt }, today) {
  return Math.max(0, countDaysBetween(observedAt, today));
}

export function describeCoverage({ pricedItemCount }, { items }, t) {
  return t('comparison.coverage', { pricedCount: pricedItemCount, count: items.length });
}
