import { parseAmount } from '@sobrou/domain/money';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AmountField } from './AmountField.js';
import { FormField } from './FormField.js';

/**
 * An `AmountField` bound to a react-hook-form field. An `isOptional` amount may be empty.
 * `validateCents(cents)` receives a well-formed amount and returns true or an error message.
 */
export function AmountFormField({ allowZero = false, isOptional = false, validateCents, ...fieldProps }) {
  const { t } = useTranslation();
  function validateText(text) {
    const { cents, error } = parseAmount(text, { allowZero });
    if (error) return (isOptional && error === 'empty') || t(`common.amountErrors.${error}`);
    return validateCents?.(cents) ?? true;
  }
  return (
    <FormField component={AmountField} name="amount" rules={{ validate: validateText }} {...fieldProps} />
  );
}
