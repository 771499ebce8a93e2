import { HistoryFrame } from '../components/history/HistoryFrame.js';
import { HistorySegments } from '../components/history/HistorySegments.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { storeHistoryQuery } from '../services/repositories/purchaseHistory.js';

export default function PurchaseHistoryScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(storeHistoryQuery, { period: null });
  return (
    <HistoryFrame
      title={t('history.title')}
      query={query}
      hasRows={query.data?.length > 0}
      testID="history-screen"
    >
      {(stores) => <HistorySegments stores={stores} />}
    </HistoryFrame>
  );
}
