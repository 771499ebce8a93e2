import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useProfile, useSession } from '../../contexts/SessionContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateProfile } from '../../services/repositories/profile.js';
import { AppText } from '../common/AppText.js';
import { AmountField, createAmountRules } from '../inputs/AmountField.js';
import { FormField } from '../inputs/FormField.js';
import { FormSheet } from '../modals/FormSheet.js';

/** Edits the Profile's available capital. An empty amount is zero. */
export function CapitalSheet({ onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { availableCapitalCents } = useProfile();
  const form = useForm({
    defaultValues: { amount: availableCapitalCents ? formatAmount(availableCapitalCents) : '' },
  });
  const submitCapital = ({ amount }) =>
    updateProfile(store, { availableCapitalCents: parseAmountCents(amount) ?? 0 });
  return (
    <FormSheet
      title={t('investments.capital.title')}
      form={form}
      onSubmit={submitCapital}
      onClose={onClose}
      testID="capital-sheet"
    >
      <AppText color="textSecondary">{t('investments.capital.explanation')}</AppText>
      <FormField
        component={AmountField}
        control={form.control}
        name="amount"
        rules={createAmountRules(t, { allowZero: true, isOptional: true })}
        label={t('investments.currentValue')}
        isLarge
        autoFocus
      />
    </FormSheet>
  );
}
