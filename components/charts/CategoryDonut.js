import { memo } from 'react';
import { DonutChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

export const CategoryDonut = memo(function CategoryDonut({ categories, size }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <DonutChart
      data={categories}
      valueKey="amountCents"
      width={size}
      height={size}
      innerRadiusRatio={0.68}
      legend={false}
      sliceSeparator={categories.length > 1}
      theme={{ background: colors.card, plotBackground: colors.card }}
      accessibilityLabel={t('categories.chart.label')}
      testID="category-pie"
    />
  );
});
