import { memo } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionCard } from '../cards/SectionCard.js';
import { CategoryPieChart } from '../charts/CategoryPieChart.js';
import { AppText } from '../common/AppText.js';
import { MonthTotals } from '../transactions/MonthTotals.js';
import { TrendCard } from './TrendCard.js';

const toSettledTotal = (settledCents) => ({ settledCents, upcomingCents: 0 });

/** The totals, category pie and trend of `report`, a result of `reportQuery`. */
export const ReportSections = memo(function ReportSections({ report }) {
  const { t } = useTranslation();
  const { incomeCents, expenseCents, categories, months } = report;
  return (
    <>
      <MonthTotals totals={{ income: toSettledTotal(incomeCents), expense: toSettledTotal(expenseCents) }} />
      <SectionCard title={t('reports.categories.title')} testID="report-categories">
        {categories.length > 0 ? (
          <CategoryPieChart categories={categories} />
        ) : (
          <AppText color="textSecondary">{t('reports.categories.empty')}</AppText>
        )}
      </SectionCard>
      <TrendCard months={months} />
    </>
  );
});
