import { useServices } from '../contexts/ServicesContext.js';
import { useSession } from '../contexts/SessionContext.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns the action that reauthenticates, with a password if `needsPassword` or else Google, and deletes. */
export function useAccountDeletion() {
  const { sessionManager } = useServices();
  const { account, callFunction, syncEngine } = useSession();
  const needsPassword = !account.providerIds.includes('google.com');

  const action = useAsyncAction(async ({ password }) => {
    const { auth } = await sessionManager.loadBackend();
    const credential = await (needsPassword
      ? auth.reauthenticateWithPassword(password)
      : auth.reauthenticateWithGoogle());
    if (!credential) return;
    try {
      await callFunction('deleteAccount');
    } catch (error) {
      // Only the response may have been lost. A cycle that finds the Profile deleted ends the session.
      syncEngine.synchronizeData();
      throw error;
    }
    await sessionManager.closeDeletedAccount();
  });
  return { ...action, needsPassword };
}
