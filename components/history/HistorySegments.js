import { useNavigation } from '@react-navigation/native';
import { formatAddress } from '@sobrou/domain/geo/address';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RowCard } from '../cards/RowCard.js';
import { Money } from '../common/Money.js';
import { ChipGroup } from '../inputs/ChipGroup.js';
import { ProductHistory } from './ProductHistory.js';
import { PurchaseList } from './PurchaseList.js';

const SEGMENTS = [
  { value: 'store', icon: 'storefront' },
  { value: 'product', icon: 'pricetag' },
];

function StoreRow({ row }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const summary = t('history.purchaseSummary', { count: row.receiptCount, date: formatDate(row.lastDate) });
  // The street distinguishes the branches of a chain.
  const [street] = formatAddress(row.storeAddress).split(',');
  return (
    <RowCard
      title={row.storeName}
      subtitle={`${street}\n${summary}`.trim()}
      trailing={<Money cents={row.totalCents} />}
      onPress={() => navigation.navigate('StoreReceipts', { storeId: row.storeId })}
      testID="history-store"
    />
  );
}

/** By store and By product. `stores` is a non-empty result of `storeHistoryQuery`. */
export function HistorySegments({ stores }) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const [segment, setSegment] = useState('store');
  return (
    <>
      <View style={{ padding: spacing.lg, paddingBottom: spacing.md }}>
        <ChipGroup
          isSegmented
          isLabelHidden
          label={t('history.segments.label')}
          options={SEGMENTS.map((option) => ({ ...option, label: t(`history.segments.${option.value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'store' ? (
        <PurchaseList rows={stores} rowComponent={StoreRow} idField="storeId" />
      ) : (
        <ProductHistory />
      )}
    </>
  );
}
