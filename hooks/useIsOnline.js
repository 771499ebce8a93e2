import { useServices } from '../contexts/ServicesContext.js';
import { useObservable } from './useObservable.js';

export function useIsOnline() {
  return useObservable(useServices().connectivity);
}
