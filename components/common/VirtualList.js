import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A layout event is asynchronous, and FlashList throws on one whose index the data no longer has. So an
 * event goes to the cell's current handler, and is dropped once the cell is unmounted.
 */
function Cell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  const handleLayout = useCallback((event) => onLayoutRef.current?.(event), []);
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The app's FlashList, for every long list. */
export function VirtualList(listProps) {
  return <FlashList CellRendererComponent={Cell} {...listProps} />;
}
