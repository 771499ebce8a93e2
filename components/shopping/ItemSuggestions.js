import { formatItemLabel, formatItemQuantity } from '@sobrou/domain/lists/listItems';
import { parseListLine } from '@sobrou/domain/lists/listLine';
import { getAisle } from '@sobrou/domain/products/aisles';
import { completeProductName } from '@sobrou/domain/products/completions';
import { restoreTypedSpelling } from '@sobrou/domain/products/spelling';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { purchaseSuggestionsQuery } from '../../services/repositories/listSources.js';
import { Button } from '../buttons/Button.js';
import { Card } from '../cards/Card.js';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { EmptyState } from '../common/EmptyState.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { QueryBoundary } from '../common/QueryBoundary.js';
import { SECTION_ICONS } from './sectionIcons.js';

const SEARCH_RESULT_COUNT = 5;
const HISTORY_RESULT_COUNT = 50;
const COMPLETION_COUNT = 4;
const CARD_STYLE = { paddingVertical: 4 };

/** `date` is the last purchase of a product from the history. */
function SuggestionRow({ item, date, onAdd }) {
  const { t, formatDate } = useTranslation();
  const aisle = getAisle(item.label);
  return (
    <ListRow
      icon={date ? 'time-outline' : SECTION_ICONS[aisle]}
      title={formatItemLabel(item.label)}
      subtitle={date ? t('shopping.boughtOn', { date: formatDate(date) }) : t(`shopping.sections.${aisle}`)}
      onPress={onAdd && (() => onAdd([item]))}
      trailing={
        <Row gap="sm">
          <AppText variant="label" color="textSecondary">
            {formatItemQuantity(item)}
          </AppText>
          {onAdd ? <Icon name="add-circle" size={26} color="primary" /> : null}
        </Row>
      }
    />
  );
}

function SuggestionCard({ suggestions, onAdd }) {
  return (
    <Card style={CARD_STYLE} testID="item-suggestions">
      <RowGroup>
        {suggestions.map((suggestion, index) => (
          <SuggestionRow key={`${index}:${suggestion.item.label}`} {...suggestion} onAdd={onAdd} />
        ))}
      </RowGroup>
    </Card>
  );
}

export function PastePreview({ items, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <Button icon="add" label={t('shopping.input.addAll', { count: items.length })} onPress={onSubmit} />
      <SuggestionCard suggestions={items.map((item) => ({ item }))} />
    </>
  );
}

/** Offers the best completion of `text`, its uncorrected spelling, past purchases and other completions. */
export function SearchSuggestions({ text, typedItem, onAdd }) {
  const { label: searchText, quantity, unit } = typedItem;
  const { data: purchases = [] } = useLiveQuery(purchaseSuggestionsQuery, {
    searchText,
    limit: SEARCH_RESULT_COUNT,
  });

  function applyTypedQuantity(item) {
    if (quantity === 1 && unit === 'un') return item;
    // A corrected label does not occur in `text`.
    const line = parseListLine(
      text.includes(searchText)
        ? text.replace(searchText, () => item.label)
        : `${formatItemQuantity(typedItem)} ${item.label}`,
    );
    return line.label?.startsWith(item.label) ? { ...item, ...line } : item;
  }

  const [bestItem = typedItem, ...otherItems] = completeProductName(searchText, COMPLETION_COUNT).map(
    (label) => applyTypedQuantity({ ...typedItem, label }),
  );
  const typedLabel = restoreTypedSpelling(searchText, text);
  const suggestions = [
    { item: bestItem },
    ...(typedLabel === searchText ? [] : [{ item: { ...typedItem, label: typedLabel } }]),
    ...purchases.map(({ item, date }) => ({ item: applyTypedQuantity(item), date })),
    ...otherItems.map((item) => ({ item })),
  ];
  return <SuggestionCard suggestions={suggestions} onAdd={onAdd} />;
}

/** Offers the most frequently bought products that are not among the unchecked `listItems`. */
export function HistorySuggestions({ listItems, onAdd }) {
  const { t } = useTranslation();
  const query = useLiveQuery(purchaseSuggestionsQuery, { searchText: '', limit: HISTORY_RESULT_COUNT });
  const listedLabels = new Set(listItems.filter((item) => !item.checked).map((item) => item.label));
  return (
    <QueryBoundary query={query}>
      {(purchases) => {
        const suggestions = purchases.filter(({ item }) => !listedLabels.has(item.label));
        if (suggestions.length > 0) return <SuggestionCard suggestions={suggestions} onAdd={onAdd} />;
        return (
          <EmptyState
            icon="time-outline"
            title={t('shopping.noHistory.title')}
            message={t('shopping.noHistory.message')}
          />
        );
      }}
    </QueryBoundary>
  );
}
