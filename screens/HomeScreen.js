import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  return <Screen testID="home-balance" header={<ScreenHeader icon="home" title={t('common.tabs.Home')} />} />;
}
