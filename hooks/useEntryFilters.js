import { getMonthKey } from '@sobrou/domain/dates';
import { useCallback, useState } from 'react';
import { useToday } from './useToday.js';

const PAGE_SIZE = 40;
const DEFAULT_FILTERS = { monthKey: null, type: null, categoryId: null, searchText: null, limit: PAGE_SIZE };

/**
 * The list's filters and page `limit`. New `routeParams` (any of `monthKey`, `type`, `categoryId` and
 * `isUpcomingExpanded`) replace them. Until a month is chosen, `monthKey` follows the calendar.
 */
export function useEntryFilters(routeParams) {
  const currentMonthKey = getMonthKey(useToday());
  const [filters, setFilters] = useState({ ...DEFAULT_FILTERS, ...routeParams });
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    setFilters({ ...DEFAULT_FILTERS, ...routeParams });
  }
  return {
    filters: { ...filters, monthKey: filters.monthKey ?? currentMonthKey },
    changeFilters: useCallback(
      (patch) => setFilters((previous) => ({ ...previous, ...patch, limit: PAGE_SIZE })),
      [],
    ),
    loadMore: useCallback(
      (loadedCount) => setFilters((previous) => ({ ...previous, limit: loadedCount * 2 })),
      [],
    ),
  };
}
