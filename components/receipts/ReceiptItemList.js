import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { VirtualList } from '../common/VirtualList.js';
import { ReceiptItemRow } from './ReceiptItemRow.js';
import { StoreTotalsCard } from './StoreTotalsCard.js';

function ItemCell({ item }) {
  const styles = useStyles();
  return (
    <View style={styles.cardSection}>
      <Divider bold />
      <ReceiptItemRow item={item} />
    </View>
  );
}

const renderItem = ({ item }) => <ItemCell item={item} />;
const getItemKey = ({ lineIndex }) => String(lineIndex);

/** A whole receipt as one virtualized list. `children` sit between its summary and its items. */
export function ReceiptItemList({ receipt, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const header = (
    <>
      <Column gap="lg" style={styles.summary}>
        <StoreTotalsCard receipt={receipt} />
        {children}
      </Column>
      <View style={[styles.cardSection, styles.cardTop]}>
        <AppText role="heading" variant="title">
          {t('common.itemCount', { count: receipt.items.length })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('receipts.itemsHint')}
        </AppText>
      </View>
    </>
  );
  return (
    <VirtualList
      testID="receipt-items"
      data={receipt.items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={[styles.cardSection, styles.cardBottom]} />}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  summary: { padding: spacing.lg },
  cardSection: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  cardTop: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.section,
    borderTopRightRadius: radius.section,
  },
  cardBottom: {
    height: radius.section,
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.section,
    borderBottomRightRadius: radius.section,
  },
}));
