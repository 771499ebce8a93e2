import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { openingBalanceIdQuery } from '../../services/repositories/openingBalance.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { ErrorNotice } from '../common/Notice.js';
import { Sheet } from '../modals/Sheet.js';
import { BalanceAdjustmentSheet } from './BalanceAdjustmentSheet.js';
import { ExportRow } from './ExportRow.js';
import { OpeningBalanceSheet } from './OpeningBalanceSheet.js';

export function OptionsSheet({ onClose }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { store } = useSession();
  const [isCreatingBalance, setIsCreatingBalance] = useState(false);
  const [isAdjustingBalance, setIsAdjustingBalance] = useState(false);

  function openRoute(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  const { run: openOpeningBalance, error } = useAsyncAction(async () => {
    const transactionId = await openingBalanceIdQuery.run(store);
    if (transactionId) openRoute('TransactionEditor', { transactionId });
    else setIsCreatingBalance(true);
  });

  return (
    <Sheet title={t('transactions.options.title')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="pricetags"
          title={t('categories.title')}
          subtitle={t('transactions.options.categoriesHint')}
          onPress={() => openRoute('Categories')}
        />
        <ListRow
          icon="flag"
          title={t('transactions.openingBalance.title')}
          subtitle={t('transactions.options.openingBalanceHint')}
          onPress={openOpeningBalance}
        />
        <ListRow
          icon="swap-vertical"
          title={t('transactions.adjustment.title')}
          subtitle={t('transactions.options.adjustmentHint')}
          onPress={() => setIsAdjustingBalance(true)}
        />
        <ExportRow tableName="transactions" />
        <ExportRow tableName="receiptItems" />
      </RowGroup>
      <ErrorNotice error={error} />
      {isCreatingBalance ? <OpeningBalanceSheet onClose={onClose} /> : null}
      {isAdjustingBalance ? <BalanceAdjustmentSheet onClose={onClose} /> : null}
    </Sheet>
  );
}
