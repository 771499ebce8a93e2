import {
  computeMonthlyPaceCents,
  estimateFinishMonth,
  MAX_FORECAST_YEARS,
} from '@sobrou/domain/dreams/forecast';
import { compareWithPlan, computeInstallment } from '@sobrou/domain/dreams/plan';
import { useState } from 'react';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../buttons/Button.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { Notice } from '../common/Notice.js';
import { TargetDateSheet } from './TargetDateSheet.js';

const NOTICE_BY_STATUS = {
  ahead: { tone: 'success', icon: 'rocket' },
  onTrack: { tone: 'success' },
  behind: { tone: 'warning', icon: 'time' },
};

function AmountTile({ label, cents, color, testID }) {
  const styles = useStyles();
  return (
    <Column gap="xs" align="center" style={styles.tile} testID={testID}>
      <AppText variant="small" color="textSecondary" align="center">
        {label}
      </AppText>
      <Money cents={cents} variant="title" color={color} />
    </Column>
  );
}

function FactRow({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} color="primary" />
      <AppText>{text}</AppText>
    </Row>
  );
}

function PlanStatus({ dream, dueCents }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { status, differenceCents } = compareWithPlan(dream, useToday());
  const message = t(`dreams.plan.${status}`, { amount: formatMoney(differenceCents) });
  const dueText = t(dueCents > 0 ? 'dreams.plan.due' : 'dreams.plan.paid', { amount: formatMoney(dueCents) });
  return (
    <>
      <Notice {...NOTICE_BY_STATUS[status]} message={message} />
      <FactRow icon="calendar-outline" text={dueText} />
    </>
  );
}

/** How much an active Dream needs each month, and when it will be reached. */
export function PlanCard({ dream }) {
  const { t, formatMonth } = useTranslation();
  const formatMoney = useMoneyFormat();
  const today = useToday();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const installment = computeInstallment(dream, today);
  const paceCents = computeMonthlyPaceCents(dream, today);
  const finishMonthKey = paceCents ? estimateFinishMonth(dream, paceCents, today) : null;
  const datePrompt = t(dream.isOverdue ? 'dreams.plan.overdue' : 'dreams.plan.noDate');

  function describeForecast() {
    if (paceCents === null) return t('dreams.forecast.noHistory');
    if (paceCents === 0) return t('dreams.forecast.noGrowth');
    const amount = formatMoney(paceCents);
    if (!finishMonthKey) return t('dreams.forecast.outOfRange', { amount, years: MAX_FORECAST_YEARS });
    return t('dreams.forecast.finish', { amount, month: formatMonth(finishMonthKey, 'monthAndYear') });
  }

  return (
    <SectionCard title={t('dreams.plan.title')} testID="dream-plan">
      <Row wrap gap="sm" align="stretch">
        {installment ? (
          <AmountTile
            testID="dream-monthly"
            label={t(installment.dueCents > 0 ? 'dreams.plan.monthly' : 'dreams.plan.nextMonths')}
            cents={installment.monthlyCents}
            color="primary"
          />
        ) : null}
        <AmountTile
          testID="dream-this-month"
          label={t(
            dream.thisMonthCents < 0 ? 'dreams.plan.withdrawnThisMonth' : 'dreams.plan.savedThisMonth',
          )}
          cents={Math.abs(dream.thisMonthCents)}
        />
      </Row>
      {installment ? (
        <PlanStatus dream={dream} dueCents={installment.dueCents} />
      ) : (
        <>
          <Notice
            tone={dream.isOverdue ? 'warning' : 'primary'}
            icon="calendar"
            message={datePrompt.message}
          />
          <Button variant="neutral" label={datePrompt.action} onPress={() => setIsDateSheetOpen(true)} />
        </>
      )}
      <FactRow icon="flag-outline" text={describeForecast()} />
      {isDateSheetOpen ? (
        <TargetDateSheet
          dream={dream}
          proposedMonthKey={finishMonthKey}
          onClose={() => setIsDateSheetOpen(false)}
        />
      ) : null}
    </SectionCard>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.page },
}));
