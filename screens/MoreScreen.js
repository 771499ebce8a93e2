import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function MoreScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader icon="person" title={t('common.tabs.More')} />} />;
}
