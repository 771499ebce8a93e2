import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';

/** The brand gradient with rounded bottom corners, extending under the status bar. */
export function HeaderSurface({ children }) {
  const styles = useStyles();
  const { gradient, spacing } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradient} style={[styles.surface, { paddingTop: top + spacing.lg }]}>
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  surface: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
}));
