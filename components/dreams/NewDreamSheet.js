import { formatAmount, parseAmountCents } from '@sobrou/domain/money';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createDream } from '../../services/repositories/dreams.js';
import { emergencyFundQuery } from '../../services/repositories/dreamsProposals.js';
import { ACCENT_COLORS } from '../../utils/theme.js';
import { Notice } from '../common/Notice.js';
import { AmountFormField } from '../inputs/AmountFormField.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { FormSheet } from '../modals/FormSheet.js';
import { DreamFields, parseDreamValues } from './DreamFields.js';
import { DREAM_SUGGESTIONS } from './suggestions.js';
import { useInstallmentHint } from './useInstallmentHint.js';

const BLANK_VALUES = { title: '', targetAmount: '', icon: 'star', color: ACCENT_COLORS.indigo };

function NewDreamForm({ initialSuggestionKey, emergencyFund, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const today = useToday();
  const [suggestionKey, setSuggestionKey] = useState(initialSuggestionKey);

  function getSuggestedValues(key) {
    if (!key) return BLANK_VALUES;
    const targetAmount =
      key === 'emergencyFund' && emergencyFund ? formatAmount(emergencyFund.targetCents) : '';
    return { ...DREAM_SUGGESTIONS[key], title: t(`dreams.suggestions.${key}`), targetAmount };
  }

  const form = useForm({
    defaultValues: { ...getSuggestedValues(initialSuggestionKey), initialAmount: '', targetDate: null },
  });
  const { control } = form;
  const [targetAmount, initialAmount, targetDate] = useWatch({
    control,
    name: ['targetAmount', 'initialAmount', 'targetDate'],
  });
  const initialAmountCents = parseAmountCents(initialAmount) ?? 0;
  const dateHint = useInstallmentHint({
    targetAmountCents: parseAmountCents(targetAmount),
    targetDate,
    netCents: initialAmountCents,
    thisMonthCents: 0,
  });

  /** Replaces the previous suggestion's values and keeps those that the user changed. */
  function applySuggestion(key) {
    const previousValues = getSuggestedValues(suggestionKey);
    for (const [name, value] of Object.entries(getSuggestedValues(key))) {
      if (['', previousValues[name]].includes(form.getValues(name))) {
        form.setValue(name, value, { shouldValidate: value !== '' });
      }
    }
    setSuggestionKey(key);
  }

  const options = Object.entries(DREAM_SUGGESTIONS).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`dreams.suggestions.${value}`),
  }));
  const emergencyFundMessage = emergencyFund
    ? t('dreams.editor.emergencyFund', {
        average: formatMoney(emergencyFund.averageCents),
        amount: formatMoney(emergencyFund.targetCents),
      })
    : t('dreams.editor.emergencyFundUnknown');

  return (
    <FormSheet
      form={form}
      title={t('dreams.editor.create')}
      submitLabel={t('dreams.editor.submit')}
      onSubmit={(values) => createDream(store, { ...parseDreamValues(values), initialAmountCents }, today)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('dreams.editor.suggestions')}
        options={options}
        value={suggestionKey}
        onChange={applySuggestion}
      />
      {suggestionKey === 'emergencyFund' ? <Notice icon="bulb" message={emergencyFundMessage} /> : null}
      <DreamFields control={control} dateHint={dateHint}>
        <AmountFormField
          control={control}
          name="initialAmount"
          allowZero
          isOptional
          label={t('dreams.editor.initialAmount')}
        />
      </DreamFields>
    </FormSheet>
  );
}

export function NewDreamSheet({ suggestionKey, onClose }) {
  const { data, isLoading } = useLiveQuery(emergencyFundQuery, { today: useToday() });
  if (isLoading) return null;
  return <NewDreamForm initialSuggestionKey={suggestionKey} emergencyFund={data} onClose={onClose} />;
}
