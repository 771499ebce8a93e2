import { countMonthsBetween, getMonthKey, getMonthRange } from '@sobrou/domain/dates';
import {
  computeMonthlyPaceCents,
  estimateFinishMonth,
  MAX_FORECAST_YEARS,
  stepMonthlyCents,
} from '@sobrou/domain/dreams/forecast';
import { computeInstallment } from '@sobrou/domain/dreams/plan';
import { formatAmount, parseAmount } from '@sobrou/domain/money';
import { useState } from 'react';
import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { AmountField } from '../inputs/AmountField.js';
import { useDreamUpdate } from './useDreamUpdate.js';

export function WhatIfCard({ dream }) {
  const { t, formatMonth } = useTranslation();
  const today = useToday();
  const applyPatch = useDreamUpdate(dream.id);
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');
  const [typedAmount, setTypedAmount] = useState(null);

  const defaultCents =
    computeInstallment(dream, today)?.monthlyCents ?? computeMonthlyPaceCents(dream, today);
  const amount = typedAmount ?? (defaultCents && !areAmountsHidden ? formatAmount(defaultCents) : '');
  const { cents = 0, error } = parseAmount(amount, { allowZero: true });
  const finishMonthKey = cents > 0 ? estimateFinishMonth(dream, cents, today) : null;
  const delayMonthCount =
    finishMonthKey && dream.targetDate && countMonthsBetween(getMonthKey(dream.targetDate), finishMonthKey);

  function describeResult() {
    if (cents === 0) return t('dreams.whatIf.prompt');
    if (!finishMonthKey) return t('dreams.whatIf.outOfRange', { years: MAX_FORECAST_YEARS });
    return t('dreams.whatIf.finish', { month: formatMonth(finishMonthKey, 'monthAndYear') });
  }

  const stepAmount = (direction) => setTypedAmount(formatAmount(stepMonthlyCents(cents, direction)));
  const applyDate = () =>
    applyPatch({ targetDate: getMonthRange(finishMonthKey).endDate }, t('dreams.whatIf.applied'));

  // The result is above the field, where the keyboard cannot cover it.
  return (
    <SectionCard title={t('dreams.whatIf.title')} testID="dream-what-if">
      <Column gap="xs" role="status" aria-live="polite">
        <AppText variant={cents > 0 ? 'subtitle' : 'body'} color={cents > 0 ? 'primary' : 'textSecondary'}>
          {describeResult()}
        </AppText>
        {delayMonthCount === null ? null : (
          <AppText variant="small" color="textSecondary">
            {delayMonthCount === 0
              ? t('dreams.whatIf.onTime')
              : t(`dreams.whatIf.${delayMonthCount < 0 ? 'early' : 'late'}`, {
                  count: Math.abs(delayMonthCount),
                })}
          </AppText>
        )}
      </Column>
      <AmountField
        label={t('dreams.whatIf.amount')}
        value={amount}
        error={error && error !== 'empty' ? t(`common.amountErrors.${error}`) : undefined}
        onChange={setTypedAmount}
        selectTextOnFocus
        trailing={
          <Row gap="xs">
            <IconOnlyButton
              icon="remove"
              label={t('dreams.whatIf.decrease')}
              onPress={() => stepAmount(-1)}
            />
            <IconOnlyButton icon="add" label={t('dreams.whatIf.increase')} onPress={() => stepAmount(1)} />
          </Row>
        }
      />
      {finishMonthKey && delayMonthCount !== 0 ? (
        <Button variant="tinted" label={t('dreams.whatIf.apply')} onPress={applyDate} />
      ) : null}
    </SectionCard>
  );
}
