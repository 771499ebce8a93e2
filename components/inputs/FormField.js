import { memo } from 'react';
import { useController } from 'react-hook-form';

// A submission renders every controller twice, with nothing changed.
const MemoizedInput = memo(function MemoizedInput({ component: Input, ...inputProps }) {
  return <Input {...inputProps} />;
});

/** Binds `component` (any input with `value`, `onChange` and `error`) to a react-hook-form field. */
export function FormField({ control, name, rules, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <MemoizedInput
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}

/** Returns the `FormField` rules of a text that must contain more than whitespace. */
export function createRequiredRules(message) {
  return { validate: (text) => text.trim() !== '' || message };
}
