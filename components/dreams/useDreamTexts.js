import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Returns the phrases that describe the date and progress of `dream`. */
export function useDreamTexts(dream) {
  const { t, formatDate } = useTranslation();
  const formatMoney = useMoneyFormat();
  const dateKey = dream.isOverdue ? 'dreams.date.overdue' : 'dreams.date.due';
  return {
    dateText: dream.targetDate ? t(dateKey, { date: formatDate(dream.targetDate) }) : t('dreams.date.none'),
    percentText: `${dream.percent}%`,
    targetText: t('dreams.ofTarget', { amount: formatMoney(dream.targetAmountCents) }),
    remainingText:
      dream.excessCents > 0
        ? t('dreams.excess', { amount: formatMoney(dream.excessCents) })
        : t('dreams.remaining', { amount: formatMoney(dream.remainingCents) }),
  };
}
