import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { memoizeStyle } from '../../utils/memoizeStyle.js';
import { MAX_FONT_SCALE } from '../../utils/theme.js';
import { toTextLength } from '../../utils/toTextLength';

const getTextStyle = memoizeStyle((fontSize, lineHeight, maxFontScale, fontWeight, color, textAlign) => ({
  fontSize: toTextLength(fontSize, maxFontScale),
  lineHeight: lineHeight && toTextLength(lineHeight, maxFontScale),
  fontWeight,
  color,
  textAlign,
  flexShrink: 1,
}));

/** `variant` is a key of the theme's typography and `color` a key of its colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const { typography, colors } = useTheme();
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        getTextStyle(fontSize, lineHeight, maxFontSizeMultiplier, fontWeight, colors[color], align),
        style,
      ]}
      {...textProps}
    />
  );
}
