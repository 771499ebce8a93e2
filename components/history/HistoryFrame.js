import { useEntitlements } from '../../hooks/useEntitlements.js';
import { FeatureGate } from '../common/FeatureGate.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { NoPurchasesCard } from './NoPurchasesCard.js';

/** A purchase history screen. `children(query.data)` renders its list when it `hasRows` that the user may read. */
export function HistoryFrame({ title, query, hasRows, testID, children }) {
  const isListVisible = useEntitlements().canRead('purchaseHistory') && hasRows;
  const emptyState = (
    <FeatureGate feature="purchaseHistory">
      <NoPurchasesCard />
    </FeatureGate>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} isScrollable={!isListVisible} testID={testID}>
      <QueryBoundary query={query}>{(data) => (isListVisible ? children(data) : emptyState)}</QueryBoundary>
    </Screen>
  );
}
