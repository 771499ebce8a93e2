import { FeatureGate } from '../components/common/FeatureGate.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { HistorySegments } from '../components/history/HistorySegments.js';
import { NoPurchasesCard } from '../components/history/NoPurchasesCard.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { storeHistoryQuery } from '../services/repositories/purchaseHistory.js';

/** Only the empty state is gated, because existing history stays readable after a downgrade. */
export default function PurchaseHistoryScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(storeHistoryQuery, { period: null });
  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} />}
      isScrollable={!query.data?.length}
      testID="history-screen"
    >
      <QueryBoundary query={query}>
        {(stores) =>
          stores.length > 0 ? (
            <HistorySegments stores={stores} />
          ) : (
            <FeatureGate feature="purchaseHistory">
              <NoPurchasesCard />
            </FeatureGate>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
