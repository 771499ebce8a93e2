import { useContext } from 'react';
import { TodayContext } from '../contexts/ClockContext.js';

/** Returns the device's calendar date, and renders again after midnight. */
export function useToday() {
  return useContext(TodayContext);
}
