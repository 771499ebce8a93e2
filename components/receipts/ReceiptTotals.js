import { computeBreakdown } from '@sobrou/domain/nfce/receiptAmounts';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';

function BreakdownRow({ label, ...moneyProps }) {
  return (
    <Row justify="space-between">
      <AppText color="textSecondary">{label}</AppText>
      <Money {...moneyProps} />
    </Row>
  );
}

/** The amount payable, and whatever makes it differ from the sum of the lines. */
export function ReceiptTotals({ receipt }) {
  const { t } = useTranslation();
  const { discountCents, totalCents } = receipt;
  const { subtotalCents, differenceCents } = computeBreakdown(receipt);
  return (
    <Column gap="xs">
      {discountCents > 0 || differenceCents !== 0 ? (
        <BreakdownRow label={t('receipts.subtotal')} cents={subtotalCents} testID="receipt-subtotal" />
      ) : null}
      {discountCents > 0 ? (
        <BreakdownRow
          label={t('receipts.discount')}
          cents={-discountCents}
          color="success"
          testID="receipt-discount"
        />
      ) : null}
      {differenceCents === 0 ? null : (
        <BreakdownRow
          label={t(differenceCents > 0 ? 'receipts.surcharge' : 'receipts.otherDeductions')}
          cents={differenceCents}
          testID="receipt-difference"
        />
      )}
      <Row justify="space-between" wrap>
        <AppText variant="title">{t('receipts.total')}</AppText>
        <Money cents={totalCents} variant="headline" color="primary" testID="receipt-total" />
      </Row>
    </Column>
  );
}
