import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function TransactionsScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader icon="receipt" title={t('common.tabs.Transactions')} />} />;
}
