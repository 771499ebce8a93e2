import { useController } from 'react-hook-form';

/** Binds `component` (any input with `value`, `onChange` and `error`) to a react-hook-form field. */
export function FormField({ component: Input, control, name, rules, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <Input ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} {...inputProps} />
  );
}

/** Returns the `FormField` rules of a text that must contain more than whitespace. */
export function createRequiredRules(message) {
  return { validate: (text) => text.trim() !== '' || message };
}
