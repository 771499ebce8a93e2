import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useSession } from '../contexts/SessionContext.js';
import { createPurchaseService } from '../services/billing/purchaseService.js';

export function usePurchaseService() {
  const { billing } = useServices();
  const { callFunction, syncEngine } = useSession();
  return useMemo(
    () => createPurchaseService({ billing, callFunction, pullProfile: syncEngine.synchronizeData }),
    [billing, callFunction, syncEngine],
  );
}
