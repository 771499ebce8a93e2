import { groupByAisle } from '@sobrou/domain/lists/listItems';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import { createStyleHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateListItems } from '../../services/repositories/shoppingLists.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Layout.js';
import { VirtualList } from '../common/VirtualList.js';
import { ItemEditorSheet } from './ItemEditorSheet.js';
import { ItemRow } from './ItemRow.js';
import { SECTION_ICONS } from './sectionIcons.js';

// Otherwise the list scrolls after a ticked row as it moves to the last section.
const SCROLL_ANCHORING = { disabled: true };

function buildRows(items) {
  return groupByAisle(items).flatMap((section) => [
    { key: section.name, type: 'heading' },
    ...section.items.map((item, index) => ({
      key: item.id,
      type: 'item',
      ...item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

export function ItemChecklist({ items, emptyState }) {
  const styles = useStyles();
  const { store } = useSession();
  const { t, describeError } = useTranslation();
  const showSnackbar = useSnackbar();
  const refresh = usePullToRefresh();
  const [editedItemId, setEditedItemId] = useState(null);
  const editedItem = items.find((item) => item.id === editedItemId);
  const rows = useMemo(() => buildRows(items), [items]);

  const setChecked = useCallback(
    (id, checked) => {
      selectionAsync();
      updateListItems(store, id, { checked }).catch((error) => showSnackbar(describeError(error)));
    },
    [store, showSnackbar, describeError],
  );

  function renderRow({ item: { key, type, ...rowProps } }) {
    if (type === 'item') return <ItemRow {...rowProps} onToggle={setChecked} onEdit={setEditedItemId} />;
    return (
      <Row gap="sm" style={styles.heading}>
        <Icon name={SECTION_ICONS[key]} size={16} color={key === 'checked' ? 'success' : 'primary'} />
        <AppText role="heading" variant="label" color="textSecondary">
          {t(`shopping.sections.${key}`)}
        </AppText>
      </Row>
    );
  }

  return (
    <>
      <VirtualList
        testID="item-checklist"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListEmptyComponent={emptyState}
        {...refresh}
      />
      {editedItem ? <ItemEditorSheet item={editedItem} onClose={() => setEditedItemId(null)} /> : null}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.md, paddingBottom: 6, paddingHorizontal: spacing.xs },
}));
