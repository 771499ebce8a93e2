import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/useTheme.js';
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
  const { colors } = useTheme();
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
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, style]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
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
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
