import { toLocalDate } from '@sobrou/domain/dates';
import { capitalizeFirstLetter } from '@sobrou/domain/titleCase';
import { getErrorReason } from '../utils/errors.js';
import * as english from './en/index.js';
import * as portuguese from './pt-BR/index.js';

export const MESSAGES = { 'pt-BR': { ...portuguese }, en: { ...english } };

const translators = new Map();

/** Everyday Brazilian Portuguese, like English, uses the singular only for 1. The `zero` form is optional. */
function selectPluralForm(forms, count) {
  if (count === undefined) return undefined;
  return forms?.[['zero', 'one'][count]] ?? forms?.other;
}

function createTranslator(language) {
  /** Returns the message at the dotted path `key`, or the group of messages there. */
  function t(key, values = {}) {
    const entry = key.split('.').reduce((group, name) => group?.[name], MESSAGES[language]);
    const message = selectPluralForm(entry, values.count) ?? entry ?? values.defaultValue;
    if (message === undefined) console.error(`Language ${language} has no message "${key}"`);
    // One pass over the message, so that a value which contains `%{name}` stays text.
    return typeof message === 'string' ? message.replace(/%\{(\w+)\}/g, (_, name) => values[name]) : message;
  }

  function formatWithPattern(patternName, calendarDate) {
    const [year, paddedMonth, paddedDay] = calendarDate.split('-');
    const month = t('calendar.months')[Number(paddedMonth) - 1];
    const weekday = t('calendar.weekdays')[toLocalDate(calendarDate).getDay()];
    const parts = {
      year,
      paddedMonth,
      paddedDay,
      month,
      weekday,
      shortMonth: month.slice(0, 3),
      day: Number(paddedDay),
    };
    return t(`calendar.patterns.${patternName}`, parts);
  }

  return {
    language,
    t,
    /** `patternName` is `date` (07/01/2027), `day` (7 de janeiro) or `weekday` (Quinta, 7 de janeiro). */
    formatDate: (calendarDate, patternName = 'date') => formatWithPattern(patternName, calendarDate),
    /** Without `patternName` (`monthAndYear`, `month`, `shortMonth`), it is a heading: Janeiro de 2027. */
    formatMonth(monthKey, patternName) {
      const text = formatWithPattern(patternName ?? 'monthAndYear', `${monthKey}-01`);
      return patternName ? text : capitalizeFirstLetter(text);
    },
    /** Returns the message `errors.REASON` for `error`, and never a raw code. */
    describeError: (error) => t(`errors.${getErrorReason(error)}`, { defaultValue: t('errors.unexpected') }),
  };
}

export function getTranslator(language) {
  if (!translators.has(language)) translators.set(language, createTranslator(language));
  return translators.get(language);
}
