import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { ReceiptStoreRow } from './ReceiptStoreRow.js';
import { ReceiptTotals } from './ReceiptTotals.js';
import { StoreNicknameSheet } from './StoreNicknameSheet.js';

export function StoreTotalsCard({ receipt }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { storeId, storeName, storeLegalName, storeAddress, nickname } = receipt;
  return (
    <Card>
      <ReceiptStoreRow receipt={receipt}>
        <IconOnlyButton
          icon="pencil"
          label={t('receipts.nickname.edit')}
          onPress={() => setIsRenaming(true)}
        />
      </ReceiptStoreRow>
      <AppText variant="caption" color="textSecondary">
        {`${storeLegalName}\n${storeAddress}`.trim()}
      </AppText>
      <Divider bold />
      <ReceiptTotals receipt={receipt} />
      {isRenaming ? (
        <StoreNicknameSheet
          storeId={storeId}
          storeName={storeName}
          nickname={nickname}
          onClose={() => setIsRenaming(false)}
        />
      ) : null}
    </Card>
  );
}
