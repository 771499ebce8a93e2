import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { Icon } from '../common/Icon.js';
import { describeProgress, ListProgress } from './ListProgress.js';

const ROW_STYLE = { paddingVertical: 0 };

export function ListCard({ list, onPress }) {
  const { t } = useTranslation();
  const { name, itemCount, checkedCount } = list;
  const isComplete = itemCount > 0 && checkedCount === itemCount;
  const tone = isComplete ? 'success' : 'primary';
  return (
    <Card testID="shopping-list-card" onPress={onPress}>
      <ListRow
        icon={isComplete ? 'checkmark' : 'list'}
        tone={tone}
        title={name}
        subtitle={describeProgress(list, t)}
        trailing={<Icon name="chevron-forward" />}
        style={ROW_STYLE}
      />
      {checkedCount > 0 ? (
        <ListProgress itemCount={itemCount} checkedCount={checkedCount} tone={tone} />
      ) : null}
    </Card>
  );
}
