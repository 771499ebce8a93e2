import { listDefaultCategories } from '@sobrou/domain/categories';
import { addCalendarMonths, getMonthKey, toLocalDate, toSaoPauloDate } from '@sobrou/domain/dates';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createApp } from '../../App.js';
import { navigationRef } from '../../navigation/RootNavigator.js';
import { unavailableBilling } from '../../services/billing/unavailableBilling.js';
import { createDeviceSettings } from '../../services/deviceSettings.js';
import { INITIAL_SYNC_STATE, writeSyncState } from '../../services/sync/syncState.js';
import { createObservable } from '../../utils/createObservable.js';
import { createTestStore, writeServerRows } from '../support/createTestStore.js';

export const TEST_ACCOUNT = { uid: 'test-uid', email: 'ana@sobrou.test', providerIds: ['password'] };

// A screen's modules are transformed when it first renders, which takes long on a cold cache.
configure({ asyncUtilTimeout: 30_000 });

const connectivities = [];

// Going offline cancels the sync engine's retry timer.
afterEach(() =>
  act(async () => connectivities.splice(0).forEach((connectivity) => connectivity.setState(false))),
);

function buildProfile(overrides) {
  const today = toSaoPauloDate(Date.now());
  return {
    authId: TEST_ACCOUNT.uid,
    displayName: 'Ana',
    availableCapitalCents: 0,
    adultConfirmedAt: Date.now(),
    plan: 'visionary',
    planRenewsAt: toLocalDate(addCalendarMonths(today, 1)).getTime(),
    scansUsedThisMonth: 0,
    monthKey: getMonthKey(today),
    extraScanCredits: 0,
    ...overrides,
  };
}

async function rejectAsUnavailable() {
  throw Object.assign(new Error('Component tests have no server'), { code: 'unavailable' });
}

/**
 * Renders the whole app in English on real SQLite, with `rows` already downloaded and the server unreachable.
 * `backend` overrides `auth` and `callFunction`; `services` adds to or overrides the entry point's services.
 */
export async function renderApp({ account = TEST_ACCOUNT, profile, rows, backend, services } = {}) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  const store = await createTestStore();
  await writeServerRows(store, {
    profile: buildProfile(profile),
    categories: listDefaultCategories('en'),
    ...rows,
  });
  await store.write((transaction) =>
    writeSyncState(transaction, { ...INITIAL_SYNC_STATE, isInitialPullComplete: true }),
  );

  const connectivity = createObservable(true);
  connectivities.push(connectivity);
  const App = createApp({
    getNowMs: Date.now,
    connectivity,
    billing: unavailableBilling,
    deviceLanguage: 'en',
    deviceSettings: createDeviceSettings({
      getItem: async () => JSON.stringify({ account }),
      setItem: async () => {},
    }),
    openStore: async () => store,
    deleteStore: async () => {},
    deleteExportedFiles() {},
    createBackend: async () => ({
      callFunction: rejectAsUnavailable,
      createRemote: () => ({ readProfile: rejectAsUnavailable }),
      ...backend,
      auth: { getCurrentUid: async () => TEST_ACCOUNT.uid, signOut: async () => {}, ...backend?.auth },
    }),
    ...services,
  });
  await render(<App />);
  await screen.findByTestId(account ? 'home-balance' : 'email-input');
  return { store, connectivity };
}

export function navigateTo(routeName, params) {
  return act(async () => navigationRef.navigate(routeName, params));
}

/** Waits for a snackbar's announcement. Its element can expire while a cold transform blocks the test. */
export function waitForSnackbar(message) {
  return waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message));
}
