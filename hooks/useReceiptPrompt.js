import { NavigationContainerRefContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useCurrentSnackbar, useSnackbar } from '../contexts/SnackbarContext.js';
import { useTranslation } from './useTranslation.js';

const PROMPT_DURATION_MS = 10_000;
const MESSAGE_KEYS_BY_OUTCOME = {
  receipt: 'receipts.pending.readyPrompt',
  captcha: 'receipts.pending.portalPrompt',
};

/** Returns a function that asks the user to continue with a fetched receipt, unless it is on screen. */
export function useReceiptPrompt() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return function promptForReceipt({ accessKey, outcome }) {
    const messageKey = MESSAGE_KEYS_BY_OUTCOME[outcome];
    if (!messageKey || !rootNavigation.isReady()) return;
    if (rootNavigation.getCurrentRoute().params?.accessKey === accessKey) return;
    showSnackbar(t(messageKey), {
      subjectId: accessKey,
      durationMs: PROMPT_DURATION_MS,
      action: {
        label: t('receipts.pending.promptAction'),
        onPress: () => rootNavigation.navigate('ReceiptPreview', { accessKey, shouldFetch: true }),
      },
    });
  };
}

/** Dismisses the prompt for `accessKey`, which the calling screen shows. */
export function useReceiptPromptDismissal(accessKey) {
  const snackbar = useCurrentSnackbar();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && snackbar?.subjectId === accessKey) snackbar?.dismiss();
  }, [isFocused, snackbar, accessKey]);
}
