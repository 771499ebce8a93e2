import { useCallback, useState } from 'react';
import { EmptyState } from '../components/common/EmptyState.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { DreamDetail } from '../components/dreams/DreamDetail.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useToday } from '../hooks/useToday.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { dreamDetailQuery } from '../services/repositories/dreams.js';

const FIRST_PAGE_SIZE = 6;
const NEXT_PAGE_SIZE = 50;

export default function DreamScreen({ route }) {
  const { t } = useTranslation();
  const { dreamId } = route.params;
  const [contributionLimit, setContributionLimit] = useState(FIRST_PAGE_SIZE);
  const query = useLiveQuery(dreamDetailQuery, { dreamId, today: useToday(), contributionLimit });
  const showNextPage = useCallback(() => setContributionLimit((limit) => limit + NEXT_PAGE_SIZE), []);

  if (query.data) return <DreamDetail key={query.data.id} dream={query.data} onShowMore={showNextPage} />;
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Dreams')} />}>
      <QueryBoundary query={query}>
        {() => <EmptyState icon="trash" title={t('dreams.missing')} />}
      </QueryBoundary>
    </Screen>
  );
}
