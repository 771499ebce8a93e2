import { memo } from 'react';
import { FloatingScanButton } from '../components/buttons/FloatingScanButton.js';
import { Card } from '../components/cards/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { HomeDreamsSection } from '../components/dreams/HomeDreamsSection.js';
import { LeftoverOffer } from '../components/dreams/LeftoverOffer.js';
import { BalanceHeader } from '../components/home/BalanceHeader.js';
import { MonthFigures } from '../components/home/MonthFigures.js';
import { NearestEntries } from '../components/home/NearestEntries.js';
import { OpeningBalanceOffer } from '../components/home/OpeningBalanceOffer.js';
import { OutlookCard } from '../components/home/OutlookCard.js';
import { QuickActions } from '../components/home/QuickActions.js';
import { SpendingCard } from '../components/home/SpendingCard.js';
import { PendingReceiptsCard } from '../components/receipts/PendingReceiptsCard.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { balanceSummaryQuery } from '../services/repositories/totals.js';

// These sections have their own queries, so a new balance does not wait for them to render.
const DetailSections = memo(function DetailSections() {
  return (
    <>
      <LeftoverOffer />
      <NearestEntries />
      <HomeDreamsSection />
      <SpendingCard />
    </>
  );
});

export default function HomeScreen() {
  const { t } = useTranslation();
  const summaryQuery = useLiveQuery(balanceSummaryQuery, { today: useToday() });
  const refresh = usePullToRefresh();
  return (
    <Screen
      header={<BalanceHeader balanceCents={summaryQuery.data?.balanceCents} />}
      floatingButton={<FloatingScanButton />}
      refresh={refresh}
      testID="home-screen"
    >
      <QueryBoundary query={summaryQuery}>
        {(summary) => (
          <>
            <MonthFigures summary={summary} />
            <QuickActions />
            <PendingReceiptsCard />
            {summary.hasOpeningBalance ? null : <OpeningBalanceOffer />}
            {summary.hasEntries ? null : (
              <Card>
                <EmptyState
                  icon="receipt-outline"
                  title={t('transactions.empty.title')}
                  message={t('home.emptyMessage')}
                />
              </Card>
            )}
            <OutlookCard summary={summary} />
            <DetailSections />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
