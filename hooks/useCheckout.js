import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction.js';
import { useIsOnline } from './useIsOnline.js';
import { usePurchaseService } from './usePurchaseService.js';

/**
 * Runs one store operation at a time. `operation` is `purchase` (with `productId`) or `restore`, and
 * `outcome`, from the purchase service, is set once it ends.
 */
export function useCheckout() {
  const { buyProduct, restorePurchases } = usePurchaseService();
  const isOnline = useIsOnline();
  const [state, setState] = useState({});
  const { run, isPending } = useAsyncAction(async (request, sendRequest) => {
    setState(request);
    setState({ operation: request.operation, outcome: await sendRequest() });
  });
  return {
    operation: state.operation,
    outcome: state.outcome,
    pendingProductId: state.productId,
    isRestoring: isPending && state.operation === 'restore',
    isDisabled: isPending || !isOnline,
    buyProduct: (productId) => run({ operation: 'purchase', productId }, () => buyProduct(productId)),
    restorePurchases: () => run({ operation: 'restore' }, restorePurchases),
  };
}
