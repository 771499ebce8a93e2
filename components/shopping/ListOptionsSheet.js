import { useNavigation } from '@react-navigation/native';
import { formatListText } from '@sobrou/domain/lists/listItems';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import {
  createList,
  removeList,
  removeListItems,
  renameList,
  updateListItems,
} from '../../services/repositories/shoppingLists.js';
import { shareText } from '../../services/sharing/shareText';
import { ListRow, RowGroup } from '../cards/ListRow.js';
import { ErrorNotice } from '../common/Notice.js';
import { FormSheet } from '../modals/FormSheet.js';
import { Sheet } from '../modals/Sheet.js';
import { ListNameField } from './ListNameField.js';
import { ListUpgradeSheet } from './ListUpgradeSheet.js';

function RenameSheet({ list, onClose }) {
  const { store } = useSession();
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: list.name } });
  return (
    <FormSheet
      form={form}
      title={t('shopping.options.rename')}
      onSubmit={({ name }) => renameList(store, list.id, name)}
      onClose={onClose}
    >
      <ListNameField control={form.control} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}

export function ListOptionsSheet({ list, onClose }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const removeWithUndo = useUndoableRemoval();
  const canCreate = useEntitlements().canUse('shoppingLists');
  const [openSheetName, setOpenSheetName] = useState(null);
  const action = useAsyncAction(async (operation) => {
    await operation();
    onClose();
  });
  const checkedIds = list.items.filter((item) => item.checked).map((item) => item.id);

  async function shareList() {
    const text = formatListText(list, (sectionName) => t(`shopping.sections.${sectionName}`));
    const { isCopied } = await shareText({ title: list.name, text });
    if (isCopied) showSnackbar(t('shopping.copied'));
  }
  async function duplicateList() {
    const listId = await createList(store, t('shopping.copyName', { name: list.name }), list.items);
    navigation.setParams({ listId });
    showSnackbar(t('shopping.duplicated'));
  }
  async function deleteList() {
    await removeWithUndo(t('shopping.listRemoved'), (undoToken) => removeList(store, list.id, undoToken));
    navigation.goBack();
  }
  const uncheckItems = () => updateListItems(store, checkedIds, { checked: false });
  const removeCheckedItems = () =>
    removeWithUndo(t('shopping.itemsRemoved', { count: checkedIds.length }), (undoToken) =>
      removeListItems(store, checkedIds, undoToken),
    );

  const options = [
    list.items.length > 0 && { name: 'share', icon: 'share-social', operation: shareList },
    { name: 'rename', icon: 'create', sheetName: 'rename' },
    { name: 'duplicate', icon: 'copy', operation: duplicateList, sheetName: canCreate ? null : 'upgrade' },
    checkedIds.length > 0 && { name: 'uncheckAll', icon: 'refresh', operation: uncheckItems },
    checkedIds.length > 0 && { name: 'removeChecked', icon: 'checkmark-done', operation: removeCheckedItems },
    { name: 'delete', icon: 'trash', tone: 'danger', operation: deleteList },
  ].filter(Boolean);

  return (
    <Sheet title={t('shopping.options.title')} onClose={onClose}>
      <ErrorNotice error={action.error} />
      <RowGroup>
        {options.map(({ name, icon, tone, operation, sheetName }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`shopping.options.${name}`)}
            trailing={false}
            onPress={() => (sheetName ? setOpenSheetName(sheetName) : action.run(operation))}
          />
        ))}
      </RowGroup>
      {openSheetName === 'rename' ? <RenameSheet list={list} onClose={onClose} /> : null}
      {openSheetName === 'upgrade' ? <ListUpgradeSheet onClose={onClose} /> : null}
    </Sheet>
  );
}
