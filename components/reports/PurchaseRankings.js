import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Money } from '../common/Money.js';

const RANKINGS = [
  { name: 'stores', idField: 'storeId', titleField: 'storeName', routeName: 'StoreReceipts' },
  { name: 'products', idField: 'productId', titleField: 'cleanName', routeName: 'ProductPrices' },
];

/** The top stores and top products of `rankings`, a result of `purchaseRankingsQuery`. */
export function PurchaseRankings({ rankings }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return RANKINGS.map(({ name, idField, titleField, routeName }) => (
    <SectionCard key={name} title={t(`reports.${name}.title`)} testID={`top-${name}`}>
      <AppText variant="small" color="textSecondary">
        {t(rankings[name].length > 0 ? `reports.${name}.basis` : `reports.${name}.empty`)}
      </AppText>
      <RowGroup>
        {rankings[name].map((row) => (
          <ListRow
            key={row[idField]}
            title={row[titleField]}
            subtitle={t('history.purchaseCount', { count: row.receiptCount })}
            trailing={<Money cents={row.totalCents} />}
            onPress={() => navigation.navigate(routeName, { [idField]: row[idField] })}
          />
        ))}
      </RowGroup>
    </SectionCard>
  ));
}
