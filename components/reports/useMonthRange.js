import { getMonthKey, shiftMonthKey } from '@sobrou/domain/dates';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday.js';

const DEFAULT_MONTH_COUNT = 6;

/** An inclusive month `range`: the last `monthCount` months, or a custom one while `monthCount` is null. */
export function useMonthRange() {
  const currentMonthKey = getMonthKey(useToday());
  const [{ monthCount = null, customRange }, setSelection] = useState({ monthCount: DEFAULT_MONTH_COUNT });
  return {
    currentMonthKey,
    monthCount,
    range: customRange ?? {
      startMonthKey: shiftMonthKey(currentMonthKey, 1 - monthCount),
      endMonthKey: currentMonthKey,
    },
    setMonthCount: (count) => setSelection({ monthCount: count }),
    setRange: (range) => setSelection({ customRange: range }),
  };
}
