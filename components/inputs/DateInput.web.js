import { isCalendarDate } from '@sobrou/domain/dates';
import { useState } from 'react';
import { useTheme } from '../../hooks/useTheme.js';

export function DateInput({ label, value, minDate, maxDate, onChange, testID }) {
  const { colors, isDark } = useTheme();
  // A date is incomplete or out of range while its digits are being typed; `onChange` gets only valid ones.
  const [partialValue, setPartialValue] = useState(null);

  function handleChange({ target }) {
    const isValid = isCalendarDate(target.value) && target.value >= minDate && target.value <= maxDate;
    setPartialValue(isValid ? null : target.value);
    if (isValid) onChange(target.value);
  }

  const style = {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: '0 6px 0 0',
    border: 0,
    font: '16px Roboto, system-ui, sans-serif',
    color: colors.text,
    background: 'none',
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="date"
      aria-label={label}
      data-testid={testID}
      style={style}
      min={minDate}
      max={maxDate}
      value={partialValue ?? value ?? ''}
      onChange={handleChange}
      onBlur={() => setPartialValue(null)}
    />
  );
}
