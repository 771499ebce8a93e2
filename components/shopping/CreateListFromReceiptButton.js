import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { createListFromReceipt } from '../../services/repositories/shoppingLists.js';
import { Button } from '../buttons/Button.js';
import { ErrorNotice } from '../common/Notice.js';
import { ListUpgradeSheet } from './ListUpgradeSheet.js';

export function CreateListFromReceiptButton({ receiptId }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t } = useTranslation();
  const canCreate = useEntitlements().canUse('shoppingLists');
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const creation = useAsyncAction(async () => {
    navigation.navigate('ShoppingList', { listId: await createListFromReceipt(store, receiptId) });
  });
  return (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        variant="tinted"
        icon="list"
        label={t('shopping.fromReceipt.action')}
        isLoading={creation.isPending}
        onPress={canCreate ? creation.run : () => setIsUpgradeOpen(true)}
      />
      {isUpgradeOpen ? <ListUpgradeSheet onClose={() => setIsUpgradeOpen(false)} /> : null}
    </>
  );
}
