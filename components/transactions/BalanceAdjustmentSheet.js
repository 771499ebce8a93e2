import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { adjustBalance } from '../../services/repositories/balanceAdjustment.js';
import { BalanceSheet } from './BalanceSheet.js';

export function BalanceAdjustmentSheet({ onClose }) {
  const { title, explanation, note, adjusted, unchanged } = useTranslation().t('transactions.adjustment');
  const showSnackbar = useSnackbar();

  async function saveBalance(store, balance) {
    const differenceCents = await adjustBalance(store, { ...balance, note });
    showSnackbar(differenceCents === 0 ? unchanged : adjusted);
  }

  return (
    <BalanceSheet
      allowZero
      title={title}
      explanation={explanation}
      saveBalance={saveBalance}
      onClose={onClose}
    />
  );
}
