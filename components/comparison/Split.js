import { formatMoney } from '@sobrou/domain/money';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { TitleRow } from '../cards/TitleRow.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconDisc } from '../common/IconDisc.js';
import { Column, Row } from '../common/Layout.js';
import { DirectionsButton } from '../location/DirectionsButton.js';
import { describePosition } from '../map/describePosition.js';
import { Sheet } from '../modals/Sheet.js';
import { describeCoverage } from './descriptions.js';
import { MissingItems, PricedItems } from './ItemSections.js';
import { Price } from './Price.js';
import { TagRow } from './TagRow.js';
import { TotalSummary } from './TotalSummary.js';

const listParts = ({ split, stores }) =>
  split.parts.map((part) => ({ ...part, store: stores.find((store) => store.id === part.storeId) }));

function SplitBenefits({ split: { savingCents, extraItemCount } }) {
  const { t } = useTranslation();
  const tags = [
    savingCents > 0 && {
      label: t('comparison.split.saving', { amount: formatMoney(savingCents) }),
      icon: 'wallet',
      tone: 'success',
    },
    extraItemCount > 0 && {
      label: t('comparison.split.extraItems', { count: extraItemCount }),
      icon: 'add-circle',
      tone: 'success',
    },
  ];
  return <TagRow tags={tags} />;
}

export function SplitCard({ comparison, onPress }) {
  const { t } = useTranslation();
  const { split } = comparison;
  return (
    <Card testID="comparison-split" onPress={onPress}>
      <Row>
        <IconDisc icon="git-branch-outline" size={32} tone="success" />
        <TitleRow
          title={t('comparison.split.title')}
          titleVariant="subtitle"
          subtitle={describeCoverage(split, comparison, t)}
          trailing={<Price cents={split.totalCents} variant="title" color="success" />}
        />
      </Row>
      <Row>
        <Column flex={1} gap="sm">
          <AppText variant="small">
            {listParts(comparison)
              .map(({ store }) => store.name)
              .join(' + ')}
          </AppText>
          <SplitBenefits split={split} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

export function SplitSheet({ comparison, list, status, onClose }) {
  const translator = useTranslation();
  const { t } = translator;
  const { split, items, stores } = comparison;
  const pricedItemIds = split.parts.flatMap((part) => part.itemIds);
  const missingItemIds = items.map((item) => item.id).filter((itemId) => !pricedItemIds.includes(itemId));
  return (
    <Sheet
      title={t('comparison.split.title')}
      testID="comparison-split-sheet"
      footer={status}
      onClose={onClose}
    >
      <Column gap="sm">
        <SplitBenefits split={split} />
        {split.savingCents > 0 ? (
          <AppText variant="small" color="textSecondary">
            {t('comparison.split.basis', { store: stores[0].name, count: split.commonItemCount })}
          </AppText>
        ) : null}
      </Column>
      {listParts(comparison).map(({ store, itemIds, totalCents }) => (
        <Column key={store.id} gap="xs">
          <TotalSummary
            title={store.name}
            subtitle={`${t('common.itemCount', { count: itemIds.length })} · ${describePosition(store, translator)}`}
            totalCents={totalCents}
          />
          <PricedItems
            lines={store.lines.filter((line) => itemIds.includes(line.itemId))}
            comparison={comparison}
            list={list}
          />
          <DirectionsButton store={store} variant="tinted" />
        </Column>
      ))}
      <MissingItems
        title={t('comparison.store.missingInBoth')}
        itemIds={missingItemIds}
        comparison={comparison}
        list={list}
      />
    </Sheet>
  );
}
