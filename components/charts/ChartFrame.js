import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { CHART_HEIGHT } from './useAmountChart.js';

/** Renders `chart`, a memoized component, at the available `width` and at low priority, so it delays no figure. */
export function ChartFrame({ chart: Chart, testID, ...chartProps }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID={testID}
      style={{ height: CHART_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <DeferredContent>{width > 0 ? <Chart width={width} {...chartProps} /> : null}</DeferredContent>
    </View>
  );
}

function DeferredContent({ children }) {
  return useDeferredValue(children);
}
