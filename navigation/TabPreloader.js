import { useEntryFilters } from '../hooks/useEntryFilters.js';
import { usePreloadedQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { dreamListQuery } from '../services/repositories/dreams.js';
import { shoppingListsQuery } from '../services/repositories/shoppingLists.js';
import { transactionListQuery } from '../services/repositories/transactionLists.js';

/** Holds the first data of each tab, so that a tab opens in one render and without a skeleton. */
export function TabPreloader() {
  const today = useToday();
  usePreloadedQuery(transactionListQuery, { ...useEntryFilters().filters, today });
  usePreloadedQuery(shoppingListsQuery);
  usePreloadedQuery(dreamListQuery, { today });
  return null;
}
