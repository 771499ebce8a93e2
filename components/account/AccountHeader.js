import { useState } from 'react';
import { useProfile, useSession } from '../../contexts/SessionContext.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconOnlyButton } from '../buttons/IconOnlyButton.js';
import { AppText } from '../common/AppText.js';
import { HeaderSurface } from '../common/HeaderSurface.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { PLAN_ICONS } from '../plans/planIcons.js';
import { DisplayNameSheet } from './DisplayNameSheet.js';

const TEXT_PROPS = { color: 'onBrand', maxFontSizeMultiplier: 1.3 };

export function AccountHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { account } = useSession();
  const { displayName } = useProfile();
  const { plan } = useEntitlements();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <HeaderSurface>
      <Row>
        <IconDisc icon="person" size={64} />
        <Column flex={1} gap="xs">
          <AppText role="heading" variant="title" {...TEXT_PROPS}>
            {displayName}
          </AppText>
          <AppText variant="small" {...TEXT_PROPS}>
            {account.email}
          </AppText>
          <Row gap="xs" style={styles.planBadge}>
            <Icon name={PLAN_ICONS[plan]} size={14} color="coin" />
            <AppText variant="caption" {...TEXT_PROPS}>
              {t('account.planBadge', { plan: t(`common.plans.${plan}`) })}
            </AppText>
          </Row>
        </Column>
        <IconOnlyButton
          icon="create-outline"
          tone="onBrand"
          label={t('account.editName')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing ? <DisplayNameSheet onClose={() => setIsEditing(false)} /> : null}
    </HeaderSurface>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  planBadge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.onBrandTint,
  },
}));
