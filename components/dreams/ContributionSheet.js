import { suggestContributionCents } from '@sobrou/domain/dreams/plan';
import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import { removeContribution, saveContribution } from '../../services/repositories/dreamsContributions.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { Chip } from '../inputs/Chip.js';
import { DateField } from '../inputs/DateField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { ProgressPreview } from './ProgressPreview.js';

/** Edits `contribution`, or creates one when it is omitted. `kind` is `deposit` or `withdrawal`. */
export function ContributionSheet({ dream, kind, contribution, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const today = useToday();
  const removeWithUndo = useUndoableRemoval();

  const isWithdrawal = kind === 'withdrawal';
  const otherNetCents = dream.netCents - (contribution?.amountCents ?? 0);
  const fullCents = isWithdrawal ? otherNetCents : dream.targetAmountCents - otherNetCents;
  const defaultCents =
    contribution?.amountCents ?? (isWithdrawal ? null : suggestContributionCents(dream, today));
  const form = useForm({
    defaultValues: {
      amount: defaultCents ? formatAmount(defaultCents) : '',
      date: contribution?.date ?? today,
    },
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const amountCents = (parseAmountCents(amount) ?? 0) * (isWithdrawal ? -1 : 1);

  // An existing withdrawal can always be lowered, even while the Dream stays overdrawn.
  const withdrawalLimitCents = Math.max(otherNetCents, Math.abs(contribution?.amountCents ?? 0));
  const validateLimit = (cents) =>
    !isWithdrawal ||
    cents <= withdrawalLimitCents ||
    t('dreams.withdrawal.tooLarge', { amount: formatMoney(withdrawalLimitCents) });
  const deleteContribution = () =>
    removeWithUndo(t(`dreams.${kind}.deleted`), (undoToken) =>
      removeContribution(store, contribution, undoToken),
    );

  return (
    <FormSheet
      testID="contribution-sheet"
      form={form}
      title={t(`dreams.${kind}.${contribution ? 'edit' : 'create'}`)}
      submitLabel={contribution ? undefined : t(`dreams.${kind}.action`)}
      onSubmit={({ date }) =>
        saveContribution(store, { original: contribution, dreamId: dream.id, amountCents, date })
      }
      onDelete={contribution && deleteContribution}
      onClose={onClose}
    >
      <AmountFormField
        control={form.control}
        validateCents={validateLimit}
        label={t('dreams.contribution.amount')}
        autoFocus={!defaultCents}
        selectTextOnFocus
        isLarge
      />
      {fullCents > 0 ? (
        <Chip
          label={t(`dreams.${kind}.fullAmount`, { amount: formatMoney(fullCents) })}
          onPress={() => form.setValue('amount', formatAmount(fullCents), { shouldValidate: true })}
        />
      ) : null}
      <ProgressPreview dream={dream} netCents={otherNetCents + amountCents} />
      <FormField
        component={DateField}
        control={form.control}
        name="date"
        label={t('dreams.contribution.date')}
        maxDate={today}
      />
    </FormSheet>
  );
}
