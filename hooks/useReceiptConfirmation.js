import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../contexts/SessionContext.js';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { confirmPendingReceipt } from '../services/receipts/confirmPendingReceipt.js';
import { setReceiptCategory } from '../services/repositories/receipts.js';
import { getErrorReason } from '../utils/errors.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useDiscardReceipt } from './useDiscardReceipt.js';
import { useReceiptFetcher } from './useReceiptFetcher.js';
import { useTranslation } from './useTranslation.js';

/**
 * Confirms or discards `livePending`. Either changes its row, so the returned `pending` keeps the last
 * preview on screen until the action fails or the screen closes.
 */
export function useReceiptConfirmation(livePending) {
  const navigation = useNavigation();
  const session = useSession();
  const fetcher = useReceiptFetcher();
  const discardReceipt = useDiscardReceipt();
  const showSnackbar = useSnackbar();
  const { t } = useTranslation();
  const [frozenPending, setFrozenPending] = useState(null);

  async function recordReceipt({ categoryId, isCategoryChanged, attachedExpenseId }) {
    const { accessKey, receipt } = livePending;
    const transactionId = await confirmPendingReceipt(
      { ...session, fetcher },
      { accessKey, categoryId, attachedExpenseId },
    );
    if (!transactionId) return false;
    if (isCategoryChanged)
      await setReceiptCategory(session.store, { storeId: receipt.storeId, transactionId, categoryId });
    showSnackbar(t('receipts.preview.recorded'));
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
    return true;
  }

  const { run, isPending, error } = useAsyncAction(async (choices) => {
    setFrozenPending(livePending);
    try {
      if (!(await recordReceipt(choices))) setFrozenPending(null);
    } catch (confirmationError) {
      setFrozenPending(null);
      if (getErrorReason(confirmationError) !== 'no_scans_left') throw confirmationError;
      if (navigation.isFocused()) navigation.navigate('Plans');
    }
  });

  function cancelReceipt() {
    setFrozenPending(livePending);
    if (navigation.isFocused()) navigation.goBack();
    discardReceipt(livePending.accessKey);
  }

  return {
    pending: frozenPending ?? livePending,
    isConfirming: isPending,
    error,
    confirmReceipt: run,
    cancelReceipt,
  };
}
