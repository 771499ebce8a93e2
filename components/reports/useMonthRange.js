import { getMonthKey, shiftMonthKey } from '@sobrou/domain/dates';
import { useState } from 'react';
import { useToday } from '../../hooks/useToday.js';

/** Each covers `monthCount` months and ends `endOffset` months from the current one. */
export const RANGE_PRESETS = {
  thisMonth: { monthCount: 1, endOffset: 0 },
  lastMonth: { monthCount: 1, endOffset: -1 },
  quarter: { monthCount: 3, endOffset: 0 },
  semester: { monthCount: 6, endOffset: 0 },
  year: { monthCount: 12, endOffset: 0 },
};

function resolvePreset({ monthCount, endOffset }, currentMonthKey) {
  const endMonthKey = shiftMonthKey(currentMonthKey, endOffset);
  return { startMonthKey: shiftMonthKey(endMonthKey, 1 - monthCount), endMonthKey };
}

/** An inclusive month `range`: that of `presetName`, or a custom one while `presetName` is null. */
export function useMonthRange() {
  const currentMonthKey = getMonthKey(useToday());
  const [{ presetName = null, customRange }, setSelection] = useState({ presetName: 'semester' });
  return {
    currentMonthKey,
    presetName,
    range: customRange ?? resolvePreset(RANGE_PRESETS[presetName], currentMonthKey),
    setPresetName: (name) => setSelection({ presetName: name }),
    setRange: (range) => setSelection({ customRange: range }),
  };
}
