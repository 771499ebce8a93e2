import { groupBy as groupByAnyKey } from '@sobrou/domain/comparison/groupBy';

/** Groups `items` into a Map by `getKey`, skipping empty keys. */
export function groupBy(items, getKey) {
  return new Map([...groupByAnyKey(items, getKey)].filter(([key]) => key));
}
