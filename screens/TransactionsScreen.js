import { FloatingScanButton } from '../components/buttons/FloatingScanButton.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { EntryResults } from '../components/transactions/EntryResults.js';
import { TransactionsHeader } from '../components/transactions/TransactionsHeader.js';
import { useEntryFilters } from '../hooks/useEntryFilters.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { transactionListQuery } from '../services/repositories/transactionLists.js';

export default function TransactionsScreen({ route }) {
  const { filters, changeFilters, loadMore } = useEntryFilters(route.params);
  const { monthKey, type, categoryId, searchText } = filters;
  const query = useLiveQuery(transactionListQuery, { ...filters, today: useToday() });
  return (
    <Screen
      header={<TransactionsHeader monthKey={monthKey} searchText={searchText} onChange={changeFilters} />}
      floatingButton={<FloatingScanButton />}
      isScrollable={!query.data}
      testID="transactions-screen"
    >
      <QueryBoundary query={query}>
        {(result) => (
          <EntryResults
            result={result}
            type={type}
            categoryId={categoryId}
            onChange={changeFilters}
            onLoadMore={loadMore}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
