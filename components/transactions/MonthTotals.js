import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Column, Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';

const TOTAL_STYLE = { flexGrow: 1 };

function Total({ name, label, color, settledCents, upcomingCents }) {
  const { t } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  return (
    <Column gap="xs" style={TOTAL_STYLE}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Money cents={settledCents} color={color} testID={`month-${name}`} />
      {upcomingCents ? (
        <AppText variant="caption" color="textSecondary" testID={`month-${name}-projected`}>
          {t('transactions.projectedAmount', { amount: formatVisibleMoney(settledCents + upcomingCents) })}
        </AppText>
      ) : null}
    </Column>
  );
}

/** A period's sums up to today, each with its projection when upcoming entries change it. */
export function MonthTotals({ totals: { income, expense }, caption }) {
  const { t } = useTranslation();
  const settledCents = income.settledCents - expense.settledCents;
  return (
    <Card>
      {caption ? <AppText variant="label">{caption}</AppText> : null}
      <Row wrap gap="sm" align="flex-start">
        <Total name="income" label={t('transactions.typeGroups.income')} color="success" {...income} />
        <Total name="expense" label={t('transactions.typeGroups.expense')} color="danger" {...expense} />
        <Total
          name="result"
          label={t('transactions.result')}
          color={settledCents < 0 ? 'danger' : 'primary'}
          settledCents={settledCents}
          upcomingCents={income.upcomingCents - expense.upcomingCents}
        />
      </Row>
    </Card>
  );
}
