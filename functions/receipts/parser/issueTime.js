import { isCalendarDate } from '@sobrou/domain/dates';
import { findPortalByAccessKey } from '@sobrou/domain/nfce/portals';

const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';
const ISSUE_TIME_PATTERN =
  /Emiss\S{1,4}o ?:? ?(\d\d?\/\d\d?\/\d{4}\D{1,8}\d\d:\d\d(?::\d\d)?(?: ?[+-]\d\d:\d\d)?)/i;
const ISSUE_TIME_AFTER_SERIES_PATTERN = new RegExp(
  String.raw`S\S{1,4}rie ?: ?\d{1,3} (?:Data de )?${ISSUE_TIME_PATTERN.source}`,
  'i',
);
const DATE_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4})/;
const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)\D{1,8}((?:[01]\d|2[0-3]):[0-5]\d)(:[0-5]\d)? ?([+-]0\d:00)?/;

const offsetFormatsByTimeZone = new Map();

function getUtcOffset(timeZone, instant) {
  if (!offsetFormatsByTimeZone.has(timeZone)) {
    offsetFormatsByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
    );
  }
  return offsetFormatsByTimeZone.get(timeZone).format(instant).split('GMT')[1];
}

/** Returns the printed issue time. The one after the series wins over any in the store's free text. */
export function findIssueTime(text) {
  return (ISSUE_TIME_AFTER_SERIES_PATTERN.exec(text) ?? ISSUE_TIME_PATTERN.exec(text))?.[1] ?? '';
}

/**
 * Converts `printedTime` (Brazilian or ISO order) to ISO 8601, with its own UTC offset or else that
 * of the state in `accessKey`. Returns null when it is not a valid time.
 */
export function parseIssueTime(printedTime, accessKey) {
  const match = DATE_TIME_PATTERN.exec(
    printedTime.replace(
      DATE_PATTERN,
      (_, day, month, year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
    ),
  );
  if (!match || !isCalendarDate(match[1])) return null;
  const [, date, time, seconds = ':00', printedOffset] = match;
  const localTime = `${date}T${time}${seconds}`;
  const timeZone = findPortalByAccessKey(accessKey)?.timeZone ?? DEFAULT_TIME_ZONE;
  const issuedAt = localTime + (printedOffset ?? getUtcOffset(timeZone, Date.parse(`${localTime}-03:00`)));
  return Number.isNaN(Date.parse(issuedAt)) ? null : issuedAt;
}
