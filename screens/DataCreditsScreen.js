import { DATA_CREDITS } from '@sobrou/domain/geo/credits';
import { openURL } from 'expo-linking';
import { ListRow, RowGroup } from '../components/cards/ListRow.js';
import { SectionCard } from '../components/cards/SectionCard.js';
import { Icon } from '../components/common/Icon.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { useTranslation } from '../hooks/useTranslation.js';

const USAGES = [...new Set(DATA_CREDITS.map(({ usage }) => usage))];

export default function DataCreditsScreen() {
  const { t, describeError } = useTranslation();
  const showSnackbar = useSnackbar();
  return (
    <Screen header={<ScreenHeader title={t('account.routes.DataCredits')} />}>
      <Notice icon="people" message={t('account.credits.introduction')} />
      {USAGES.map((usage) => (
        <SectionCard key={usage} title={t(`account.credits.usages.${usage}`)}>
          <RowGroup>
            {DATA_CREDITS.filter((credit) => credit.usage === usage).map(({ name, license, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={t(license ? 'account.credits.license' : 'account.credits.publicData', { license })}
                trailing={<Icon name="open-outline" />}
                onPress={() => openURL(url).catch((error) => showSnackbar(describeError(error)))}
              />
            ))}
          </RowGroup>
        </SectionCard>
      ))}
    </Screen>
  );
}
