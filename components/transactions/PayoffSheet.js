import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { UNDO_WINDOW_MS } from '../../services/database/localStore.js';
import { listIds } from '../../services/database/tables.js';
import { payOffInstallments, rescheduleInstallments } from '../../services/repositories/series.js';
import { AppText } from '../common/AppText.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { DateField } from '../inputs/DateField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';

/** Records the early payment of a result of `remainingInstallmentsQuery`. */
export function PayoffSheet({ installments, totalCents, onPaid, onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: { amount: formatAmount(totalCents), date: today } });
  const count = installments.length;

  const undoPayoff = () =>
    rescheduleInstallments(store, installments).catch(() => showSnackbar(t('common.undoFailed')));

  async function submitPayoff({ amount, date }) {
    await payOffInstallments(store, listIds(installments), { amountCents: parseAmountCents(amount), date });
    showSnackbar(t('transactions.payoff.result', { count }), {
      durationMs: UNDO_WINDOW_MS,
      action: { label: t('common.undo'), onPress: undoPayoff },
    });
    onPaid();
  }

  return (
    <FormSheet
      title={t('transactions.payoff.action', { count })}
      submitLabel={t('common.confirm')}
      form={form}
      onSubmit={submitPayoff}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('transactions.payoff.explanation', { count })}</AppText>
      <AmountFormField
        control={form.control}
        validateCents={(cents) => cents >= count || t('transactions.schedule.tooManyError')}
        label={t('transactions.payoff.amount')}
        selectTextOnFocus
        isLarge
      />
      <FormField
        component={DateField}
        control={form.control}
        name="date"
        label={t('transactions.payoff.date')}
        maxDate={today}
      />
    </FormSheet>
  );
}
