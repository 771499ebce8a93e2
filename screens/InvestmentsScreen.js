import { useState } from 'react';
import { Button } from '../components/buttons/Button.js';
import { RowCard } from '../components/cards/RowCard.js';
import { Money } from '../components/common/Money.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { CapitalSheet } from '../components/investments/CapitalSheet.js';
import { InvestmentList } from '../components/investments/InvestmentList.js';
import { InvestmentSheet } from '../components/investments/InvestmentSheet.js';
import { NetWorthCard } from '../components/investments/NetWorthCard.js';
import { useProfile } from '../contexts/SessionContext.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { investmentsQuery } from '../services/repositories/investments.js';
import { balanceSummaryQuery } from '../services/repositories/totals.js';

export default function InvestmentsScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const { availableCapitalCents } = useProfile();
  const summaryQuery = useLiveQuery(balanceSummaryQuery, { today: useToday() });
  const listQuery = useLiveQuery(investmentsQuery);
  const [investmentToEdit, setInvestmentToEdit] = useState(null);
  const [isEditingCapital, setIsEditingCapital] = useState(false);
  return (
    <Screen
      header={<ScreenHeader title={t('investments.title')} />}
      footer={<Button icon="add" label={t('investments.add')} onPress={() => setInvestmentToEdit({})} />}
      refresh={refresh}
      testID="investments-screen"
    >
      <QueryBoundary query={summaryQuery}>{(summary) => <NetWorthCard summary={summary} />}</QueryBoundary>
      <RowCard
        icon="cash"
        tone="success"
        title={t('investments.capital.title')}
        subtitle={t('investments.capital.hint')}
        trailing={<Money cents={availableCapitalCents} />}
        onPress={() => setIsEditingCapital(true)}
        testID="available-capital"
      />
      <QueryBoundary query={listQuery}>
        {(investments) => <InvestmentList investments={investments} onEdit={setInvestmentToEdit} />}
      </QueryBoundary>
      {investmentToEdit ? (
        <InvestmentSheet investment={investmentToEdit} onClose={() => setInvestmentToEdit(null)} />
      ) : null}
      {isEditingCapital ? <CapitalSheet onClose={() => setIsEditingCapital(false)} /> : null}
    </Screen>
  );
}
