import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { MissingReceipt } from '../components/receipts/MissingReceipt.js';
import { ReceiptItemList } from '../components/receipts/ReceiptItemList.js';
import { CreateListFromReceiptButton } from '../components/shopping/CreateListFromReceiptButton.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { receiptQuery } from '../services/repositories/receipts.js';

export default function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(receiptQuery, { receiptId: route.params.receiptId });
  return (
    <Screen
      header={<ScreenHeader title={t('receipts.title')} />}
      footer={query.data && <CreateListFromReceiptButton receiptId={route.params.receiptId} />}
      isScrollable={!query.data}
      testID="receipt-screen"
    >
      <QueryBoundary query={query}>
        {(receipt) => (receipt ? <ReceiptItemList receipt={receipt} /> : <MissingReceipt />)}
      </QueryBoundary>
    </Screen>
  );
}
