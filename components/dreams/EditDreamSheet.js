import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { pickChangedFields } from '../../services/database/tables.js';
import { updateDream } from '../../services/repositories/dreams.js';
import { FormSheet } from '../modals/FormSheet.js';
import { DreamFields, parseDreamValues } from './DreamFields.js';
import { useInstallmentHint } from './useInstallmentHint.js';

export function EditDreamSheet({ dream, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const today = useToday();
  // Only edited fields are saved, which keeps another device's edit that arrives while the sheet is open.
  const [originalDream] = useState(dream);
  const { title, targetAmountCents, targetDate, icon, color } = originalDream;
  const form = useForm({
    defaultValues: { title, targetAmount: formatAmount(targetAmountCents), targetDate, icon, color },
  });
  const [draftAmount, draftDate] = useWatch({ control: form.control, name: ['targetAmount', 'targetDate'] });
  const dateHint = useInstallmentHint({
    ...dream,
    targetAmountCents: parseAmountCents(draftAmount),
    targetDate: draftDate,
  });
  const saveChanges = (values) =>
    updateDream(store, dream.id, pickChangedFields(originalDream, parseDreamValues(values)), today);

  return (
    <FormSheet form={form} title={t('dreams.editor.edit')} onSubmit={saveChanges} onClose={onClose}>
      <DreamFields control={form.control} dateHint={dateHint} />
    </FormSheet>
  );
}
