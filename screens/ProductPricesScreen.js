import { HistoryFrame } from '../components/history/HistoryFrame.js';
import { PriceSummaryCard } from '../components/history/PriceSummaryCard.js';
import { ProductPurchaseRow } from '../components/history/ProductPurchaseRow.js';
import { PurchaseList } from '../components/history/PurchaseList.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { productPricesQuery } from '../services/repositories/purchaseHistory.js';

export default function ProductPricesScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(productPricesQuery, { productId: route.params.productId });
  return (
    <HistoryFrame
      title={t('history.product.title')}
      query={query}
      hasRows={query.data?.purchases.length > 0}
      testID="product-prices-screen"
    >
      {({ purchases, comparablePurchases }) => (
        <PurchaseList
          rows={purchases}
          rowComponent={ProductPurchaseRow}
          header={<PriceSummaryCard purchases={comparablePurchases} />}
        />
      )}
    </HistoryFrame>
  );
}
