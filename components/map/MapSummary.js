import { MAX_RADIUS_KM } from '@sobrou/domain/comparison/radius';
import { hasPin } from '@sobrou/domain/geo/mapStores';
import { ActivityIndicator } from 'react-native-paper';
import { useOpenScanner } from '../../hooks/useOpenScanner.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { ErrorNotice, Notice } from '../common/Notice.js';

// Room for the longest usual text, so that the map above keeps its size as the summary changes.
const ROW_STYLE = { minHeight: 54 };

/** Says how many stores the map has, and offers their list or, with none, what to do next. */
export function MapSummary({ result: { stores, isLoading, error, retry }, search, period, onOpenList }) {
  const { t, formatDate } = useTranslation();
  const openScanner = useOpenScanner();
  const { radiusKm, setRadiusKm } = search;
  const count = stores.length;
  const unpinnedCount = count - stores.filter(hasPin).length;
  const isSearching = isLoading && count === 0;
  const countKey = period ? 'visited' : 'nearby';
  const title = t(`map.summary.${count > 0 ? countKey : `empty.${countKey}`}`, { count, radiusKm });
  const details = [
    period && t('map.period.range', { start: formatDate(period.startDate), end: formatDate(period.endDate) }),
    unpinnedCount > 0 && t('map.summary.unpinned', { count: unpinnedCount }),
    count === 0 && !period && !isLoading && t('map.summary.emptyHint'),
  ].filter(Boolean);

  function getAction() {
    if (count > 0) return { icon: 'list', label: t('map.summary.list'), onPress: onOpenList };
    if (period || radiusKm === MAX_RADIUS_KM)
      return { icon: 'qr-code', label: t('map.summary.scan'), onPress: openScanner };
    return {
      label: t('map.summary.widen', { radiusKm: MAX_RADIUS_KM }),
      onPress: () => setRadiusKm(MAX_RADIUS_KM),
    };
  }

  return (
    <>
      {error ? (
        <Row gap="sm">
          <Column flex={1}>
            {count > 0 ? (
              <Notice tone="warning" message={t('map.summary.outdated')} />
            ) : (
              <ErrorNotice error={error} />
            )}
          </Column>
          <IconOnlyButton icon="refresh" label={t('common.retry')} onPress={retry} />
        </Row>
      ) : null}
      {error && count === 0 ? null : (
        <Row aria-busy={isLoading} style={ROW_STYLE} testID="map-summary">
          <Column flex={1} gap="none" role="status" aria-live="polite">
            <AppText variant="subtitle">{isSearching ? t('map.summary.loading') : title}</AppText>
            {details.map((detail) => (
              <AppText key={detail} variant="small" color="textSecondary">
                {detail}
              </AppText>
            ))}
          </Column>
          {isLoading ? <ActivityIndicator aria-hidden size={20} /> : null}
          {isSearching ? null : <Button variant="tinted" {...getAction()} testID="map-summary-button" />}
        </Row>
      )}
    </>
  );
}
