import { buildSavingsSeries } from '@sobrou/domain/dreams/plan';
import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useDeviceSetting } from '../../hooks/useDeviceSetting.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionCard } from '../cards/SectionCard.js';

const CHART_HEIGHT = 220;
const AXIS_UNITS = [
  { name: 'millions', unitCents: 100_000_000 },
  { name: 'thousands', unitCents: 100_000 },
];

const SavingsLines = memo(function SavingsLines({ dream, width }) {
  const { t, formatMonth } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [areAmountsHidden] = useDeviceSetting('areAmountsHidden');

  const points = buildSavingsSeries(dream, today).map((point) => ({
    ...point,
    label: `${formatMonth(point.monthKey, 'shortMonth')}/${point.monthKey.slice(2, 4)}`,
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

  function formatAxisAmount(cents) {
    if (areAmountsHidden) return '';
    const { name = 'units', unitCents = 100 } = AXIS_UNITS.find((unit) => cents >= unit.unitCents) ?? {};
    const amount = String(Number((cents / unitCents).toFixed(2))).replace('.', ',');
    return t(`dreams.chart.${name}`, { amount });
  }

  return (
    <LineChart
      testID="dream-chart"
      accessibilityLabel={t('dreams.chart.description', { percent: dream.percent })}
      data={points}
      xKey="label"
      series={dream.targetDate ? [plannedSeries, savedSeries] : [savedSeries]}
      width={width}
      height={CHART_HEIGHT}
      yDomain={{ includeZero: true, nice: true }}
      formatYLabel={formatAxisAmount}
      labelStrategy="skip"
      labelMinGap={16}
      showDots={false}
      showHorizontalGridLines
      legend={{ visible: true, position: 'bottom', marker: 'line' }}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.divider,
        axis: colors.border,
        text: colors.text,
        mutedText: colors.textSecondary,
      }}
    />
  );
});

/** The lines render at low priority, so that they never delay the figures above them. */
export function SavingsChart({ dream }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const deferredDream = useDeferredValue(dream);
  const deferredWidth = useDeferredValue(width);
  return (
    <SectionCard title={t('dreams.chart.title')}>
      <View
        testID="dream-chart-frame"
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {deferredWidth > 0 ? <SavingsLines dream={deferredDream} width={deferredWidth} /> : null}
      </View>
    </SectionCard>
  );
}
