import { memo } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { ChartFrame } from '../charts/ChartFrame.js';
import { useAmountChart } from '../charts/useAmountChart.js';
import { Column } from '../common/Layout.js';
import { Money } from '../common/Money.js';

const MONTHS_PER_YEAR = 12;

const TrendBars = memo(function TrendBars({ months, width }) {
  const { t, formatMonth } = useTranslation();
  const { colors } = useTheme();
  const { chartProps, formatAxisMonth } = useAmountChart();
  const formatShortMonth = (monthKey) => formatMonth(monthKey, 'shortMonth');
  return (
    <BarChart
      testID="trend-chart"
      accessibilityLabel={t('reports.trend.description')}
      data={months}
      xKey="monthKey"
      formatXLabel={months.length > MONTHS_PER_YEAR ? formatAxisMonth : formatShortMonth}
      series={[
        { yKey: 'incomeCents', label: t('transactions.typeGroups.income'), color: colors.success },
        { yKey: 'expenseCents', label: t('transactions.typeGroups.expense'), color: colors.danger },
      ]}
      width={width}
      barRadius={3}
      legend
      {...chartProps}
    />
  );
});

function MonthRow({ monthKey, incomeCents, expenseCents }) {
  const { t, formatMonth } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  const resultKey = incomeCents < expenseCents ? 'reports.trend.deficit' : 'reports.trend.surplus';
  const amounts = (
    <Column gap="xs" align="flex-end">
      <Money type="income" cents={incomeCents} />
      <Money type="expense" cents={expenseCents} />
    </Column>
  );
  return (
    <ListRow
      title={formatMonth(monthKey)}
      subtitle={t(resultKey, { amount: formatVisibleMoney(Math.abs(incomeCents - expenseCents)) })}
      trailing={amounts}
      testID="trend-month"
    />
  );
}

/** Bars for each of `months`, and the exact figures of those with entries, newest first. */
export function TrendCard({ months }) {
  const { t } = useTranslation();
  const activeMonths = months.filter((month) => month.incomeCents + month.expenseCents > 0).reverse();
  return (
    <SectionCard title={t('reports.trend.title')}>
      <ChartFrame chart={TrendBars} months={months} testID="trend-chart-frame" />
      <RowGroup>
        {activeMonths.map((month) => (
          <MonthRow key={month.monthKey} {...month} />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
