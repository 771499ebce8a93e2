import { useSession } from '../../contexts/SessionContext.js';
import { useSnackbar } from '../../contexts/SnackbarContext.js';
import { useToday } from '../../hooks/useToday.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { updateDream } from '../../services/repositories/dreams.js';

/** Returns `applyPatch(patch, successMessage)` for one-tap edits, which reports its outcome in the snackbar. */
export function useDreamUpdate(dreamId) {
  const { store } = useSession();
  const { describeError } = useTranslation();
  const today = useToday();
  const showSnackbar = useSnackbar();
  return (patch, successMessage) =>
    updateDream(store, dreamId, patch, today).then(
      () => showSnackbar(successMessage),
      (error) => showSnackbar(describeError(error)),
    );
}
