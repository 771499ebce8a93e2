import { parseProductAttributes } from '../products/attributes.js';
import { UNIT_SOURCE } from '../products/measures.js';
import { foldText } from '../text.js';
import { parseListLine } from './listLine.js';
import { stripListMarkers } from './listMarkers.js';

export const MAX_PASTED_ITEM_COUNT = 200;
const MAX_TEXT_LENGTH = 30_000;
// Lines, separators and the parts between them. Splitting takes quadratic time in their number.
const MAX_TOKEN_COUNT = 5 * MAX_PASTED_ITEM_COUNT;
const INLINE_SEPARATOR_PATTERN = /(;|, | [e+] |,(?!\d))/i;
const DASH_NUMBER_PATTERN = /^(\d+) ?[-–] ?/;
const BARE_NUMBER_PATTERN = /^(\d+) /;
// Fewer lines can count 1, 2, 3 by coincidence.
const MIN_BARE_NUMBERED_LINE_COUNT = 4;
const LEADING_MEASURE_PATTERN = new RegExp(`^\\d+ ${UNIT_SOURCE}`, 'i');
const LEADING_PLURAL_PATTERN = /^\d+ \S+s(?: |$)/i;
const COMPOUND_NAME_PATTERN =
  /(?:bisc|bolacha|cracker|tempero).{0,30} (?:agua|alho) e sal\b|\bcoxas? e sobrecoxas?\b/;
const TITLE_PATTERN = /^(.*?)(?:(: ?|[;,] ?| [-–] )(.*))?$/;
const HEADING_PATTERN =
  /^(?:(?:lista|compras)(?: (?:d[aeo]|para|pr[ao]) .*)?|(?:super)?mercado|feira|sacolao|acougue|padaria|farmacia|hortifruti|mercearia|limpeza|higiene(?: pessoal)?|laticinios|congelados|outros)$/;

function parseAttributes(text) {
  return parseProductAttributes(parseListLine(text).label ?? '');
}

/** `arroz e feijão` names two products; `coxa e sobrecoxa` and `iogurte morango e banana` name one. */
function isUnqualifiedProduct(text) {
  const { type, brand, variants, tokens } = parseAttributes(text);
  return type !== null && brand === null && variants.length + tokens.length === 0 && !/\bkit /i.test(text);
}

/**
 * Splits `arroz, feijão e leite`. A comma separates items only before a known product, and `e` only after such
 * a comma or an unqualified product, so `leite, sem lactose` and `biscoito água e sal` stay whole.
 */
function splitEnumeration(line) {
  const [firstPart, ...otherParts] = line.split(INLINE_SEPARATOR_PATTERN);
  const entries = [firstPart];
  for (let index = 0; index < otherParts.length; index += 2) {
    const [separator, part] = otherParts.slice(index, index + 2);
    const lastEntry = entries[entries.length - 1];
    const endsEnumeration =
      entries.length > 1 &&
      index === otherParts.length - 2 &&
      !COMPOUND_NAME_PATTERN.test(foldText(lastEntry + separator + part));
    const canSeparate = separator.startsWith(',')
      ? !/^amor$/i.test(lastEntry)
      : endsEnumeration || isUnqualifiedProduct(lastEntry);
    if (separator === ';' || (canSeparate && parseAttributes(part).type)) entries.push(part);
    else entries[entries.length - 1] += separator + part;
  }
  return entries.map((entry) => entry.trim()).filter(Boolean);
}

/** A unit after any number, or a plural after each number above 1, marks the numbers as quantities. */
function hasLeadingQuantities(lines) {
  return (
    lines.some((line) => LEADING_MEASURE_PATTERN.test(line)) ||
    lines.slice(1).every((line) => LEADING_PLURAL_PATTERN.test(line))
  );
}

/** Returns `lines` without their numbers if those run in sequence. Otherwise null: the numbers are quantities. */
function stripNumbering(lines) {
  const patterns = [
    DASH_NUMBER_PATTERN,
    ...(lines.length < MIN_BARE_NUMBERED_LINE_COUNT || hasLeadingQuantities(lines)
      ? []
      : [BARE_NUMBER_PATTERN]),
  ];
  const numberPattern = patterns.find((pattern) =>
    lines.every((line, index) => Number(pattern.exec(line)?.[1]) === index + 1),
  );
  return numberPattern ? lines.map((line) => line.replace(numberPattern, '')) : null;
}

/** `arroz:` is an item unless a product follows it. */
function stripItemColon(line, index, lines) {
  if (!line.endsWith(':') || !parseAttributes(line).type) return line;
  const nextItemLine = lines.slice(index + 1).find((nextLine) => !nextLine.endsWith(':')) ?? '';
  return parseAttributes(nextItemLine).type ? line : line.slice(0, -1);
}

/** Groups `lines` under their headings, which are dropped: `Bebidas:`, `Lista do mês`, `Feira: banana`. */
function splitSections(lines) {
  const sections = [[]];
  for (const line of lines) {
    const [, title, separator = '', remainder = ''] = TITLE_PATTERN.exec(line);
    const isTitle = HEADING_PATTERN.test(foldText(title));
    // Without a product, the remainder belongs to the title: `Lista de compras - janeiro`.
    const hasItems =
      separator === ': ' ||
      (isTitle && splitEnumeration(remainder).some((entry) => parseAttributes(entry).type));
    // A title that runs up to a comma can include the first item.
    const isHeading = line.endsWith(':') || (isTitle && !(hasItems && separator.startsWith(',')));
    if (isHeading && (hasItems || lines.length > 1)) sections.push(hasItems ? [remainder] : []);
    else sections[sections.length - 1].push(line);
  }
  return sections;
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
  if (lines.flatMap((line) => line.split(INLINE_SEPARATOR_PATTERN)).length > MAX_TOKEN_COUNT)
    return oversizedResult;
  const sections = splitSections(lines.map(stripItemColon));
  // Numbering runs through the whole text or restarts under each heading.
  const itemLines =
    stripNumbering(sections.flat()) ?? sections.flatMap((section) => stripNumbering(section) ?? section);
  const entries = itemLines.flatMap(splitEnumeration);
  if (entries.length > MAX_PASTED_ITEM_COUNT) return oversizedResult;
  const results = entries.map((entry) => ({ entry, result: parseListLine(entry) }));
  return {
    items: results.filter(({ result }) => !result.error).map(({ result }) => result),
    rejectedLines: results
      .filter(({ result }) => result.error)
      .map(({ entry, result }) => ({ text: entry, error: result.error })),
  };
}
