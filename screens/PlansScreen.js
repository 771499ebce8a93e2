import { PLAN_IDS } from '@sobrou/domain/plans';
import { Button } from '../components/buttons/Button.js';
import { AppText } from '../components/common/AppText.js';
import { Notice } from '../components/common/Notice.js';
import { QueryBoundary } from '../components/common/QueryBoundary.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { AllowanceCard } from '../components/plans/AllowanceCard.js';
import { CheckoutNotice } from '../components/plans/CheckoutNotice.js';
import { PlanCard } from '../components/plans/PlanCard.js';
import { ScanPacksCard } from '../components/plans/ScanPacksCard.js';
import { useBillingPrices } from '../hooks/useBillingPrices.js';
import { useCheckout } from '../hooks/useCheckout.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { useTranslation } from '../hooks/useTranslation.js';

export default function PlansScreen() {
  const { t } = useTranslation();
  const pricesQuery = useBillingPrices();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const hasStore = pricesQuery.data?.size !== 0;
  return (
    <Screen
      testID="plans-screen"
      header={<ScreenHeader title={t('plans.title')} />}
      footer={
        checkout.outcome && <CheckoutNotice operation={checkout.operation} outcome={checkout.outcome} />
      }
      refresh={usePullToRefresh()}
    >
      <AllowanceCard canRenew={hasStore} />
      {hasStore && isOnline ? null : <Notice message={t(hasStore ? 'plans.offline' : 'plans.unavailable')} />}
      <QueryBoundary query={pricesQuery}>
        {(prices) => (
          <>
            {PLAN_IDS.map((plan) => (
              <PlanCard key={plan} plan={plan} prices={prices} checkout={checkout} />
            ))}
            <ScanPacksCard prices={prices} checkout={checkout} />
          </>
        )}
      </QueryBoundary>
      {hasStore ? (
        <>
          <Button
            variant="tinted"
            icon="refresh"
            label={t('plans.restore')}
            disabled={checkout.isDisabled}
            isLoading={checkout.isRestoring}
            onPress={checkout.restorePurchases}
          />
          <AppText variant="small" color="textSecondary" align="center">
            {t('plans.terms')}
          </AppText>
        </>
      ) : null}
    </Screen>
  );
}
