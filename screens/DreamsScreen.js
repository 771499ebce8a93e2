import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function DreamsScreen() {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader icon="star" title={t('common.tabs.Dreams')} />} />;
}
