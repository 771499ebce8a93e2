import { formatMoney, parseAmount } from '@sobrou/domain/money';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { TextField } from './TextField.js';

/** Returns the `FormField` rules of an amount. An `isOptional` amount may be empty. */
export function createAmountRules(t, { allowZero = false, isOptional = false } = {}) {
  return {
    validate(text) {
      const { error } = parseAmount(text, { allowZero });
      return !error || (isOptional && error === 'empty') || t(`common.amountErrors.${error}`);
    },
  };
}

/** `value` is the text as typed or pasted; the amount that it parses to is shown below the field. */
export function AmountField({ value, hint, isLarge = false, ...fieldProps }) {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const { cents } = parseAmount(value, { allowZero: true });
  const currencySymbol = (
    <AppText variant={isLarge ? 'title' : 'subtitle'} color="textSecondary">
      {t('common.currencySymbol')}
    </AppText>
  );
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={t('common.amountPlaceholder')}
      value={value}
      hint={cents === undefined ? hint : formatMoney(cents)}
      leading={value.includes('$') ? null : currencySymbol}
      style={isLarge && typography.display}
      {...fieldProps}
    />
  );
}
