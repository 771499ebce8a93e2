import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { acceptLeftoverOffer } from '../../services/repositories/dreamsProposals.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { FormSheet } from '../modals/FormSheet.js';
import { ProgressPreview } from './ProgressPreview.js';

export function LeftoverSheet({ offer, dreams, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const [selectedId, setSelectedId] = useState(dreams[0].id);
  const dream = dreams.find(({ id }) => id === selectedId) ?? dreams[0];
  const suggestAmount = ({ remainingCents }) => formatAmount(Math.min(offer.amountCents, remainingCents));
  const form = useForm({ defaultValues: { amount: suggestAmount(dream) } });
  const amountCents = parseAmountCents(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  function selectDream(dreamId) {
    setSelectedId(dreamId);
    if (form.getValues('amount') !== suggestAmount(dream)) return;
    form.reset({ amount: suggestAmount(dreams.find(({ id }) => id === dreamId)) });
  }

  async function acceptOffer() {
    await acceptLeftoverOffer(store, offer.monthKey, { dreamId: dream.id, amountCents, date: today });
    showSnackbar(t('dreams.leftover.result', { title: dream.title }));
  }

  return (
    <FormSheet
      testID="contribution-sheet"
      form={form}
      title={t('dreams.leftover.sheetTitle')}
      submitLabel={t('dreams.deposit.action')}
      onSubmit={acceptOffer}
      onClose={onClose}
    >
      <AmountFormField
        control={form.control}

        label={t('dreams.contribution.amount')}
        selectTextOnFocus
        isLarge
      />
      {dreams.length > 1 ? (
        <ChipGroup
          label={t('dreams.leftover.dream')}
          options={dreams.map(({ id, title, icon }) => ({ value: id, label: title, icon }))}
          value={dream.id}
          onChange={selectDream}
        />
      ) : null}
      <ProgressPreview dream={dream} netCents={dream.netCents + amountCents} />
    </FormSheet>
  );
}
