import { useMoneyFormat } from '../../hooks/useMoneyFormat.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Column } from '../common/Layout.js';
import { Money } from '../common/Money.js';

export function NetWorthCard({ summary: { netWorthCents, balanceCents } }) {
  const { t } = useTranslation();
  const formatVisibleMoney = useMoneyFormat();
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          {t('home.netWorth')}
        </AppText>
        <Money
          variant="display"
          color={netWorthCents < 0 ? 'danger' : 'primary'}
          cents={netWorthCents}
          maxFontSizeMultiplier={1.2}
          testID="net-worth"
        />
        <AppText variant="small" color="textSecondary">
          {t('investments.netWorthParts', { balance: formatVisibleMoney(balanceCents) })}
        </AppText>
      </Column>
    </Card>
  );
}
