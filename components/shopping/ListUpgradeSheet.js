import { useTranslation } from '../../hooks/useTranslation.js';
import { UpgradeCard } from '../cards/UpgradeCard.js';
import { Sheet } from '../modals/Sheet.js';

export function ListUpgradeSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('shopping.featureName')} onClose={onClose}>
      <UpgradeCard feature="shoppingLists" onNavigate={onClose} />
    </Sheet>
  );
}
