import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useCurrentSnackbar } from '../../contexts/SnackbarContext.js';
import { createStyleHook, ThemeContext } from '../../hooks/useTheme.js';
import { THEMES } from '../../utils/theme.js';
import { Button } from '../buttons/Button.js';
import { AppText } from './AppText.js';

function FocusedSnackbar({ snackbar: { message, action, dismiss }, bottomOffset }) {
  const styles = useStyles();
  if (!useIsFocused()) return null;

  function runAction() {
    dismiss();
    action.onPress();
  }

  const floatingStyle = bottomOffset !== undefined && [styles.floating, { bottom: bottomOffset }];
  return (
    <ThemeContext value={THEMES.dark}>
      <View role="status" testID="snackbar" style={[styles.snackbar, floatingStyle]}>
        <View style={styles.message}>
          <AppText maxFontSizeMultiplier={1.4} style={styles.messageText}>
            {message}
          </AppText>
        </View>
        {action ? <Button variant="text" label={action.label} onPress={runAction} /> : null}
      </View>
    </ThemeContext>
  );
}

/**
 * Shows the current snackbar while its screen is focused: floating at `bottomOffset`, or in the layout
 * without one. Only its action takes touches, so it never blocks the content below it.
 */
export function AppSnackbar({ bottomOffset }) {
  const snackbar = useCurrentSnackbar();
  return snackbar ? <FocusedSnackbar snackbar={snackbar} bottomOffset={bottomOffset} /> : null;
}

const useStyles = createStyleHook(({ spacing, radius, shadow }) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: THEMES.dark.colors.textSecondary,
    backgroundColor: THEMES.dark.colors.chip,
    ...shadow.medium,
  },
  floating: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  message: { flex: 1, pointerEvents: 'none' },
  messageText: { paddingVertical: 14, paddingHorizontal: spacing.lg },
}));
