import { SessionMonitor } from '../components/sync/SessionMonitor.js';
import { ProfileContext } from '../contexts/SessionContext.js';
import { SnackbarProvider } from '../contexts/SnackbarContext.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { useSyncState } from '../hooks/useSyncState.js';
import { useToday } from '../hooks/useToday.js';
import InitialDownloadScreen from '../screens/InitialDownloadScreen.js';
import LaunchScreen from '../screens/LaunchScreen.js';
import ProfileSetupScreen from '../screens/ProfileSetupScreen.js';
import { profileQuery } from '../services/repositories/profile.js';
import { balanceSummaryQuery } from '../services/repositories/totals.js';
import { RootNavigator } from './RootNavigator.js';

/** Renders `children` once the account has a Profile and all of its data is on this device. */
function AccountGate({ children }) {
  const accountStatus = useSyncState('accountStatus');
  const isInitialPullComplete = useSyncState('isInitialPullComplete');
  const { data: profile, error, isLoading } = useLiveQuery(profileQuery);
  // Home observes the same query, so its first render has the balance.
  const summaryQuery = useLiveQuery(balanceSummaryQuery, { today: useToday() });

  if (error) throw error;
  if (isLoading || summaryQuery.isLoading) return <LaunchScreen />;
  if (profile && isInitialPullComplete) return <ProfileContext value={profile}>{children}</ProfileContext>;
  return accountStatus === 'missing' ? <ProfileSetupScreen /> : <InitialDownloadScreen />;
}

export function AccountRouter() {
  return (
    <>
      <SessionMonitor />
      <AccountGate>
        <SnackbarProvider>
          <RootNavigator />
        </SnackbarProvider>
      </AccountGate>
    </>
  );
}
