import { useState } from 'react';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Notice } from '../common/Notice.js';
import { TotalOnlySheet } from './TotalOnlySheet.js';

/** Offers to record only the total of `pending`, or says that it is recorded. */
export function TotalOnlyButton({ pending }) {
  const { t } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { totalOnlyExpense } = pending;
  return (
    <>
      {totalOnlyExpense ? (
        <Notice
          tone="success"
          message={t('receipts.totalOnly.existing', {
            amount: formatVisibleMoney(totalOnlyExpense.amountCents),
          })}
        />
      ) : (
        <Button
          variant="tinted"
          icon="create-outline"
          label={t('receipts.totalOnly.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen ? <TotalOnlySheet pending={pending} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
