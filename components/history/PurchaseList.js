import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { useTheme } from '../../hooks/useTheme.js';
import { VirtualList } from '../common/VirtualList.js';

const CONTENT_POSITION = { disabled: true };

/** A virtualized list that renders `rowComponent` with each of `rows` as its `row` prop. */
export function PurchaseList({ rows, rowComponent: RowComponent, idField = 'id', header, ...listProps }) {
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const refresh = usePullToRefresh();
  const cellStyle = { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs };
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row[idField]}
      renderItem={({ item }) => (
        <View style={cellStyle}>
          <RowComponent row={item} />
        </View>
      )}
      ListHeaderComponent={header ? <View style={{ padding: spacing.lg }}>{header}</View> : null}
      contentContainerStyle={{ paddingBottom: spacing.lg + bottom }}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      {...refresh}
      {...listProps}
    />
  );
}
