import { formatAddress } from '@sobrou/domain/geo/address';
import { formatQuantity } from '@sobrou/domain/nfce/receiptAmounts';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { visitProductsQuery } from '../../services/repositories/storeVisits.js';
import { ListRow } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { Notice } from '../common/Notice.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { describePosition } from './describePosition.js';
import { MapSheetList } from './MapSheet.js';

/** A store's address and what the user bought there in `period` (null for all time). */
export function StoreDetails({ store, period }) {
  const styles = useStyles();
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const products = useLiveQuery(visitProductsQuery, { storeId: store.id, period });
  const { visit } = store;

  const header = (
    <Column gap="xs" style={styles.header}>
      <AppText color="textSecondary">{formatAddress(store.address)}</AppText>
      <AppText variant="label" color="primary">
        {describePosition(store, translator)}
      </AppText>
      {visit ? (
        <ListRow
          title={t(period ? 'map.store.periodPurchases' : 'map.store.purchases', {
            count: visit.receiptCount,
          })}
          subtitle={t('map.store.lastPurchase', { date: formatDate(visit.lastDate) })}
          trailing={<Money cents={visit.totalCents} variant="subtitle" />}
          style={styles.visit}
        />
      ) : null}
    </Column>
  );
  const renderProduct = ({ item: { cleanName, quantity, unit, lastDate, spentCents } }) => (
    <ListRow
      title={cleanName}
      subtitle={t('map.store.product', {
        quantity: formatQuantity(quantity),
        unit: unit.toLowerCase(),
        date: formatDate(lastDate),
      })}
      trailing={<Money cents={spentCents} />}
      testID="map-product-row"
    />
  );
  return (
    <MapSheetList
      data={products.data ?? []}
      keyExtractor={({ productId, unit }) => productId + unit}
      renderItem={renderProduct}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary query={products}>
          {() => <Notice message={t('map.store.noPurchases')} />}
        </QueryBoundary>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  header: { paddingBottom: spacing.sm },
  visit: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.chip,
  },
}));
