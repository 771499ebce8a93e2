import { createObservable } from '../utils/createObservable.js';

const STORAGE_KEY = 'deviceSettings';
const DEFAULT_SETTINGS = {
  account: null,
  language: null,
  areAmountsHidden: false,
  isSignOutPending: false,
  erasureTimesByUid: {},
};

/** The settings of this device, including the signed-in account. The state is null until `load` resolves. */
export function createDeviceSettings(storage) {
  const { getState, setState, subscribe } = createObservable(null);
  return {
    getState,
    subscribe,
    async load() {
      setState({ ...DEFAULT_SETTINGS, ...JSON.parse(await storage.getItem(STORAGE_KEY)) });
    },
    async update(patch) {
      setState({ ...getState(), ...patch });
      await storage.setItem(STORAGE_KEY, JSON.stringify(getState()));
    },
  };
}
