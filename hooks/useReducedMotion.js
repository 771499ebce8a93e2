import { AccessibilityInfo } from 'react-native';
import { createObservable } from '../utils/createObservable.js';
import { useObservable } from './useObservable.js';

const reducedMotion = createObservable(false);
AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.setState);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.setState);

export function useReducedMotion() {
  return useObservable(reducedMotion);
}
