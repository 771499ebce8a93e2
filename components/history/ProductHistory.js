import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { productHistoryQuery } from '../../services/repositories/purchaseHistory.js';
import { RowCard } from '../cards/RowCard.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { SearchField } from '../inputs/SearchField.js';
import { PurchaseList } from './PurchaseList.js';
import { UnitPrice } from './UnitPrice.js';

const PAGE_SIZE = 30;

const ProductRow = memo(function ProductRow({ row }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  return (
    <RowCard
      title={row.cleanName}
      subtitle={t('history.purchaseSummary', { count: row.receiptCount, date: formatDate(row.date) })}
      trailing={<UnitPrice purchase={row} />}
      onPress={() => navigation.navigate('ProductPrices', { productId: row.productId })}
      testID="history-product"
    />
  );
});

export function ProductHistory() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const listRef = useRef(null);
  const [{ searchText, limit }, setParams] = useState({ searchText: '', limit: PAGE_SIZE });
  const query = useLiveQuery(productHistoryQuery, { searchText, limit });

  function changeSearchText(text) {
    setParams({ searchText: text, limit: PAGE_SIZE });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function loadNextPage() {
    if (query.data.length === limit) setParams({ searchText, limit: limit * 2 });
  }

  return (
    <>
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <SearchField label={t('history.search')} value={searchText} onChange={changeSearchText} />
      </View>
      <QueryBoundary query={query}>
        {(products) => (
          <PurchaseList
            ref={listRef}
            rows={products}
            rowComponent={ProductRow}
            idField="productId"
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('history.noMatches.title')}
                message={t('history.noMatches.message')}
              />
            }
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
            testID="history-products"
          />
        )}
      </QueryBoundary>
    </>
  );
}
