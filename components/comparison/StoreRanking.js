import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme.js';
import { Column } from '../common/Layout.js';
import { VirtualList } from '../common/VirtualList.js';
import { SparsePricesCard } from './SparsePricesCard.js';
import { SplitCard, SplitSheet } from './Split.js';
import { StoreCard } from './StoreCard.js';
import { StoreSheet } from './StoreSheet.js';

const SPLIT_ID = 'split';
// A new ranking starts from the top instead of following the previous first store.
const SCROLL_ANCHORING = { disabled: true };

export function StoreRanking({ comparison, list, controls, status, onRadiusChange }) {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState(null);
  const selectedStore = comparison.stores.find((store) => store.id === selectedId);
  const isSplitSelected = selectedId === SPLIT_ID && comparison.split !== null;
  // A selection that left the result must not open again with a later one.
  if (selectedId && !selectedStore && !isSplitSelected) setSelectedId(null);

  const sheetProps = { comparison, list, status, onClose: () => setSelectedId(null) };
  const rowStyle = { paddingBottom: spacing.md };
  const renderStore = ({ item: store, index }) => (
    <Column style={rowStyle}>
      <StoreCard comparison={comparison} index={index} onPress={() => setSelectedId(store.id)} />
      {index === 0 && comparison.split ? (
        <SplitCard comparison={comparison} onPress={() => setSelectedId(SPLIT_ID)} />
      ) : null}
    </Column>
  );

  return (
    <>
      <VirtualList
        data={comparison.stores}
        renderItem={renderStore}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        // This also governs the city search in the location sheet, a descendant of the header.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + bottom }}
        ListHeaderComponent={
          <Column style={rowStyle}>
            {controls}
            {status}
          </Column>
        }
        ListFooterComponent={<SparsePricesCard comparison={comparison} onRadiusChange={onRadiusChange} />}
      />
      {selectedStore ? <StoreSheet store={selectedStore} {...sheetProps} /> : null}
      {isSplitSelected ? <SplitSheet {...sheetProps} /> : null}
    </>
  );
}
