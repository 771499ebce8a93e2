import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { EmptyState } from '../common/EmptyState.js';
import { Money } from '../common/Money.js';
import { ICONS_BY_KIND } from './kindIcons.js';

export function InvestmentList({ investments, onEdit }) {
  const { t, formatDate } = useTranslation();
  if (investments.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="trending-up"
          title={t('investments.empty.title')}
          message={t('investments.empty.message')}
        />
      </Card>
    );
  }
  const totalCents = investments.reduce((sum, { currentValueCents }) => sum + currentValueCents, 0);
  return (
    <SectionCard
      title={t('investments.total')}
      accessory={<Money variant="subtitle" cents={totalCents} testID="invested-total" />}
    >
      <RowGroup>
        {investments.map((investment) => (
          <ListRow
            key={investment.id}
            icon={ICONS_BY_KIND[investment.kind]}
            title={investment.name}
            subtitle={t('investments.valuation', {
              kind: t(`investments.kinds.${investment.kind}`),
              date: formatDate(investment.valuationDate),
            })}
            trailing={<Money cents={investment.currentValueCents} />}
            onPress={() => onEdit(investment)}
            testID="investment-row"
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
