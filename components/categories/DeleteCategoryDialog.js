import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { deleteCategory } from '../../services/repositories/categories.js';
import { ErrorNotice } from '../common/Notice.js';
import { Dialog } from '../modals/Dialog.js';

/** `fallbackName` is the current name of the "Other" category that receives the entries. */
export function DeleteCategoryDialog({ category, fallbackName, onClose }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const deletion = useAsyncAction(async () => {
    await deleteCategory(store, category);
    onClose();
  });
  return (
    <Dialog
      icon="trash"
      tone="danger"
      title={t('categories.deletion.title', { name: category.name })}
      message={t('categories.deletion.message', { count: category.entryCount, fallback: fallbackName })}
      actions={[
        {
          label: t('common.delete'),
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: deletion.run,
        },
      ]}
      onClose={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
