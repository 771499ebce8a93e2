import { useTranslation } from '../../hooks/useTranslation.js';
import { createOpeningBalance } from '../../services/repositories/openingBalance.js';
import { BalanceSheet } from './BalanceSheet.js';

export function OpeningBalanceSheet({ onClose }) {
  const { title, explanation } = useTranslation().t('transactions.openingBalance');
  return (
    <BalanceSheet
      title={title}
      explanation={explanation}
      saveBalance={createOpeningBalance}
      onClose={onClose}
    />
  );
}
