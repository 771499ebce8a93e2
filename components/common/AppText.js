import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { memoizeStyle } from '../../utils/memoizeStyle.js';

const getTextStyle = memoizeStyle((fontSize, fontWeight, color, textAlign) => ({
  fontSize,
  fontWeight,
  color,
  textAlign,
  flexShrink: 1,
}));

/** `variant` is a key of the theme's typography and `color` a key of its colours. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors } = useTheme();
  const { fontSize, fontWeight } = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[getTextStyle(fontSize, fontWeight, colors[color], align), style]}
      {...textProps}
    />
  );
}
