import { memo, useMemo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SectionCard } from '../cards/SectionCard.js';
import { ChartFrame } from '../charts/ChartFrame.js';
import { useAmountChart } from '../charts/useAmountChart.js';
import { Row } from '../common/Layout.js';
import { Figure } from './Figure.js';
import { UnitPrice } from './UnitPrice.js';

const MAX_POINT_COUNT = 24;

const PriceLine = memo(function PriceLine({ points, width }) {
  const { t, formatDate } = useTranslation();
  const { colors } = useTheme();
  const { chartProps } = useAmountChart();
  return (
    <LineChart
      testID="price-chart"
      accessibilityLabel={t('history.product.chartDescription')}
      data={points.map(({ date, unitPrice }) => ({ label: formatDate(date), priceCents: unitPrice * 100 }))}
      xKey="label"
      series={[{ yKey: 'priceCents', color: colors.primary, strokeWidth: 3 }]}
      width={width}
      labelStrategy="skip"
      labelMinGap={16}
      legend={false}
      {...chartProps}
    />
  );
});

/** Returns the last purchase of each recent day, oldest first. */
function selectChartPoints(purchases) {
  const dailyPurchases = purchases.filter(({ date }, index) => date !== purchases[index - 1]?.date);
  return dailyPurchases.slice(0, MAX_POINT_COUNT).reverse();
}

/** The last, lowest and highest price of `purchases` (newest first, one sale unit), and their chart. */
export function PriceSummaryCard({ purchases }) {
  const { t } = useTranslation();
  const points = useMemo(() => selectChartPoints(purchases), [purchases]);
  const purchasesByPrice = [...purchases].sort((first, second) => first.unitPrice - second.unitPrice);
  const figures = { last: purchases[0], lowest: purchasesByPrice[0], highest: purchasesByPrice.at(-1) };
  return (
    <SectionCard title={figures.last.cleanName}>
      <Row wrap gap="sm">
        {Object.entries(figures).map(([name, purchase]) => (
          <Figure key={name} label={t(`history.product.${name}`)}>
            <UnitPrice purchase={purchase} testID={`price-${name}`} />
          </Figure>
        ))}
      </Row>
      {points.length > 1 ? <ChartFrame chart={PriceLine} points={points} testID="price-chart-frame" /> : null}
    </SectionCard>
  );
}
