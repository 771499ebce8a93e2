import { parseAmountCents } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createOpeningBalance } from '../../services/repositories/openingBalance.js';
import { AppText } from '../common/AppText.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { EntryTypeField } from './EntryTypeField.js';

export function OpeningBalanceSheet({ onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useForm({ defaultValues: { type: 'income', amount: '' } });
  const submitBalance = ({ type, amount }) =>
    createOpeningBalance(store, { type, amountCents: parseAmountCents(amount), today });
  return (
    <FormSheet
      title={t('transactions.openingBalance.title')}
      form={form}
      onSubmit={submitBalance}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('transactions.openingBalance.explanation')}</AppText>
      <AmountFormField
        control={form.control}

        label={t('transactions.fields.amount')}
        isLarge
        autoFocus
      />
      <FormField component={EntryTypeField} control={form.control} name="type" isOpeningBalance />
    </FormSheet>
  );
}
