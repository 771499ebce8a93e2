import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@sobrou/domain/dates';
import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { parseQrCode } from '@sobrou/domain/nfce/qrCode';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { recordTotalOnly } from '../../services/repositories/totalOnlyExpenses.js';
import { CategoryField } from '../categories/CategoryField.js';
import { Notice } from '../common/Notice.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { DateField } from '../inputs/DateField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';

function buildDefaultValues({ rawUrl, receipt, scannedAt, defaultCategoryId }) {
  const { totalCents, date } = receipt ?? parseQrCode(rawUrl);
  return {
    amount: totalCents ? formatAmount(totalCents) : '',
    date: date ?? toCalendarDate(scannedAt),
    categoryId: defaultCategoryId,
  };
}

/** Records a pending receipt's amount as an ordinary expense, then returns to Home. */
export function TotalOnlySheet({ pending, onClose }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: buildDefaultValues(pending) });

  async function saveExpense({ amount, date, categoryId }) {
    const note = pending.storeName ?? '';
    await recordTotalOnly(store, pending.accessKey, {
      amountCents: parseAmountCents(amount),
      date,
      categoryId,
      note,
    });
    showSnackbar(t('receipts.totalOnly.recorded'));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <FormSheet title={t('receipts.totalOnly.action')} form={form} onSubmit={saveExpense} onClose={onClose}>
      <AmountFormField
        control={form.control}

        label={t('receipts.totalOnly.amount')}
        isLarge
        autoFocus
      />
      <FormField
        component={DateField}
        control={form.control}
        name="date"
        rules={{ required: t('common.chooseDate') }}
        label={t('receipts.totalOnly.date')}
      />
      <FormField component={CategoryField} control={form.control} name="categoryId" kind="expense" />
      <Notice message={t('receipts.totalOnly.explanation')} />
    </FormSheet>
  );
}
