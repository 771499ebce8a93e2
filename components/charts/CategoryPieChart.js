import { apportionTotal } from '@sobrou/domain/transactions/apportion';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { Money } from '../common/Money.js';

const CHART_SIZE = 220;
const CHART_STYLE = { width: CHART_SIZE, height: CHART_SIZE, alignSelf: 'center' };

/** Requires the chart library and draws in a deferred render, so that neither delays the screen's figures. */
function DeferredDonut({ categories }) {
  const deferredCategories = useDeferredValue(categories, null);
  if (!deferredCategories) return null;
  const { CategoryDonut } = require('./CategoryDonut.js');
  return <CategoryDonut categories={deferredCategories} size={CHART_SIZE} />;
}

/** One slice and one legend row for each of `categories`, a non-empty result of `categoryTotalsQuery`. */
export function CategoryPieChart({ categories, onSelect }) {
  const { t } = useTranslation();
  const amounts = categories.map(({ amountCents }) => amountCents);
  const percentages = apportionTotal(100, amounts);
  return (
    <Column gap="sm">
      <View style={CHART_STYLE}>
        <DeferredDonut categories={categories} />
        <Column gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t('categories.chart.total')}
          </AppText>
          <Money
            variant="subtitle"
            cents={amounts.reduce((sum, cents) => sum + cents, 0)}
            maxFontSizeMultiplier={1.2}
            testID="category-total"
          />
        </Column>
      </View>
      <RowGroup>
        {categories.map((category, index) => (
          <ListRow
            key={category.id}
            icon={category.icon}
            color={category.color}
            title={category.name}
            subtitle={`${percentages[index] || '< 1'}%`}
            trailing={<Money cents={category.amountCents} />}
            onPress={onSelect && (() => onSelect(category))}
            testID="category-slice"
          />
        ))}
      </RowGroup>
    </Column>
  );
}
