import { getMonthKey } from '@sobrou/domain/dates';
import { Button } from '../components/buttons/Button.js';
import { FloatingScanButton } from '../components/buttons/FloatingScanButton.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Column } from '../components/common/Layout.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { EntryFilters } from '../components/transactions/EntryFilters.js';
import { EntryList } from '../components/transactions/EntryList.js';
import { MonthTotals } from '../components/transactions/MonthTotals.js';
import { NoEntriesState } from '../components/transactions/NoEntriesState.js';
import { TransactionsHeader } from '../components/transactions/TransactionsHeader.js';
import { useEntryFilters } from '../hooks/useEntryFilters.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { transactionListQuery } from '../services/repositories/transactionLists.js';

const NO_ENTRIES = [];
const EMPTY_STATE_STYLE = { paddingTop: 16 };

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

export default function TransactionsScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { filters, changeFilters, loadNextPage } = useEntryFilters(route.params);
  const { monthKey, type, categoryId, searchText, limit } = filters;
  const query = useLiveQuery(transactionListQuery, { ...filters, searchText: searchText ?? '', today });
  const { entries = NO_ENTRIES, collapsedCount = 0, totals } = query.data ?? {};

  const listHeader = (
    <Column>
      <EntryFilters type={type} categoryId={categoryId} onChange={changeFilters} />
      {totals ? <MonthTotals totals={totals} /> : null}
      {totals && monthKey !== getMonthKey(today) ? (
        <Button
          variant="tinted"
          icon="today-outline"
          label={t('transactions.filters.currentMonth')}
          onPress={() => changeFilters({ monthKey: null })}
        />
      ) : null}
      {collapsedCount > 0 ? (
        <Button
          variant="tinted"
          icon="time-outline"
          label={t('transactions.showUpcoming', { count: collapsedCount })}
          onPress={() => changeFilters({ isUpcomingExpanded: true })}
        />
      ) : null}
    </Column>
  );
  const emptyState = (
    <Column style={EMPTY_STATE_STYLE}>
      <QueryBoundary query={query}>
        {() => <EmptyList filters={filters} onChange={changeFilters} />}
      </QueryBoundary>
    </Column>
  );
  return (
    <Screen
      header={<TransactionsHeader monthKey={monthKey} searchText={searchText} onChange={changeFilters} />}
      floatingButton={<FloatingScanButton />}
      isScrollable={false}
      testID="transactions-screen"
    >
      <EntryList
        entries={entries}
        scrollKey={[monthKey, type, categoryId, searchText].join()}
        header={listHeader}
        emptyState={emptyState}
        onEndReached={entries.length + collapsedCount === limit ? loadNextPage : undefined}
      />
    </Screen>
  );
}
