import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { linkableReceiptsQuery } from '../../services/repositories/transactionEditor.js';
import { Button } from '../buttons/Button.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { Money } from '../common/Money.js';
import { Notice } from '../common/Notice.js';
import { Sheet } from '../modals/Sheet.js';

/** Links an expense to a recorded receipt, as when a purchase was paid in two ways. Hidden without receipts. */
export function ReceiptLinkField({ date, value, onChange }) {
  const { t, formatDate } = useTranslation();
  const { data: receipts = [] } = useLiveQuery(linkableReceiptsQuery, { date });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectReceipt(receiptId) {
    setIsSheetOpen(false);
    onChange(receiptId);
  }

  if (value) {
    return (
      <Notice icon="link" message={t('transactions.receiptLink.hint')}>
        <Button variant="text" label={t('transactions.receiptLink.remove')} onPress={() => onChange(null)} />
      </Notice>
    );
  }
  if (receipts.length === 0) return null;
  return (
    <>
      <Button
        variant="tinted"
        icon="link"
        label={t('transactions.receiptLink.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <Sheet title={t('transactions.receiptLink.action')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {receipts.map((receipt) => (
              <ListRow
                key={receipt.id}
                icon="receipt"
                title={receipt.storeName}
                subtitle={formatDate(receipt.date)}
                trailing={<Money cents={receipt.totalCents} />}
                onPress={() => selectReceipt(receipt.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      ) : null}
    </>
  );
}
