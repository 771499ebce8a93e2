import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SessionContext } from '../../contexts/SessionContext.js';
import { useSyncPolling } from '../../hooks/useSyncPolling.js';

const INTERVAL_MS = 5000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['runs once per interval in the foreground', {}, 3],
  ['stops while disabled', { isEnabled: false }, 0],
  ['stops in the background', { appState: 'background' }, 0],
  ['stops while offline', { status: 'offline' }, 0],
  ['does not shorten the backoff after a failure', { status: 'failed' }, 0],
  ['queues no cycle behind a running one', { status: 'syncing' }, 0],
])('polling %s', (_, { isEnabled = true, appState = 'active', status = 'idle' }, expectedCycleCount) => {
  AppState.currentState = appState;
  const session = { syncEngine: { getState: () => ({ status }), synchronizeData: jest.fn() } };
  renderHook(() => useSyncPolling(INTERVAL_MS, isEnabled), {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  jest.advanceTimersByTime(3 * INTERVAL_MS);
  expect(session.syncEngine.synchronizeData).toHaveBeenCalledTimes(expectedCycleCount);
});
