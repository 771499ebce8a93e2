import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Layout.js';
import { FLOATING_BUTTON_CLEARANCE } from '../common/Screen.js';
import { VirtualList } from '../common/VirtualList.js';
import { EntryRow } from './EntryRow.js';

// A new entry at the top must appear, instead of the list holding its position below it.
const CONTENT_POSITION = { disabled: true };

function DayHeading({ date }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatDay = useDayLabel();
  const isUpcoming = date > useToday();
  return (
    <Row justify="space-between" style={styles.heading} testID="day-heading">
      <AppText role="heading" variant="label" color="textSecondary">
        {formatDay(date, 'weekday')}
      </AppText>
      {isUpcoming ? (
        <AppText variant="caption" color="warning" style={styles.badge}>
          {t('transactions.upcoming')}
        </AppText>
      ) : null}
    </Row>
  );
}

/** The rows of one day join into a card. */
function DayEntry({ entry, isFirst, isLast }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <EntryRow entry={entry} />
    </View>
  );
}

function groupByDay(entries) {
  return entries.flatMap((entry, index) => {
    const isFirst = entries[index - 1]?.date !== entry.date;
    const item = { entry, isFirst, isLast: entries[index + 1]?.date !== entry.date };
    return isFirst ? [{ date: entry.date }, item] : item;
  });
}

const getItemKey = ({ entry, date }) => date ?? entry.id;
const getItemType = ({ entry }) => (entry ? 'entry' : 'heading');
const renderItem = ({ item }) => (item.entry ? <DayEntry {...item} /> : <DayHeading {...item} />);

/** `entries` grouped by day. The list returns to its top when `scrollKey` changes. */
export function EntryList({ entries, scrollKey, header, onEndReached }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const refresh = usePullToRefresh();
  const items = useMemo(() => groupByDay(entries), [entries]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      testID="entry-list"
      {...refresh}
    />
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  content: { padding: spacing.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  badge: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingVertical: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.warningTint,
  },
  cell: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastCell: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
