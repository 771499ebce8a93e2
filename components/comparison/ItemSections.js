import { formatItemLine } from '@sobrou/domain/lists/listItems';
import { RowGroup } from '../cards/ListRow.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Column, Row } from '../common/Layout.js';
import { MatchActions } from './MatchActions.js';
import { PricedLine } from './PricedLine.js';

const findItem = ({ items }, itemId) => items.find((item) => item.id === itemId);

export function PricedItems({ lines, comparison, list }) {
  return (
    <RowGroup>
      {lines.map((line) => (
        <PricedLine
          key={line.itemId}
          line={line}
          comparedItem={findItem(comparison, line.itemId)}
          item={findItem(list, line.itemId)}
        />
      ))}
    </RowGroup>
  );
}

export function MissingItems({ title, itemIds, comparison, list }) {
  if (itemIds.length === 0) return null;
  return (
    <Column testID="comparison-missing">
      <AppText role="heading" variant="label" color="warning">
        {title}
      </AppText>
      {itemIds.map((itemId) => (
        <Column key={itemId} gap="sm">
          <Row gap="sm">
            <Icon name="remove-circle-outline" size={18} />
            <AppText>{formatItemLine(findItem(comparison, itemId))}</AppText>
          </Row>
          {findItem(list, itemId) ? <MatchActions item={findItem(list, itemId)} /> : null}
        </Column>
      ))}
    </Column>
  );
}
