import { groupBy } from '@sobrou/domain/comparison/groupBy';

export function groupByNonEmptyKey(items, getKey) {
  return new Map([...groupBy(items, getKey)].filter(([key]) => key));
}
