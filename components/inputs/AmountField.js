import { formatMoney, parseAmount } from '@sobrou/domain/money';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { TextField } from './TextField.js';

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
