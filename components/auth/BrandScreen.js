import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { HeaderSurface } from '../common/HeaderSurface.js';
import { Column, Row } from '../common/Layout.js';
import { Logo } from '../common/Logo.js';
import { Screen } from '../common/Screen.js';

/** The frame of the screens outside the navigator: the brand header, one card, and `secondaryAction` below it. */
export function BrandScreen({ title, subtitle, secondaryAction, children }) {
  const { t } = useTranslation();
  const header = (
    <HeaderSurface>
      <Row justify="center" gap="sm">
        <Logo size={48} />
        <AppText variant="display" color="onBrand" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </AppText>
      </Row>
      <AppText variant="small" color="onBrand" align="center" maxFontSizeMultiplier={1.2}>
        {t('auth.tagline')}
      </AppText>
    </HeaderSurface>
  );
  return (
    <Screen header={header}>
      <Card>
        {title ? (
          <Column gap="xs">
            <AppText role="heading" variant="headline" align="center">
              {title}
            </AppText>
            <AppText variant="small" color="textSecondary" align="center">
              {subtitle}
            </AppText>
          </Column>
        ) : null}
        {children}
      </Card>
      {secondaryAction}
    </Screen>
  );
}
