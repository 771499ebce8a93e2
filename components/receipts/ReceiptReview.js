import { useState } from 'react';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { ErrorNotice, Notice } from '../common/Notice.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { CheckboxField } from '../inputs/CheckboxField.js';
import { ReceiptCategoryCard } from './ReceiptCategoryCard.js';
import { ReceiptItemList } from './ReceiptItemList.js';

function AttachOffer({ expense, isAccepted, onChange }) {
  const { t, formatDate } = useTranslation();
  const message = t('receipts.preview.attachOffer', {
    date: formatDate(expense.date),
    note: expense.note && ` (${expense.note})`,
  });
  return (
    <Notice icon="link" message={message} testID="attach-offer">
      <CheckboxField label={t('receipts.preview.attach')} value={isAccepted} onChange={onChange} />
    </Notice>
  );
}

/** Installments keep their own amounts; a single expense takes `totalCents`. */
function TotalOnlyNotice({ expense, totalCents }) {
  const { t } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  const isAmountReplaced = expense.installmentCount === null && expense.amountCents !== totalCents;
  const sentences = [
    t('receipts.preview.attachesToTotal', { amount: formatVisibleMoney(expense.amountCents) }),
    isAmountReplaced && t('receipts.preview.replacesAmount', { amount: formatVisibleMoney(totalCents) }),
  ];
  return <Notice icon="link" message={sentences.filter(Boolean).join(' ')} />;
}

/** The preview of a ready receipt. `onConfirm` receives `{ categoryId, isCategoryChanged, attachedExpenseId }`. */
export function ReceiptReview({ pending, isConfirming, error, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { scansLeft } = useEntitlements();
  const [chosenCategoryId, setChosenCategoryId] = useState(null);
  const [isAttachAccepted, setIsAttachAccepted] = useState(true);
  const { receipt, totalOnlyExpense, matchingExpense, defaultCategoryId } = pending;
  const attachedExpense = isAttachAccepted ? matchingExpense : null;
  const initialCategoryId = (totalOnlyExpense ?? attachedExpense)?.categoryId ?? defaultCategoryId;
  const categoryId = chosenCategoryId ?? initialCategoryId;
  const choices = {
    categoryId,
    isCategoryChanged: categoryId !== initialCategoryId,
    attachedExpenseId: attachedExpense?.id,
  };
  const scanCost =
    scansLeft === 0
      ? t('receipts.preview.noScansLeft')
      : t('receipts.preview.scanCost', { count: scansLeft });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Row align="stretch">
        <Button
          flex={1}
          variant="neutral"
          label={t('common.cancel')}
          disabled={isConfirming}
          onPress={onCancel}
        />
        <Button
          flex={2}
          icon="checkmark-circle"
          label={t('common.confirm')}
          isLoading={isConfirming}
          testID="confirm-receipt"
          onPress={() => onConfirm(choices)}
        />
      </Row>
      <AppText variant="caption" color="textSecondary" align="center">
        {attachedExpense ? `${t('receipts.preview.attaches')} · ${scanCost}` : scanCost}
      </AppText>
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('receipts.preview.title')} />}
      footer={footer}
      isScrollable={false}
      testID="receipt-preview"
    >
      <ReceiptItemList receipt={receipt}>
        {matchingExpense ? (
          <AttachOffer
            expense={matchingExpense}
            isAccepted={isAttachAccepted}
            onChange={setIsAttachAccepted}
          />
        ) : null}
        {totalOnlyExpense ? (
          <TotalOnlyNotice expense={totalOnlyExpense} totalCents={receipt.totalCents} />
        ) : null}
        <ReceiptCategoryCard categoryId={categoryId} onChange={setChosenCategoryId} />
      </ReceiptItemList>
    </Screen>
  );
}
