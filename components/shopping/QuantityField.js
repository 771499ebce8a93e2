import { formatQuantityNumber, parseQuantity, stepQuantity } from '@sobrou/domain/lists/listItems';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { TextField } from '../inputs/TextField.js';

/** `value` is the text as typed; the buttons step it by the usual amount of `unit`. */
export function QuantityField({ unit, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const stepValue = (direction) =>
    onChange(formatQuantityNumber(stepQuantity(parseQuantity(value) ?? 0, unit, direction)));
  return (
    <TextField
      label={t('shopping.item.quantity')}
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      onChange={onChange}
      trailing={
        <>
          <IconOnlyButton icon="remove" label={t('shopping.item.decrease')} onPress={() => stepValue(-1)} />
          <IconOnlyButton icon="add" label={t('shopping.item.increase')} onPress={() => stepValue(1)} />
        </>
      }
      {...fieldProps}
    />
  );
}
