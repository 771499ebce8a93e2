import { useComparisonRefresh } from '../../hooks/useComparisonRefresh.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useSearchLocation } from '../../hooks/useSearchLocation.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { savedComparisonQuery } from '../../services/prices/comparisons.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { EmptyState } from '../common/EmptyState.js';
import { ErrorState } from '../common/ErrorState.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { Skeleton } from '../common/Skeleton.js';
import { LocationBar } from '../location/LocationBar.js';
import { LocationPrompt } from '../location/LocationPrompt.js';
import { ComparisonStatus } from './ComparisonStatus.js';
import { StoreRanking } from './StoreRanking.js';

/** Shows the saved comparison of `list` at once, and replaces it when a new one arrives. */
export function ListComparison({ list }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = useSearchLocation();
  const savedQuery = useLiveQuery(savedComparisonQuery, { listId: list.id });
  const request = useComparisonRefresh({ list, location: search.location, radiusKm: search.radiusKm });
  // Offline, the saved comparison is readable without a location.
  const needsLocation = isOnline && search.status !== 'ready';
  const comparison = needsLocation ? null : savedQuery.data;

  function renderContent() {
    if (needsLocation) return <LocationPrompt search={search} />;
    if (comparison) {
      const status = <ComparisonStatus comparison={comparison} list={list} {...request} />;
      return (
        <StoreRanking
          comparison={comparison}
          list={list}
          status={status}
          onRadiusChange={search.setRadiusKm}
        />
      );
    }
    if (savedQuery.error) return <ErrorState error={savedQuery.error} onRetry={savedQuery.retry} />;
    if (request.error) return <ErrorState error={request.error} onRetry={request.refresh} />;
    if (isOnline || savedQuery.isLoading) return <Skeleton />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('comparison.unavailable.offline.title')}
        message={t('comparison.unavailable.offline.message')}
      />
    );
  }

  const canRefresh = isOnline && !needsLocation;
  const refreshButton = (
    <IconOnlyButton
      icon="refresh"
      tone="onBrand"
      label={t('comparison.refresh')}
      disabled={request.isRefreshing}
      onPress={request.refresh}
    />
  );
  const header = (
    <ScreenHeader title={t('comparison.title')} subtitle={list.name} actions={canRefresh && refreshButton}>
      {canRefresh ? <LocationBar search={search} /> : null}
    </ScreenHeader>
  );
  return (
    <Screen testID="comparison-screen" header={header} isScrollable={!comparison}>
      {renderContent()}
    </Screen>
  );
}
