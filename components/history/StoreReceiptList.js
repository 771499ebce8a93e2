import { useNavigation } from '@react-navigation/native';
import { formatAddress } from '@sobrou/domain/geo/address';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RowCard } from '../cards/RowCard.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { Figure } from './Figure.js';
import { PurchaseList } from './PurchaseList.js';

function StoreReceiptRow({ row }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  return (
    <RowCard
      icon="receipt"
      title={formatDate(row.date)}
      subtitle={`${row.issuedAt.slice(11, 16)} · ${t('common.itemCount', { count: row.itemCount })}`}
      trailing={<Money cents={row.totalCents} />}
      onPress={() => navigation.navigate('Receipt', { receiptId: row.id })}
      testID="store-receipt"
    />
  );
}

/** `receipts` is a non-empty result of `storeReceiptsQuery`. */
export function StoreReceiptList({ receipts }) {
  const { t } = useTranslation();
  const [{ storeName, storeAddress }] = receipts;
  const totalCents = receipts.reduce((sum, receipt) => sum + receipt.totalCents, 0);
  const header = (
    <SectionCard title={storeName}>
      {storeAddress ? (
        <AppText variant="small" color="textSecondary">
          {formatAddress(storeAddress)}
        </AppText>
      ) : null}
      <Row wrap gap="sm">
        <Figure label={t('history.store.total', { count: receipts.length })}>
          <Money cents={totalCents} testID="store-total" />
        </Figure>
        <Figure label={t('history.store.average')}>
          <Money cents={Math.round(totalCents / receipts.length)} />
        </Figure>
      </Row>
    </SectionCard>
  );
  return <PurchaseList rows={receipts} rowComponent={StoreReceiptRow} header={header} />;
}
