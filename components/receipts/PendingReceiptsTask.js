import { useContext, useEffect, useEffectEvent } from 'react';
import { NowContext } from '../../contexts/ClockContext.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useReceiptFetcher } from '../../hooks/useReceiptFetcher.js';
import { useReceiptPrompt } from '../../hooks/useReceiptPrompt.js';
import { prepareBarcodeDecoder } from '../../services/receipts/barcodeDecoder';

// Leaves the first render of Home uncontended.
const DECODER_DELAY_MS = 1000;

/** Fetches the due receipts on reconnection, on returning to the app, on gaining a scan, and every minute. */
export function PendingReceiptsTask() {
  const fetcher = useReceiptFetcher();
  const promptForReceipt = useReceiptPrompt();
  const nowMs = useContext(NowContext);
  const isOnline = useIsOnline();
  const canFetch = useEntitlements().scansLeft > 0 && isOnline;

  function fetchDueReceipts(includeNetworkFailures) {
    fetcher
      .fetchDueReceipts({ includeNetworkFailures, onResult: promptForReceipt })
      .catch((error) => console.warn('Fetching the pending receipts failed', error));
  }
  const handleTrigger = useEffectEvent(fetchDueReceipts);

  useForegroundEffect(() => fetchDueReceipts(true));
  useEffect(() => handleTrigger(false), [nowMs]);
  useEffect(() => {
    if (!canFetch) return undefined;
    handleTrigger(true);
    const timerId = setTimeout(prepareBarcodeDecoder, DECODER_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [canFetch]);

  return null;
}
