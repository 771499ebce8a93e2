import { useNavigation } from '@react-navigation/native';
import { getMonthKey } from '@sobrou/domain/dates';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';

// The gaps are padding inside the cells, so the cards are equally wide unless an amount needs more.
const MIN_CELL_WIDTH = '33.3%';

function FigureCard({ icon, tone, label, style, onPress, children }) {
  const styles = useStyles();
  return (
    <Column style={[styles.cell, style]}>
      <Card style={styles.card} onPress={onPress}>
        <IconDisc icon={icon} tone={tone} />
        {children}
        <AppText variant="caption" color="textSecondary" align="center">
          {label}
        </AppText>
      </Card>
    </Column>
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
    <Row wrap gap="none" align="stretch" style={styles.row}>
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
        style={styles.countCell}
        icon="qr-code"
        label={t('home.scansLeft', { count: scansLeft })}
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
  row: { margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: MIN_CELL_WIDTH, padding: spacing.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 6,
  },
  countCell: { flexBasis: MIN_CELL_WIDTH },
  count: { fontWeight: '700' },
}));
