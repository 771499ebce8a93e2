import { useRef, useState } from 'react';
import { createUnavailableError } from '../services/sync/guardRemote.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useReceiptFetcher } from './useReceiptFetcher.js';

const UNSENT_OUTCOMES = ['offline', 'network'];

/** Sends the portal's latest page to the server. `isAnswered` turns true when the portal is no longer needed. */
export function usePageSubmission(accessKey) {
  const fetcher = useReceiptFetcher();
  // Kept so that a failed upload costs no second captcha.
  const latestPageRef = useRef(null);
  const [isAnswered, setIsAnswered] = useState(false);

  const { run, isPending, error } = useAsyncAction(async () => {
    let page;
    let outcome;
    do {
      page = latestPageRef.current;
      outcome = await fetcher.submitPage(accessKey, page);
    } while (page !== latestPageRef.current);
    if (UNSENT_OUTCOMES.includes(outcome))
      throw createUnavailableError('fetchReceipt did not receive the page');
    setIsAnswered(outcome !== 'captcha');
  });

  function submitPage(page) {
    latestPageRef.current = page;
    run();
  }

  return { isAnswered, isPending, error, submitPage, resubmitPage: run };
}
