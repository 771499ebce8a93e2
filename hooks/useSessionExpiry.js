import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useSyncState } from './useSyncState.js';

/** Ends the session when its credentials are revoked or the account is deleted on another device. */
export function useSessionExpiry() {
  const { sessionManager } = useServices();
  const accountStatus = useSyncState('accountStatus');
  const hasSyncFailed = useSyncState('status') === 'failed';

  useEffect(() => {
    if (accountStatus === 'deleted') sessionManager.closeDeletedAccount();
  }, [accountStatus, sessionManager]);

  useEffect(() => {
    if (hasSyncFailed) sessionManager.expireIfRevoked();
  }, [hasSyncFailed, sessionManager]);
}
