import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, ThemeContext } from '../../hooks/useTheme.js';
import { THEMES } from '../../utils/theme.js';
import { Button } from '../buttons/Button.js';
import { AppText } from './AppText.js';

// Above the tab bar and the floating scan button, or a pinned footer.
const BOTTOM_OFFSET = 144;

/** A transient message. Only its action takes touches, so it never blocks the content below it. */
export function AppSnackbar({ message, action, durationMs = 3500, onDismiss }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timerId = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timerId);
  }, [durationMs, message]);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View role="status" testID="snackbar" style={[styles.snackbar, { bottom: bottom + BOTTOM_OFFSET }]}>
        <View style={styles.message}>
          <AppText style={styles.messageText}>{message}</AppText>
        </View>
        {action ? <Button variant="text" label={action.label} onPress={runAction} /> : null}
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyleHook(({ spacing, radius, shadow }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    borderRadius: radius.field,
    backgroundColor: THEMES.dark.colors.chip,
    ...shadow.medium,
  },
  message: { flex: 1, pointerEvents: 'none' },
  messageText: { paddingVertical: 14, paddingHorizontal: spacing.lg },
}));
