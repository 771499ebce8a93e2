import { useEffect } from 'react';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useForegroundEffect } from '../../hooks/useForegroundEffect.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePurchaseService } from '../../hooks/usePurchaseService.js';

/** Completes renewals and interrupted purchases at start, on reconnection, on return and when the plan lapses. */
export function PurchaseMonitor() {
  const { completePurchases } = usePurchaseService();
  const isOnline = useIsOnline();
  const { plan } = useEntitlements();

  useEffect(() => {
    if (isOnline) completePurchases();
  }, [completePurchases, isOnline, plan]);
  useForegroundEffect(completePurchases);
  return null;
}
