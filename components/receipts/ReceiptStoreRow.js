import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';

/** The store's name or nickname and the printed date and time. `children` end the row. */
export function ReceiptStoreRow({ receipt, children }) {
  const { t, formatDate } = useTranslation();
  return (
    <Row>
      <IconDisc icon="storefront" size={48} />
      <Column flex={1} gap="none">
        <AppText role="heading" variant="title" testID="receipt-store">
          {receipt.nickname ?? receipt.storeName}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('receipts.issuedAt', { date: formatDate(receipt.date), time: receipt.issuedAt.slice(11, 16) })}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
