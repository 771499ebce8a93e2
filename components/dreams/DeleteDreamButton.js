import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval.js';
import { removeDream } from '../../services/repositories/dreams.js';
import { Button } from '../buttons/Button.js';
import { ErrorNotice } from '../common/Notice.js';
import { Dialog } from '../modals/Dialog.js';

/** Asks for confirmation, deletes the Dream with Undo and leaves its screen. */
export function DeleteDreamButton({ dream }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { t } = useTranslation();
  const removeWithUndo = useUndoableRemoval();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useAsyncAction(async () => {
    await removeWithUndo(t('dreams.delete.result'), (undoToken) => removeDream(store, dream.id, undoToken));
    navigation.goBack();
  });
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('dreams.delete.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen ? (
        <Dialog
          icon="trash"
          tone="danger"
          title={t('dreams.delete.question', { title: dream.title })}
          message={t('dreams.delete.message')}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: deletion.run }]}
          onClose={() => setIsDialogOpen(false)}
        >
          <ErrorNotice error={deletion.error} />
        </Dialog>
      ) : null}
    </>
  );
}
