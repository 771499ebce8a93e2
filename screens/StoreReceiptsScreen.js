import { HistoryFrame } from '../components/history/HistoryFrame.js';
import { StoreReceiptList } from '../components/history/StoreReceiptList.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { storeReceiptsQuery } from '../services/repositories/purchaseHistory.js';

export default function StoreReceiptsScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(storeReceiptsQuery, { storeId: route.params.storeId });
  return (
    <HistoryFrame
      title={t('history.store.title')}
      query={query}
      hasRows={query.data?.length > 0}
      testID="store-receipts-screen"
    >
      {(receipts) => <StoreReceiptList receipts={receipts} />}
    </HistoryFrame>
  );
}
