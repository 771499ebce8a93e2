import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../cards/ListRow.js';
import { Money } from '../common/Money.js';

function describeEntry(entry, t) {
  if (entry.isOpeningBalance) return [t('transactions.openingBalance.title')];
  const seriesLabel = entry.installmentCount
    ? `${entry.installmentNumber}/${entry.installmentCount}`
    : t('transactions.recurring');
  return [
    entry.storeName,
    entry.note,
    entry.categoryName,
    entry.seriesId && seriesLabel,
    entry.receiptId && t('transactions.scanned'),
  ].filter(Boolean);
}

/** A row of `buildEntriesSql` that opens its editor. `dateLabel` is for lists without day headings. */
export function EntryRow({ entry, dateLabel, testID = 'entry-row' }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [title, ...details] = new Set(describeEntry(entry, t));
  return (
    <ListRow
      icon={entry.isOpeningBalance ? 'flag' : entry.categoryIcon}
      color={entry.isOpeningBalance ? undefined : entry.categoryColor}
      title={title}
      subtitle={[dateLabel, ...details].filter(Boolean).join(' · ')}
      trailing={<Money cents={entry.amountCents} type={entry.type} />}
      onPress={() => navigation.navigate('TransactionEditor', { transactionId: entry.id })}
      testID={testID}
    />
  );
}
