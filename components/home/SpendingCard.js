import { useNavigation } from '@react-navigation/native';
import { getMonthKey } from '@sobrou/domain/dates';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { categoryTotalsQuery } from '../../services/repositories/totals.js';
import { SectionCard } from '../cards/SectionCard.js';
import { CategoryPieChart } from '../charts/CategoryPieChart.js';
import { AppText } from '../common/AppText.js';
import { QueryBoundary } from '../common/QueryBoundary.js';

/** The current month's expenses by category. */
export function SpendingCard() {
  const navigation = useNavigation();
  const { t, formatMonth } = useTranslation();
  const today = useToday();
  const monthKey = getMonthKey(today);
  const query = useLiveQuery(categoryTotalsQuery, { startMonthKey: monthKey, endMonthKey: monthKey, today });
  const openCategory = ({ id }) => navigation.navigate('Transactions', { monthKey, categoryId: id });
  return (
    <QueryBoundary query={query} skeleton={null}>
      {(categories) => (
        <SectionCard
          title={t('home.spending.title', { month: formatMonth(monthKey, 'month') })}
          action={{
            label: t('home.spending.action'),
            icon: 'pie-chart',
            onPress: () => navigation.navigate('Reports'),
          }}
          testID="home-spending"
        >
          {categories.length > 0 ? (
            <CategoryPieChart categories={categories} onSelect={openCategory} />
          ) : (
            <AppText color="textSecondary">{t('home.spending.empty')}</AppText>
          )}
        </SectionCard>
      )}
    </QueryBoundary>
  );
}
