import { getMonthKey } from '@sobrou/domain/dates';
import { memo } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Column } from '../common/Layout.js';
import { EntryFilters } from './EntryFilters.js';
import { EntryList } from './EntryList.js';
import { MonthTotals } from './MonthTotals.js';
import { NoEntriesState } from './NoEntriesState.js';

function EmptyList({ filters: { monthKey, type, categoryId, searchText }, onChange }) {
  const { t, formatMonth } = useTranslation();
  if (!type && !categoryId && !searchText?.trim()) {
    return (
      <NoEntriesState
        message={t('transactions.empty.month', { month: formatMonth(monthKey, 'monthAndYear') })}
      />
    );
  }
  const clearFilters = () => onChange({ type: null, categoryId: null, searchText: null });
  return (
    <EmptyState
      icon="search"
      title={t('transactions.noMatches.title')}
      message={t('transactions.noMatches.message')}
      action={{ label: t('transactions.noMatches.action'), variant: 'tinted', onPress: clearFilters }}
    />
  );
}

/** A `result` of `transactionListQuery` under its filters and totals. It renders once per result. */
export const EntryResults = memo(function EntryResults({ result, type, categoryId, onChange, onLoadMore }) {
  const { t } = useTranslation();
  const { filters, entries, collapsedCount, totals } = result;
  const hasMore = entries.length + collapsedCount === filters.limit;
  const isSearch = Boolean(filters.searchText?.trim());
  const header = (
    <Column>
      <EntryFilters type={type} categoryId={categoryId} onChange={onChange} />
      {isSearch && entries.length === 0 ? null : (
        <MonthTotals totals={totals} caption={isSearch ? t('transactions.search.totals') : null} />
      )}
      {!isSearch && filters.monthKey !== getMonthKey(filters.today) ? (
        <Button
          variant="tinted"
          icon="today-outline"
          label={t('transactions.filters.currentMonth')}
          onPress={() => onChange({ monthKey: null })}
        />
      ) : null}
      {collapsedCount > 0 ? (
        <Button
          variant="tinted"
          icon="time-outline"
          label={t('transactions.showUpcoming', { count: collapsedCount })}
          onPress={() => onChange({ isUpcomingExpanded: true })}
        />
      ) : null}
      {entries.length === 0 ? <EmptyList filters={filters} onChange={onChange} /> : null}
    </Column>
  );
  return (
    <EntryList
      entries={entries}
      scrollKey={[filters.monthKey, filters.type, filters.categoryId, filters.searchText].join()}
      header={header}
      onEndReached={hasMore ? () => onLoadMore(filters.limit) : undefined}
    />
  );
});
