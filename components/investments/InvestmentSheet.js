import { COLLECTIONS } from '@sobrou/domain/collections';
import { formatAmount, parseAmount } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import { deleteInvestment, saveInvestment } from '../../services/repositories/investments.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { FormField, createRequiredRules } from '../inputs/FormField.js';
import { TextField } from '../inputs/TextField.js';
import { FormSheet } from '../modals/FormSheet.js';
import { ICONS_BY_KIND } from './kindIcons.js';

const FIELDS = COLLECTIONS.investments.fields;

/** Edits `investment`, or creates one when it is an empty object. */
export function InvestmentSheet({ investment, onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const removeWithUndo = useUndoableRemoval();
  const { id, name = '', kind = 'savings', currentValueCents } = investment;
  const form = useForm({ defaultValues: { name, kind, amount: id ? formatAmount(currentValueCents) : '' } });

  function submitInvestment({ amount, ...values }) {
    const { cents } = parseAmount(amount, { allowZero: true });
    return saveInvestment(store, investment, { ...values, currentValueCents: cents, today });
  }
  const removeInvestment = () =>
    removeWithUndo(t('investments.deleted'), (undoToken) => deleteInvestment(store, id, undoToken));

  return (
    <FormSheet
      title={t(id ? 'investments.edit' : 'investments.new')}
      form={form}
      onSubmit={submitInvestment}
      onDelete={id ? removeInvestment : undefined}
      onClose={onClose}
      testID="investment-sheet"
    >
      <FormField
        component={TextField}
        control={form.control}
        name="name"
        rules={createRequiredRules(t('investments.nameRequired'))}
        label={t('investments.name')}
        placeholder={t('investments.namePlaceholder')}
        maxLength={FIELDS.name.maxLength}
        autoFocus={!id}
      />
      <AmountFormField control={form.control} allowZero label={t('investments.currentValue')} />
      <FormField
        component={ChipGroup}
        control={form.control}
        name="kind"
        label={t('investments.kind')}
        options={FIELDS.kind.values.map((value) => ({
          value,
          icon: ICONS_BY_KIND[value],
          label: t(`investments.kinds.${value}`),
        }))}
      />
    </FormSheet>
  );
}
