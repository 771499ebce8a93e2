import { parseAmount } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { EntryTypeField } from './EntryTypeField.js';

/** Asks for a positive or negative balance, and calls `saveBalance(store, { type, amountCents, today })`. */
export function BalanceSheet({ title, explanation, allowZero = false, saveBalance, onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useForm({ defaultValues: { type: 'income', amount: '' } });
  const submitBalance = ({ type, amount }) =>
    saveBalance(store, { type, amountCents: parseAmount(amount, { allowZero }).cents, today });
  return (
    <FormSheet title={title} form={form} onSubmit={submitBalance} onClose={onClose}>
      <AppText color="textSecondary">{explanation}</AppText>
      <AmountFormField
        control={form.control}
        allowZero={allowZero}
        label={t('transactions.fields.amount')}
        isLarge
        autoFocus
      />
      <FormField component={EntryTypeField} control={form.control} name="type" isOpeningBalance />
    </FormSheet>
  );
}
