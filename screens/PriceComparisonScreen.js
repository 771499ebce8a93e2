import { MAX_COMPARED_ITEMS } from '@sobrou/domain/comparison/comparedItems';
import { EmptyState } from '../components/common/EmptyState.js';
import { FeatureGate } from '../components/common/FeatureGate.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ListComparison } from '../components/comparison/ListComparison.js';
import { useEntitlements } from '../hooks/useEntitlements.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { shoppingListQuery } from '../services/repositories/shoppingLists.js';

export default function PriceComparisonScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { canUse } = useEntitlements();
  const listQuery = useLiveQuery(shoppingListQuery, { listId: route.params.listId });
  const list = listQuery.data;
  const itemCount = list?.items.length ?? 0;
  // Location access is requested only when there is something to compare.
  if (canUse('priceComparison') && itemCount > 0 && itemCount <= MAX_COMPARED_ITEMS) {
    return <ListComparison key={list.id} list={list} />;
  }

  const reason = itemCount === 0 ? 'emptyList' : 'longList';
  return (
    <Screen header={<ScreenHeader title={t('comparison.title')} subtitle={list?.name} />}>
      <FeatureGate feature="priceComparison">
        <QueryBoundary query={listQuery}>
          {() => (
            <EmptyState
              icon="list"
              title={t(`comparison.unavailable.${reason}.title`)}
              message={t(`comparison.unavailable.${reason}.message`, { max: MAX_COMPARED_ITEMS })}
              action={{ label: t('comparison.unavailable.back'), onPress: navigation.goBack }}
            />
          )}
        </QueryBoundary>
      </FeatureGate>
    </Screen>
  );
}
