import { Card } from '../components/cards/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { MonthRangeField } from '../components/reports/MonthRangeField.js';
import { PurchaseRankings } from '../components/reports/PurchaseRankings.js';
import { ReportSections } from '../components/reports/ReportSections.js';
import { useMonthRange } from '../components/reports/useMonthRange.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { purchaseRankingsQuery, reportQuery } from '../services/repositories/reports.js';

export default function ReportsScreen({ navigation }) {
  const { t, formatMonth } = useTranslation();
  const refresh = usePullToRefresh();
  const monthRange = useMonthRange();
  const { startMonthKey, endMonthKey } = monthRange.range;
  const params = { startMonthKey, endMonthKey, today: useToday() };
  const totalsQuery = useLiveQuery(reportQuery, params);
  const rankingsQuery = useLiveQuery(purchaseRankingsQuery, params);

  const start = formatMonth(startMonthKey);
  const subtitle =
    startMonthKey === endMonthKey
      ? start
      : t('reports.range.span', { start, end: formatMonth(endMonthKey, 'monthAndYear') });
  const emptyState = (
    <Card testID="reports-empty">
      <EmptyState
        icon="pie-chart"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
        action={{
          label: t('reports.empty.action'),
          onPress: () => navigation.navigate('TransactionEditor', { type: 'expense' }),
        }}
      />
    </Card>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('reports.title')} subtitle={subtitle} />}
      refresh={refresh}
      testID="reports-screen"
    >
      <MonthRangeField {...monthRange} />
      <QueryBoundary query={totalsQuery}>
        {(report) =>
          report.incomeCents + report.expenseCents === 0 ? (
            emptyState
          ) : (
            <>
              <ReportSections report={report} />
              <QueryBoundary query={rankingsQuery}>
                {(rankings) => <PurchaseRankings rankings={rankings} />}
              </QueryBoundary>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
