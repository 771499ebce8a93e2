import { useNavigation } from '@react-navigation/native';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { ScanAnotherButton } from './ScanAnotherButton.js';

export function DuplicateReceipt({ recorded: { transactionId, storeName, date, totalCents } }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  const lines = [
    storeName,
    `${formatDate(date)} · ${formatVisibleMoney(totalCents)}`,
    t('receipts.pending.noScanUsed'),
  ];
  return (
    <>
      <Card>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('receipts.status.duplicate.title')}
          message={lines.join('\n')}
        />
        <Button
          label={t('receipts.openExpense')}
          onPress={() => navigation.replace('TransactionEditor', { transactionId })}
        />
      </Card>
      <ScanAnotherButton />
    </>
  );
}
