import { buildSavingsSeries } from '@sobrou/domain/dreams/plan';
import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionCard } from '../cards/SectionCard.js';
import { ChartFrame } from '../charts/ChartFrame.js';
import { useAmountChart } from '../charts/useAmountChart.js';

const SavingsLines = memo(function SavingsLines({ dream, width }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { chartProps, formatAxisMonth } = useAmountChart();

  const points = buildSavingsSeries(dream, today).map((point) => ({
    ...point,
    label: formatAxisMonth(point.monthKey),
  }));
  const savedSeries = {
    yKey: 'savedCents',
    label: t('dreams.chart.saved'),
    color: colors.primary,
    strokeWidth: 3,
    area: true,
  };
  const plannedSeries = {
    yKey: 'plannedCents',
    label: t('dreams.chart.planned'),
    color: colors.textSecondary,
    strokeWidth: 2,
    strokeDasharray: [5, 5],
  };

  return (
    <LineChart
      testID="dream-chart"
      accessibilityLabel={t('dreams.chart.description', { percent: dream.percent })}
      data={points}
      xKey="label"
      series={dream.targetDate ? [plannedSeries, savedSeries] : [savedSeries]}
      width={width}
      labelStrategy="skip"
      labelMinGap={16}
      showDots={false}
      legend={{ visible: true, position: 'bottom', marker: 'line' }}
      {...chartProps}
    />
  );
});

export function SavingsChart({ dream }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('dreams.chart.title')}>
      <ChartFrame chart={SavingsLines} dream={dream} testID="dream-chart-frame" />
    </SectionCard>
  );
}
