import { useIsFocused } from '@react-navigation/native';
import { EmptyState } from '../components/common/EmptyState.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ListDetail } from '../components/shopping/ListDetail.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useSyncPolling } from '../hooks/useSyncPolling.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { shoppingListQuery } from '../services/repositories/shoppingLists.js';

// Two people in one store tick the same list.
const POLL_INTERVAL_MS = 5000;

export default function ShoppingListScreen({ route }) {
  const { t } = useTranslation();
  const listQuery = useLiveQuery(shoppingListQuery, { listId: route.params.listId });
  useSyncPolling(POLL_INTERVAL_MS, useIsFocused());
  if (listQuery.data) return <ListDetail key={listQuery.data.id} list={listQuery.data} />;
  return (
    <Screen header={<ScreenHeader title={t('shopping.featureName')} />}>
      <QueryBoundary query={listQuery}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('shopping.missing.title')}
            message={t('shopping.missing.message')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
