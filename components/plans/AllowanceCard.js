import { toCalendarDate } from '@sobrou/domain/dates';
import { MONTHLY_SCAN_ALLOWANCE } from '@sobrou/domain/plans';
import { useProfile } from '../../contexts/SessionContext.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { Notice } from '../common/Notice.js';
import { PLAN_ICONS } from './planIcons.js';

function ValueRow({ value, testID, ...rowProps }) {
  const valueText = (
    <AppText variant="subtitle" testID={testID}>
      {value}
    </AppText>
  );
  return <ListRow trailing={valueText} {...rowProps} />;
}

/** The current plan and its scans. Without `canRenew` (no store), the renewal date reads as an end date. */
export function AllowanceCard({ canRenew }) {
  const { t, formatDate } = useTranslation();
  const { plan, planScansLeft, extraScanCredits, scansLeft } = useEntitlements();
  const allowance = MONTHLY_SCAN_ALLOWANCE[plan];
  const { planRenewsAt, planEndedAt } = useProfile();
  const periodEndMs = planRenewsAt ?? planEndedAt;
  const paidPeriodKey = canRenew ? 'plans.renewsOn' : 'plans.activeUntil';
  const period = periodEndMs
    ? t(plan === 'explorer' ? 'plans.endedOn' : paidPeriodKey, {
        date: formatDate(toCalendarDate(periodEndMs)),
      })
    : t('plans.free');
  return (
    <Card>
      <RowGroup>
        <ValueRow
          icon={PLAN_ICONS[plan]}
          title={t('plans.currentPlan')}
          subtitle={period}
          value={t(`common.plans.${plan}`)}
          testID="current-plan"
        />
        <ValueRow
          icon="qr-code"
          title={t('plans.planScans')}
          subtitle={t(allowance > 0 ? 'plans.planScansHint' : 'plans.noPlanScansHint', { allowance })}
          value={planScansLeft}
          testID="plan-scans-left"
        />
        <ValueRow
          icon="ticket"
          title={t('plans.credits')}
          subtitle={t('plans.creditsHint')}
          value={extraScanCredits}
          testID="scan-credits"
        />
      </RowGroup>
      {scansLeft === 0 ? <Notice tone="warning" message={t('plans.noScansLeft')} /> : null}
    </Card>
  );
}
