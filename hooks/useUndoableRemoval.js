import { useSession } from '../contexts/SessionContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { UNDO_WINDOW_MS } from '../services/database/localStore.js';
import { useTranslation } from './useTranslation.js';

// The offer ends before the outbox releases the deletion.
const UNDO_OFFER_MS = UNDO_WINDOW_MS - 500;

/** Returns `removeWithUndo(message, remove)`, which awaits `remove(undoToken)` and then offers Undo. */
export function useUndoableRemoval() {
  const { store } = useSession();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  async function undoRemoval(undoToken) {
    const isRestored = await store.undoRemoval(undoToken).catch(() => false);
    if (!isRestored) showSnackbar(t('common.undoFailed'));
  }

  return async function removeWithUndo(message, remove) {
    const undoToken = store.generateId();
    await remove(undoToken);
    showSnackbar(message, {
      durationMs: UNDO_OFFER_MS,
      action: { label: t('common.undo'), onPress: () => undoRemoval(undoToken) },
    });
  };
}
