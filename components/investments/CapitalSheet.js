import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useForm } from 'react-hook-form';
import { useProfile, useSession } from '../../contexts/SessionContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateProfile } from '../../services/repositories/profile.js';
import { AppText } from '../common/AppText.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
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
      <AmountFormField
        control={form.control}
        allowZero
        isOptional
        label={t('investments.currentValue')}
        isLarge
        autoFocus
      />
    </FormSheet>
  );
}
