import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { NoPurchasesCard } from '../components/history/NoPurchasesCard.js';
import { PriceSummaryCard } from '../components/history/PriceSummaryCard.js';
import { ProductPurchaseRow } from '../components/history/ProductPurchaseRow.js';
import { PurchaseList } from '../components/history/PurchaseList.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { productPricesQuery } from '../services/repositories/purchaseHistory.js';

export default function ProductPricesScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(productPricesQuery, { productId: route.params.productId });
  const hasPurchases = query.data?.purchases.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('history.product.title')} />}
      isScrollable={!hasPurchases}
      testID="product-prices-screen"
    >
      <QueryBoundary query={query}>
        {({ purchases, comparablePurchases }) =>
          hasPurchases ? (
            <PurchaseList
              rows={purchases}
              rowComponent={ProductPurchaseRow}
              header={<PriceSummaryCard purchases={comparablePurchases} />}
            />
          ) : (
            <NoPurchasesCard />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
