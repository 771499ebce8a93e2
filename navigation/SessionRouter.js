import { BrandScreen } from '../components/auth/BrandScreen.js';
import { ErrorState } from '../components/common/ErrorState.js';
import { OfflineFrame } from '../components/sync/OfflineFrame.js';
import { useServices } from '../contexts/ServicesContext.js';
import { SessionContext } from '../contexts/SessionContext.js';
import { useObservable } from '../hooks/useObservable.js';
import LaunchScreen from '../screens/LaunchScreen.js';
import WelcomeScreen from '../screens/WelcomeScreen.js';
import { AccountRouter } from './AccountRouter.js';

/** Chooses what to show from the session's status. */
export function SessionRouter() {
  const { sessionManager } = useServices();
  const session = useObservable(sessionManager);

  if (session.status === 'restoring') return <LaunchScreen />;
  if (session.status === 'storageFailed') {
    return (
      <BrandScreen>
        <ErrorState error={session.error} onRetry={sessionManager.restore} />
      </BrandScreen>
    );
  }
  return (
    <OfflineFrame isSignedIn={session.status === 'signedIn'}>
      {session.status === 'signedOut' ? (
        <WelcomeScreen signOutReason={session.reason} />
      ) : (
        <SessionContext value={session}>
          <AccountRouter />
        </SessionContext>
      )}
    </OfflineFrame>
  );
}
