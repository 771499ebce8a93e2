import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

/** A vertical flex container. `gap` is a key of the theme's spacing, or `none`. */
export function Column({ gap = 'md', align, justify, flex, style, ...viewProps }) {
  const { spacing } = useTheme();
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({ align = 'center', wrap = false, style, ...columnProps }) {
  const rowStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[rowStyle, style]} {...columnProps} />;
}
