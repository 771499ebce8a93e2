import { SectionCard } from '../components/cards/SectionCard.js';
import { AppText } from '../components/common/AppText.js';
import { IconDisc } from '../components/common/IconDisc.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useTranslation } from '../hooks/useTranslation.js';

const ICONS_BY_TOPIC = {
  shared: 'people-outline',
  notShared: 'eye-off-outline',
  personal: 'lock-closed-outline',
  portal: 'document-text-outline',
  location: 'location-outline',
  deletion: 'trash-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.routes.Privacy')} />}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <SectionCard
          key={topic}
          title={t(`account.privacy.${topic}.title`)}
          accessory={<IconDisc icon={icon} />}
        >
          <AppText variant="paragraph">{t(`account.privacy.${topic}.body`)}</AppText>
        </SectionCard>
      ))}
    </Screen>
  );
}
