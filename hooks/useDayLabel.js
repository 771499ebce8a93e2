import { countDaysBetween } from '@sobrou/domain/dates';
import { useToday } from './useToday.js';
import { useTranslation } from './useTranslation.js';

const MESSAGE_KEYS_BY_OFFSET = { '-1': 'calendar.yesterday', 0: 'calendar.today', 1: 'calendar.tomorrow' };

/** Returns `formatDay(date, patternName)`: a relative word near today, and the full date in another year. */
export function useDayLabel() {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  return function formatDay(date, patternName) {
    const messageKey = MESSAGE_KEYS_BY_OFFSET[countDaysBetween(today, date)];
    if (messageKey) return t(messageKey);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? patternName : 'date');
  };
}
