import { toLocalDate } from '@sobrou/domain/dates';
import { I18n } from 'i18n-js';
import { getErrorReason } from '../utils/errors.js';
import * as english from './en/index.js';
import * as portuguese from './pt-BR/index.js';

export const MESSAGES = { 'pt-BR': { ...portuguese }, en: { ...english } };

const translators = new Map();

const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

function createTranslator(language) {
  const i18n = new I18n({ [language]: MESSAGES[language] }, { locale: language });
  // One pass over the message, so that a value which contains `%{name}` stays text.
  i18n.interpolate = (_, message, values) => message.replace(/%\{(\w+)\}/g, (_match, name) => values[name]);
  const t = (key, values) => i18n.t(key, values);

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
      return patternName ? text : capitalizeText(text);
    },
    /** Returns the message `errors.REASON` for `error`, and never a raw code. */
    describeError: (error) => t(`errors.${getErrorReason(error)}`, { defaultValue: t('errors.unexpected') }),
  };
}

export function getTranslator(language) {
  if (!translators.has(language)) translators.set(language, createTranslator(language));
  return translators.get(language);
}
