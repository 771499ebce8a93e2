import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export function createPaperTheme({ isDark, colors, radius }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: radius.field,
    colors: {
      ...baseTheme.colors,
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
