import { getMonthRange } from '@sobrou/domain/dates';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateDream } from '../../services/repositories/dreams.js';
import { DateField } from '../inputs/DateField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { useInstallmentHint } from './useInstallmentHint.js';

/** Asks for a date, starting from the end of `proposedMonthKey` unless that is null. */
export function TargetDateSheet({ dream, proposedMonthKey, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    defaultValues: { targetDate: proposedMonthKey && getMonthRange(proposedMonthKey).endDate },
  });
  const targetDate = useWatch({ control: form.control, name: 'targetDate' });
  const hint = useInstallmentHint({ ...dream, targetDate });
  return (
    <FormSheet
      form={form}
      title={t('dreams.date.question')}
      onSubmit={(patch) => updateDream(store, dream.id, patch, today)}
      onClose={onClose}
    >
      <FormField
        component={DateField}
        control={form.control}
        name="targetDate"
        rules={{ required: t('dreams.date.required') }}
        label={t('dreams.date.label')}
        hint={hint}
        minDate={today}
      />
    </FormSheet>
  );
}
