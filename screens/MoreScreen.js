import { useState } from 'react';
import { AccountHeader } from '../components/account/AccountHeader.js';
import { LanguageCard } from '../components/account/LanguageCard.js';
import { RouteLinksCard } from '../components/account/RouteLinksCard.js';
import { SignOutDialog } from '../components/account/SignOutDialog.js';
import { Button } from '../components/buttons/Button.js';
import { Screen } from '../components/common/Screen.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useTranslation } from '../hooks/useTranslation.js';

const LINKS_BY_SECTION = {
  finances: [
    { routeName: 'Reports', icon: 'pie-chart-outline' },
    { routeName: 'Investments', icon: 'trending-up-outline' },
    { routeName: 'Categories', icon: 'pricetags-outline' },
  ],
  shopping: [
    { routeName: 'PurchaseHistory', icon: 'time-outline' },
    { routeName: 'ShoppingMap', icon: 'map-outline' },
  ],
  account: [
    { routeName: 'Plans', icon: 'sparkles-outline' },
    { routeName: 'Privacy', icon: 'shield-checkmark-outline' },
    { routeName: 'DataCredits', icon: 'library-outline' },
    { routeName: 'DeleteAccount', icon: 'trash-outline', tone: 'danger' },
  ],
};

export default function MoreScreen() {
  const { t } = useTranslation();
  const { extraSettings } = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<AccountHeader />} testID="more-screen">
      {Object.entries(LINKS_BY_SECTION).map(([section, links]) => (
        <RouteLinksCard key={section} title={t(`account.sections.${section}`)} links={links} />
      ))}
      <LanguageCard />
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={() => setIsSigningOut(true)}
      />
      {extraSettings}
      {isSigningOut ? <SignOutDialog onClose={() => setIsSigningOut(false)} /> : null}
    </Screen>
  );
}
