import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getFailurePolicy } from '../services/receipts/failurePolicy.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useObservable } from './useObservable.js';
import { useReceiptFetcher } from './useReceiptFetcher.js';
import { useReceiptPrompt } from './useReceiptPrompt.js';

/**
 * A fetch that the user asked for, which continues to the portal or to Plans & scans when it has to.
 * `isAwaited` is true during such a fetch, and `isFetching` also during an automatic one.
 */
export function useReceiptFetch(accessKey, shouldFetchOnMount) {
  const navigation = useNavigation();
  const fetcher = useReceiptFetcher();
  const promptForReceipt = useReceiptPrompt();
  const isFetching = useObservable(fetcher, (accessKeys) => accessKeys.includes(accessKey));
  const [isFirstFetchPending, setIsFirstFetchPending] = useState(shouldFetchOnMount);

  const { run, isPending, error } = useAsyncAction(async () => {
    const outcome = await fetcher.fetchFromServer(accessKey).finally(() => setIsFirstFetchPending(false));
    if (!navigation.isFocused()) promptForReceipt({ accessKey, outcome });
    else if (outcome === 'no_scans_left') navigation.navigate('Plans');
    else if (getFailurePolicy(outcome).opensPortal) navigation.navigate('ReceiptPortal', { accessKey });
  });

  const fetchOnMount = useEffectEvent(() => shouldFetchOnMount && run());
  useEffect(() => {
    fetchOnMount();
  }, []);

  return { isAwaited: isPending || isFirstFetchPending, isFetching, error, fetchReceipt: run };
}
