import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@sobrou/domain/nfce/receiptAmounts';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RowCard } from '../cards/RowCard.js';
import { UnitPrice } from './UnitPrice.js';

export function ProductPurchaseRow({ row }) {
  const navigation = useNavigation();
  const { formatDate } = useTranslation();
  return (
    <RowCard
      title={row.storeName}
      subtitle={`${formatDate(row.date)} · ${formatQuantity(row.quantity)} ${row.unit.toLowerCase()}`}
      trailing={<UnitPrice purchase={row} />}
      onPress={() => navigation.navigate('Receipt', { receiptId: row.receiptId })}
      testID="product-purchase"
    />
  );
}
