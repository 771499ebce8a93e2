import { useSession } from '../contexts/SessionContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { UNDO_WINDOW_MS } from '../services/database/localStore.js';
import { deletePendingReceipt, restorePendingReceipt } from '../services/repositories/pendingReceipts.js';
import { useTranslation } from './useTranslation.js';

/** Returns `discardReceipt(accessKey)`. It offers Undo, because the paper receipt may be gone. */
export function useDiscardReceipt() {
  const { store } = useSession();
  const { t, describeError } = useTranslation();
  const showSnackbar = useSnackbar();
  const showError = (error) => showSnackbar(describeError(error));

  return async function discardReceipt(accessKey) {
    const row = await deletePendingReceipt(store, accessKey).catch(showError);
    if (!row) return;
    showSnackbar(t('receipts.pending.discarded'), {
      durationMs: UNDO_WINDOW_MS,
      action: { label: t('common.undo'), onPress: () => restorePendingReceipt(store, row).catch(showError) },
    });
  };
}
