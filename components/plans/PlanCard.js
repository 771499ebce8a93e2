import { getPlanProductId, isHigherPlan } from '@sobrou/domain/billing';
import { formatMoney } from '@sobrou/domain/money';
import { MONTHLY_SCAN_ALLOWANCE } from '@sobrou/domain/plans';
import { useState } from 'react';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { Dialog } from '../modals/Dialog.js';
import { PLAN_ICONS } from './planIcons.js';

const BENEFITS_BY_PLAN = {
  explorer: ['entries', 'reports', 'dreams'],
  strategist: ['allOfExplorer', 'scans', 'lists'],
  visionary: ['allOfStrategist', 'scans', 'comparison'],
};

function SubscribeButton({ plan, isDowngrade, checkout }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const productId = getPlanProductId(plan);
  const values = { plan: t(`common.plans.${plan}`), allowance: MONTHLY_SCAN_ALLOWANCE[plan] };

  function buyPlan() {
    setIsConfirming(false);
    checkout.buyProduct(productId);
  }

  return (
    <>
      <Button
        variant={isDowngrade ? 'tinted' : 'primary'}
        label={t(isDowngrade ? 'plans.switchTo' : 'plans.subscribeTo', values)}
        disabled={checkout.isDisabled}
        isLoading={checkout.pendingProductId === productId}
        onPress={isDowngrade ? () => setIsConfirming(true) : buyPlan}
      />
      {isConfirming ? (
        <Dialog
          title={t('plans.downgrade.title', values)}
          message={t('plans.downgrade.message', values)}
          actions={[{ label: t('common.confirm'), onPress: buyPlan }]}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

export function PlanCard({ plan, prices, checkout }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { plan: currentPlan } = useEntitlements();
  const isCurrent = plan === currentPlan;
  const isFree = plan === 'explorer';
  const priceCents = prices.get(getPlanProductId(plan));
  const price = priceCents ? t('plans.monthlyPrice', { price: formatMoney(priceCents) }) : t('plans.monthly');
  return (
    <Card style={isCurrent && styles.current} testID={`plan-card-${plan}`}>
      <Row>
        <IconDisc icon={PLAN_ICONS[plan]} size={48} />
        <Column flex={1} gap="none">
          <Row wrap gap="sm" justify="space-between">
            <AppText role="heading" variant="title">
              {t(`common.plans.${plan}`)}
            </AppText>
            {isCurrent ? (
              <AppText variant="label" color="primary">
                {t('plans.yourPlan')}
              </AppText>
            ) : null}
          </Row>
          <AppText color="textSecondary">{isFree ? t('plans.free') : price}</AppText>
        </Column>
      </Row>
      <Column gap="sm">
        {BENEFITS_BY_PLAN[plan].map((benefit) => (
          <Row key={benefit} gap="sm">
            <Icon name="checkmark-circle" color="success" />
            <AppText>{t(`plans.benefits.${benefit}`, { allowance: MONTHLY_SCAN_ALLOWANCE[plan] })}</AppText>
          </Row>
        ))}
      </Column>
      {priceCents && !isCurrent ? (
        <SubscribeButton plan={plan} isDowngrade={isHigherPlan(currentPlan, plan)} checkout={checkout} />
      ) : null}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  current: { borderWidth: 2, borderColor: colors.primary },
}));
