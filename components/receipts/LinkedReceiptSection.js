import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { receiptQuery } from '../../services/repositories/receipts.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { RowGroup } from '../cards/ListRow.js';
import { Notice } from '../common/Notice.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { ReceiptItemRow } from './ReceiptItemRow.js';
import { ReceiptStoreRow } from './ReceiptStoreRow.js';
import { ReceiptTotals } from './ReceiptTotals.js';

const MAX_VISIBLE_ITEMS = 8;

function LinkedReceiptCard({ receipt }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const count = receipt.items.length;
  return (
    <Card testID="linked-receipt">
      <ReceiptStoreRow receipt={receipt} />
      <RowGroup>
        {receipt.items.slice(0, MAX_VISIBLE_ITEMS).map((item) => (
          <ReceiptItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
      <Button
        variant="tinted"
        label={count > MAX_VISIBLE_ITEMS ? t('receipts.openAllItems', { count }) : t('receipts.openReceipt')}
        onPress={() => navigation.navigate('Receipt', { receiptId: receipt.id })}
      />
      <Divider bold />
      <ReceiptTotals receipt={receipt} />
    </Card>
  );
}

/** An expense's receipt with its first items, read-only, for use inside a ScrollView. */
export function LinkedReceiptSection({ receiptId }) {
  const { t } = useTranslation();
  const query = useLiveQuery(receiptQuery, { receiptId });
  return (
    <QueryBoundary query={query}>
      {(receipt) =>
        receipt ? <LinkedReceiptCard receipt={receipt} /> : <Notice message={t('receipts.notDownloaded')} />
      }
    </QueryBoundary>
  );
}
