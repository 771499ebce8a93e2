import { parseProductAttributes } from '../products/attributes.js';
import { parseListLine, stripListMarkers } from './listLine.js';

export const MAX_PASTED_ITEM_COUNT = 200;
const MAX_TEXT_LENGTH = 30_000;
const INLINE_SEPARATOR_PATTERN = /(;|, | e |,(?!\d))/i;
const DASH_NUMBER_PATTERN = /^(\d+) ?[-–] ?/;

function namesProduct(text) {
  const { label } = parseListLine(text);
  return label !== undefined && parseProductAttributes(label).type !== null;
}

/**
 * Splits `arroz, feijão e leite`. A comma separates items only before a known product, and `e` only after such
 * a comma, so `leite, sem lactose` and `biscoito água e sal` stay whole.
 */
function splitEnumeration(line) {
  const [firstPart, ...otherParts] = line.split(INLINE_SEPARATOR_PATTERN);
  const entries = [firstPart];
  for (let index = 0; index < otherParts.length; index += 2) {
    const [separator, part] = otherParts.slice(index, index + 2);
    const isConjunction = /e/i.test(separator);
    const endsEnumeration =
      entries.length > 1 &&
      index === otherParts.length - 2 &&
      !/ [aá]gua$/i.test(entries[entries.length - 1]);
    if (separator === ';' || ((!isConjunction || endsEnumeration) && namesProduct(part))) entries.push(part);
    else entries[entries.length - 1] += separator + part;
  }
  return entries.map((entry) => entry.trim()).filter(Boolean);
}

/** `1 - arroz` is a quantity, unless every line is numbered in sequence. */
function stripDashNumbering(lines) {
  const isNumbered = lines.every((line, index) => Number(DASH_NUMBER_PATTERN.exec(line)?.[1]) === index + 1);
  return isNumbered ? lines.map((line) => line.replace(DASH_NUMBER_PATTERN, '')) : lines;
}

/**
 * Parses typed or pasted text into list `items`. Blank lines and headings (`Feira:`) are skipped.
 * `rejectedLines` holds the `text` and `error` of everything else.
 */
export function parseListText(text) {
  const oversizedResult = { items: [], rejectedLines: [{ text, error: 'tooManyItems' }] };
  if (text.length > MAX_TEXT_LENGTH) return oversizedResult;
  const lines = text
    .split(/[\r\n\u2028\u2029]+/)
    .map(stripListMarkers)
    .filter(Boolean);
  const itemLines = lines.filter((line) => lines.length === 1 || !line.endsWith(':'));
  const entries = stripDashNumbering(itemLines).flatMap(splitEnumeration);
  if (entries.length > MAX_PASTED_ITEM_COUNT) return oversizedResult;
  const results = entries.map((entry) => ({ entry, result: parseListLine(entry) }));
  return {
    items: results.filter(({ result }) => !result.error).map(({ result }) => result),
    rejectedLines: results
      .filter(({ result }) => result.error)
      .map(({ entry, result }) => ({ text: entry, error: result.error })),
  };
}
