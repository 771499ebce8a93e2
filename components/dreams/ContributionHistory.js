import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { SectionCard } from '../cards/SectionCard.js';
import { AppText } from '../common/AppText.js';
import { Money } from '../common/Money.js';

const APPEARANCE_BY_KIND = {
  deposit: { icon: 'arrow-up', tone: 'success', type: 'income' },
  withdrawal: { icon: 'arrow-down', tone: 'danger', type: 'expense' },
};

function ContributionRow({ contribution, onEdit }) {
  const { t, formatDate } = useTranslation();
  const { amountCents, date, isInitialAmount } = contribution;
  const kind = amountCents < 0 ? 'withdrawal' : 'deposit';
  const { icon, tone, type } = APPEARANCE_BY_KIND[kind];
  return (
    <ListRow
      testID="contribution-row"
      icon={isInitialAmount ? 'flag' : icon}
      tone={tone}
      title={t(isInitialAmount ? 'dreams.history.initialAmount' : `dreams.${kind}.name`)}
      subtitle={formatDate(date)}
      trailing={<Money cents={Math.abs(amountCents)} type={type} />}
      onPress={() => onEdit({ kind, contribution })}
    />
  );
}

export function ContributionHistory({ dream, onEdit, onShowMore }) {
  const { t } = useTranslation();
  const action = dream.hasMoreContributions && { label: t('dreams.history.showMore'), onPress: onShowMore };
  return (
    <SectionCard title={t('dreams.history.title')} action={action}>
      {dream.contributions.length === 0 ? (
        <AppText color="textSecondary">{t('dreams.history.empty')}</AppText>
      ) : (
        <RowGroup>
          {dream.contributions.map((contribution) => (
            <ContributionRow key={contribution.id} contribution={contribution} onEdit={onEdit} />
          ))}
        </RowGroup>
      )}
    </SectionCard>
  );
}
