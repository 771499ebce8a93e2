import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
import { AppSnackbar } from './AppSnackbar.js';

/** Bottom padding that lets a list's last row scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/**
 * The frame of every route. `children` scroll with page padding unless `isScrollable` is false (for a
 * screen with its own list). `footer` is pinned to the bottom. `refresh` is `usePullToRefresh()`'s result.
 */
export function Screen({ header, footer, floatingButton, isScrollable = true, refresh, testID, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = floatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg + (footer ? 0 : bottom);
  return (
    <View style={styles.screen} testID={testID}>
      {header}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          refreshControl={refresh && <RefreshControl {...refresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottom }]}>
          <AppSnackbar />
          {footer}
        </View>
      ) : (
        <AppSnackbar bottomOffset={paddingBottom} />
      )}
      {floatingButton}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
