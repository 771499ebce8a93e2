import { DREAM_STATUSES, sumSavedCents } from '@sobrou/domain/dreams/progress';
import { View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { Money } from '../common/Money.js';
import { Skeleton } from '../common/Skeleton.js';
import { VirtualList } from '../common/VirtualList.js';
import { DreamCard } from './DreamCard.js';

// Without this, the list scrolls to follow a card that moves to another group.
const FIXED_SCROLL_POSITION = { disabled: true };

function buildListItems(dreams) {
  return DREAM_STATUSES.flatMap((status) => {
    const members = dreams.filter((dream) => dream.status === status);
    if (members.length === 0) return [];
    return [{ id: status, status, members }, ...members];
  });
}

function GroupHeading({ status, members }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <AppText role="heading" variant="subtitle">
        {t(`dreams.groups.${status}`, { dreamCount: members.length })}
      </AppText>
      <Money cents={sumSavedCents(members)} variant="small" color="textSecondary" />
    </Row>
  );
}

export function DreamList({ dreams, onContribute }) {
  const styles = useStyles();
  const refresh = usePullToRefresh();
  return (
    <VirtualList
      data={buildListItems(dreams)}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item.members ? 'heading' : 'dream')}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.members ? <GroupHeading {...item} /> : <DreamCard {...item} onContribute={onContribute} />}
        </View>
      )}
      {...refresh}
    />
  );
}

export function DreamListSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { paddingVertical: spacing.sm },
  skeleton: { padding: spacing.lg },
  item: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
}));
