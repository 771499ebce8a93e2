import { useNavigation } from '@react-navigation/native';
import { getMonthKey } from '@sobrou/domain/dates';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';

function FigureCard({ icon, tone, label, style, onPress, children }) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, style]} onPress={onPress}>
      <IconDisc icon={icon} tone={tone} />
      {children}
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

/** The month's income and expenses and the scans left. A card with a long amount wraps to its own row. */
export function MonthFigures({ summary }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { scansLeft } = useEntitlements();
  const monthKey = getMonthKey(useToday());
  const openEntries = (type) => navigation.navigate('Transactions', { monthKey, type });
  return (
    <Row wrap gap="sm" align="stretch">
      <FigureCard
        icon="arrow-up"
        tone="success"
        label={t('home.income')}
        onPress={() => openEntries('income')}
      >
        <Money cents={summary.incomeCents} testID="home-income" />
      </FigureCard>
      <FigureCard
        icon="arrow-down"
        tone="danger"
        label={t('home.expenses')}
        onPress={() => openEntries('expense')}
      >
        <Money cents={summary.expenseCents} testID="home-expenses" />
      </FigureCard>
      <FigureCard
        style={styles.countCard}
        icon="qr-code"
        label={t('home.scansLeft')}
        onPress={() => navigation.navigate('Plans')}
      >
        <AppText variant="label" style={styles.count} testID="home-scans-left">
          {scansLeft}
        </AppText>
      </FigureCard>
    </Row>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: '30%',
    paddingVertical: spacing.md,
    paddingHorizontal: 6,
  },
  countCard: { flexBasis: '30%' },
  count: { fontWeight: '700' },
}));
