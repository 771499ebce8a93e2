import { useOpenScanner } from '../../hooks/useOpenScanner.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { EmptyState } from '../common/EmptyState.js';

export function NoPurchasesCard() {
  const { t } = useTranslation();
  const openScanner = useOpenScanner();
  return (
    <Card>
      <EmptyState
        icon="time"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('home.scanReceipt'), icon: 'qr-code', onPress: openScanner }}
      />
    </Card>
  );
}
