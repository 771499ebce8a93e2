import { computeInstallment } from '@sobrou/domain/dreams/plan';
import { computeProgress } from '@sobrou/domain/dreams/progress';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Describes the monthly amount that the unsaved `draft` needs; undefined while it has no plan. */
export function useInstallmentHint(draft) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const today = useToday();
  if (draft.targetAmountCents === null) return undefined;
  const installment = computeInstallment({ ...draft, ...computeProgress(draft, today) }, today);
  if (!installment) return undefined;
  return t('dreams.editor.installment', { amount: formatMoney(installment.monthlyCents) });
}
