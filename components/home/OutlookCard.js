import { useNavigation } from '@react-navigation/native';
import { getMonthKey, getMonthRange } from '@sobrou/domain/dates';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { Money } from '../common/Money.js';

function SignedTotal({ cents, testID }) {
  return <Money cents={cents} color={cents < 0 ? 'danger' : 'primary'} testID={testID} />;
}

/** The projected end-of-month balance and the net worth. */
export function OutlookCard({ summary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, formatDate } = useTranslation();
  const monthKey = getMonthKey(useToday());
  return (
    <Card style={styles.card}>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={t('home.projected')}
          subtitle={t('home.projectedOn', { date: formatDate(getMonthRange(monthKey).endDate, 'day') })}
          trailing={<SignedTotal cents={summary.projectedCents} testID="home-projected" />}
          onPress={() => navigation.navigate('Transactions', { monthKey, isUpcomingExpanded: true })}
        />
        <ListRow
          icon="trending-up"
          title={t('home.netWorth')}
          subtitle={t('home.netWorthParts')}
          trailing={<SignedTotal cents={summary.netWorthCents} testID="home-net-worth" />}
          onPress={() => navigation.navigate('Investments')}
        />
      </RowGroup>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ card: { paddingVertical: spacing.xs } }));
