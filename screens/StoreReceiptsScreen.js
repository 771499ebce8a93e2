import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { NoPurchasesCard } from '../components/history/NoPurchasesCard.js';
import { StoreReceiptList } from '../components/history/StoreReceiptList.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { storeReceiptsQuery } from '../services/repositories/purchaseHistory.js';

export default function StoreReceiptsScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(storeReceiptsQuery, { storeId: route.params.storeId });
  const hasReceipts = query.data?.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('history.store.title')} />}
      isScrollable={!hasReceipts}
      testID="store-receipts-screen"
    >
      <QueryBoundary query={query}>
        {(receipts) => (hasReceipts ? <StoreReceiptList receipts={receipts} /> : <NoPurchasesCard />)}
      </QueryBoundary>
    </Screen>
  );
}
