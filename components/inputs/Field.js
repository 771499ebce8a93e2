import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Column } from '../common/Layout.js';

/** Puts `label` above a control, and `error` or `hint` below it. */
export function Field({ label, error, hint, flex, children }) {
  useAnnouncement(error);
  return (
    <Column gap="xs" flex={flex}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText
          variant="small"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error || hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The bordered box around an input. */
export function FieldBox({ icon, isFocused, hasError, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon ? <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.field,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
