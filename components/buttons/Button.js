import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'brand' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'chip' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary', background: 'transparent' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  flex,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors, gradient } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isPrimary = variant === 'primary';
  const isTextLarge = useIsTextLarge();
  // Large labels divide a row by their widths, and a single word keeps all of its own.
  const flexStyle =
    flex && isTextLarge ? { flexGrow: flex, flexShrink: label.includes(' ') ? 1 : 0 } : { flex };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isPrimary && styles.primary,
        { backgroundColor: colors[background] },
        flexStyle,
        style,
      ]}
      {...touchableProps}
    >
      {isPrimary ? (
        <LinearGradient colors={gradient} style={[StyleSheet.absoluteFill, styles.gradient]} />
      ) : null}
      <Row gap="sm" justify="center">
        {isLoading ? <ActivityIndicator aria-hidden size={20} color={colors[foreground]} /> : null}
        {icon && !isLoading && (!isTextLarge || icon.startsWith('logo-')) ? (
          <Icon name={icon} color={foreground} />
        ) : null}
        <AppText variant={isPrimary ? 'subtitle' : 'label'} color={foreground} align="center">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing, radius, shadow }) => ({
  button: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.field },
  primary: { minHeight: 52, paddingHorizontal: spacing.lg, ...shadow.medium },
  gradient: { borderRadius: radius.field },
}));
