import { COLLECTIONS } from '@sobrou/domain/collections';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { DateField } from '../inputs/DateField.js';
import { FormField } from '../inputs/FormField.js';
import { InstallmentFields } from './InstallmentFields.js';

const FREQUENCIES = COLLECTIONS.recurrenceRules.fields.frequency.values;

function RecurrenceFields({ control }) {
  const { t } = useTranslation();
  const validateEndDate = (endDate, { date }) =>
    !endDate || endDate >= date || t('transactions.schedule.endDateError');
  return (
    <>
      <FormField
        component={ChipGroup}
        control={control}
        name="frequency"
        label={t('transactions.schedule.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`transactions.schedule.frequencies.${value}`),
        }))}
        isSegmented
      />
      <FormField
        component={DateField}
        control={control}
        name="endDate"
        rules={{ validate: validateEndDate }}
        label={t('transactions.schedule.endDate')}
        isOptional
      />
    </>
  );
}

/** Turns an entry into installments or, unless it has a receipt, into a recurring one. */
export function ScheduleFields({ control, mode, hasReceipt }) {
  const { t } = useTranslation();
  const modes = hasReceipt ? ['once', 'installments'] : ['once', 'installments', 'recurring'];
  return (
    <>
      <FormField
        component={ChipGroup}
        control={control}
        name="scheduleMode"
        label={t('transactions.schedule.label')}
        options={modes.map((value) => ({ value, label: t(`transactions.schedule.modes.${value}`) }))}
        isSegmented
      />
      {mode === 'installments' ? <InstallmentFields control={control} /> : null}
      {mode === 'recurring' ? <RecurrenceFields control={control} /> : null}
    </>
  );
}
