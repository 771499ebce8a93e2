import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAutoFocus } from '../../hooks/useAutoFocus.js';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
import { MAX_FONT_SCALE } from '../../utils/theme.js';
import { toTextLength } from '../../utils/toTextLength';
import { Field, FieldBox } from './Field.js';

/** `onChange` receives the text. With `isLabelHidden`, `label` is only read by screen readers. */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  leading,
  trailing,
  flex,
  onChange,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, typography } = useTheme();
  const fontSize = toTextLength(style?.fontSize ?? typography.bodyLarge.fontSize, MAX_FONT_SCALE);
  const focusProps = useAutoFocus(inputProps);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} flex={flex}>
      <FieldBox icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, style, { fontSize }]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
          {...focusProps}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // FieldBox draws the focus indicator, so the input's own outline is removed.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
