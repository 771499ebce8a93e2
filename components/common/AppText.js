import { Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

/** `variant` is a key of the theme's typography and `color` a key of its colours. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
