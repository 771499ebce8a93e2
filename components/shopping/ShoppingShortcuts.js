import { useNavigation } from '@react-navigation/native';
import { MINIMUM_PLAN_BY_FEATURE } from '@sobrou/domain/plans';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ACCENT_COLORS } from '../../utils/theme.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';

const SHORTCUTS = [
  { routeName: 'PurchaseHistory', feature: 'purchaseHistory', icon: 'time', color: ACCENT_COLORS.purple },
  { routeName: 'ShoppingMap', feature: 'shoppingMap', icon: 'map', color: ACCENT_COLORS.indigo },
];
const CARD_STYLE = { flex: 1, justifyContent: 'flex-start' };

export function ShoppingShortcuts() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { canRead } = useEntitlements();
  return (
    <Row align="stretch">
      {SHORTCUTS.map(({ routeName, feature, icon, color }) => (
        <Card
          key={routeName}
          testID={`open-${routeName}`}
          style={CARD_STYLE}
          onPress={() => navigation.navigate(routeName)}
        >
          <Row justify="space-between">
            <IconDisc icon={icon} color={color} />
            <Icon name={canRead(feature) ? 'chevron-forward' : 'lock-closed-outline'} />
          </Row>
          <Column gap="xs">
            <AppText variant="label">{t(`shopping.shortcuts.${feature}.title`)}</AppText>
            <AppText variant="small" color="textSecondary">
              {canRead(feature)
                ? t(`shopping.shortcuts.${feature}.message`)
                : t('shopping.shortcuts.plan', {
                    plan: t(`common.plans.${MINIMUM_PLAN_BY_FEATURE[feature]}`),
                  })}
            </AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}
