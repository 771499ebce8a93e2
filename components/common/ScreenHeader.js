import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from './AppText.js';
import { HeaderSurface } from './HeaderSurface.js';
import { IconDisc } from './IconDisc.js';
import { Column, Row } from './Layout.js';

/** A tab passes `icon`; a pushed screen omits it and gets the back button in its position. */
export function ScreenHeader({ title, subtitle, icon, actions, children }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <HeaderSurface>
      <Row>
        {icon ? (
          <IconDisc icon={icon} size={48} tone="onBrand" />
        ) : (
          <IconOnlyButton
            icon="arrow-back"
            tone="onBrand"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Column flex={1} gap="none">
          <AppText
            role="heading"
            variant={icon ? 'headline' : 'title'}
            color="onBrand"
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" color="onBrand" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {actions ? <Row gap="sm">{actions}</Row> : null}
      </Row>
      {children}
    </HeaderSurface>
  );
}
