import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';

// Paper's Babel plugin cannot map `MD3DarkTheme` to a module, so importing it would bundle the whole library.
export function createPaperTheme({ isDark, colors, radius }) {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    roundness: radius.field,
    colors: {
      ...PaperDefaultTheme.colors,
      primary: colors.primary,
      primaryContainer: colors.primaryTint,
      error: colors.danger,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.chip,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.border,
      outlineVariant: colors.divider,
    },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, card, text, divider: border, page: background } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, card, text, border, background } };
}
