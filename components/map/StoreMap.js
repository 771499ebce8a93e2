import { hasPin } from '@sobrou/domain/geo/mapStores';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapStores } from '../../hooks/useMapStores.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { Column } from '../common/Layout.js';
import { LocationBar } from '../location/LocationBar.js';
import { MapSummary } from './MapSummary.js';
import { MapViewport } from './MapViewport.js';
import { PeriodFilter } from './PeriodFilter.js';
import { StoreSheet } from './StoreSheet.js';

/** The part of the map that the header's corners and the location bar cover. */
const TOP_INSET = 100;

/** The map of a ready `search` (from `useSearchLocation`), with its filter, summary and sheet. */
export function StoreMap({ search }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [layout, setLayout] = useState(null);
  const [period, setPeriod] = useState(null);
  const [selectedIds, setSelectedIds] = useState(null);
  const result = useMapStores(search, period);
  const { location, radiusKm } = search;
  const selectStores = (stores) => setSelectedIds(new Set(stores.map(({ id }) => id)));
  const selectedStores = result.stores.filter(({ id }) => selectedIds?.has(id));

  return (
    <>
      <View
        style={styles.map}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        testID="map-frame"
      >
        {layout ? (
          <MapViewport
            key={[location.lat, location.lng, radiusKm].join()}
            width={layout.width}
            height={layout.height}
            topInset={TOP_INSET}
            location={location}
            radiusKm={radiusKm}
            stores={result.stores.filter(hasPin)}
            onSelect={selectStores}
          />
        ) : null}
        <View style={styles.locationBar}>
          <LocationBar search={search} />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: bottom }]}>
        <Column gap="sm" style={styles.panelContent}>
          <PeriodFilter period={period} onChange={setPeriod} />
          <MapSummary
            result={result}
            search={search}
            period={period}
            onOpenList={() => selectStores(result.stores)}
          />
        </Column>
      </View>
      {selectedStores.length > 0 ? (
        <StoreSheet stores={selectedStores} period={period} onClose={() => setSelectedIds(null)} />
      ) : null}
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, shadow }) => ({
  map: { flex: 1, marginTop: -radius.header },
  locationBar: { marginTop: radius.header + spacing.md, marginHorizontal: spacing.lg },
  panel: { backgroundColor: colors.card, ...shadow.upward },
  panelContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
