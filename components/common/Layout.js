import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { memoizeStyle } from '../../utils/memoizeStyle.js';

const getColumnStyle = memoizeStyle((gap, alignItems, justifyContent, flex) => ({
  gap,
  alignItems,
  justifyContent,
  flex,
}));
const getRowStyle = memoizeStyle((wrap) => ({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }));

/** A vertical flex container. `gap` is a key of the theme's spacing, or `none`. */
export function Column({ gap = 'md', align, justify, flex, style, ...viewProps }) {
  const { spacing } = useTheme();
  // A flattened view loses its live region on Android.
  return (
    <View
      collapsable={!viewProps['aria-live']}
      style={[getColumnStyle(spacing[gap], align, justify, flex), style]}
      {...viewProps}
    />
  );
}

export function Row({ align = 'center', wrap = false, style, ...columnProps }) {
  return <Column align={align} style={[getRowStyle(wrap), style]} {...columnProps} />;
}
