import { useServices } from '../contexts/ServicesContext.js';
import { useObservable } from './useObservable.js';

/** Returns `[value, setValue]` for `language` or `areAmountsHidden`. */
export function useDeviceSetting(name) {
  const { deviceSettings } = useServices();
  const value = useObservable(deviceSettings, (settings) => settings?.[name]);
  return [value, (nextValue) => deviceSettings.update({ [name]: nextValue })];
}
