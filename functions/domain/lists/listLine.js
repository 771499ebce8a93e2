import { COLLECTIONS } from '../collections.js';
import { foldText } from '../text.js';
import { parseProductAttributes } from '../products/attributes.js';
import { toSingular } from '../products/inflection.js';
import { CONTAINER_WORDS } from '../products/lexicon/commonWords.js';
import { CASE_PACK_COUNTS, PIECE_GRAMS, STANDARD_PACK_AMOUNTS } from '../products/lexicon/typicalSizes.js';
import {
  findMeasureUnit,
  NUMBER_SOURCE,
  parseDecimal,
  roundToThousandths,
  UNIT_SOURCE,
} from '../products/measures.js';
import { getTypeDefinition } from '../products/productType.js';
import { correctSpelling } from '../products/spelling.js';
import { stripListMarkers } from './listMarkers.js';
import { completeContainerPhrase, normalizeWording, stripRequestWords } from './wording.js';

const { label: LABEL_FIELD, quantity: QUANTITY_FIELD } = COLLECTIONS.listItems.fields;

const VALUE_BY_NUMBER_WORD = new Map(
  Object.entries({
    '1/2': 0.5,
    '½': 0.5,
    '1/4': 0.25,
    meio: 0.5,
    meia: 0.5,
    um: 1,
    uma: 1,
    dois: 2,
    duas: 2,
    tres: 3,
    três: 3,
    quatro: 4,
    cinco: 5,
    seis: 6,
    sete: 7,
    oito: 8,
    nove: 9,
    dez: 10,
    onze: 11,
    doze: 12,
    quinze: 15,
    'vinte e quatro': 24,
    vinte: 20,
    trinta: 30,
  }),
);
const LIST_UNIT_BY_BASE_UNIT = { g: 'kg', ml: 'l' };

const AMOUNT = `((?:${[...VALUE_BY_NUMBER_WORD.keys()].join('|')})(?= |kg)|${NUMBER_SOURCE})`;
const LEADING_PATTERN = new RegExp(
  `^${AMOUNT}(?: ?(${UNIT_SOURCE})\\.?( e mei[oa])?| ?([x×]|(?:cx|pct?|pcte)s?\\.?)(?= ))?(?:(?: ?[-–:])? (?:de )?|-?(?=[a-zà-ÿ]{4}))(.+)$`,
  'i',
);
const TRAILING_PACK_COUNT_PATTERN =
  /^(.+?)(?: ?[-–:=,])? (?:[x×] ?(\d+)|(\d+) ?(?:[x×]|caixas?|cxs?|pacotes?|pcts?|latas?|garrafas?|potes?))$/i;
const TRAILING_NUMBER_PATTERN = /^(.+?)(?: ?\((\d+)x?\)|(?: [-–=]|[:,]) (\d+)| ([1-9]))$/;
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `^(.+?)(?: [-–=]|[:,])? \\(?${AMOUNT} ?(${UNIT_SOURCE})?\\)?$`,
  'i',
);
const CASE_PATTERN = /^fardos? de (.+?)(?: (?:com|c\/) ?(\d+)(?: un\w*)?)?$/i;
// The number after one of these words is part of the name.
const NUMBERED_WORD_PATTERN = / (?:tipo|tp|n[º°.]?|n[uú]mero|mach|[oô]mega|com|c\/?|pague|\d em|fases?)$/i;
// The digit after an infant formula is its stage.
const FORMULA_STAGE_PATTERN = /\b(?:aptamil|nan|nestogeno|f[oó]rmula)(?: [a-zà-ÿ]+)* [1-3]$/i;

const findType = (label) => getTypeDefinition(parseProductAttributes(correctSpelling(label)).type) ?? {};

/**
 * A quantity counts packs or kilograms, so a number of pieces goes into the label: `12 ovos` is not twelve
 * trays, and `6 bananas` gets an estimated mass instead of 6 kg.
 */
function createPieceLine(label, pieceCount, countsPacks) {
  // Bread that is counted without a kind is the bakery's roll.
  if (foldText(label) === 'paes' && !countsPacks) return createPieceLine(`${label} franceses`, pieceCount);
  const { type, size } = parseProductAttributes(label);
  const leadingWord = toSingular(foldText(label).split(' ')[0]);
  if (size || (CONTAINER_WORDS.has(leadingWord) && leadingWord !== 'cabeca')) return null;
  const isHalf = pieceCount === 0.5;
  const countedLabel = isHalf ? `${label} (metade)` : `${label} ${pieceCount} un`;
  if (countedLabel.length > LABEL_FIELD.maxLength) return null;
  if (PIECE_GRAMS[type] && (isHalf || Number.isInteger(pieceCount)))
    return { label: countedLabel, quantity: (pieceCount * PIECE_GRAMS[type]) / 1000, unit: 'kg' };
  const countsPieces = findType(label).isCountedByPiece && !countsPacks && pieceCount > 1;
  return countsPieces ? { label: countedLabel, quantity: 1, unit: 'un' } : null;
}

/** Receipts price the packs of a case, so `fardo de cerveja` counts its stated or usual number of cans. */
function createCaseLine(label, caseCount) {
  const [, contents = '', statedPackCount] = CASE_PATTERN.exec(label) ?? [];
  const { type, packCount } = parseProductAttributes(contents);
  if (!CASE_PACK_COUNTS[type] || packCount > 1) return null;
  const quantity = caseCount * Number(statedPackCount ?? CASE_PACK_COUNTS[type]);
  return { label: `${contents} (fardo)`, quantity, unit: 'un' };
}

/**
 * Gives an edited item the estimated mass that typing it would give: 3 units of `Tomate`, or `Bananas 6 un`
 * renamed to `Bananas 12 un`.
 */
export function estimatePieceMass(item, originalItem) {
  const { type, size } = parseProductAttributes(item.label);
  const isRecounted =
    size?.unit === 'un' && size.amount !== parseProductAttributes(originalItem.label).size?.amount;
  if (isRecounted && PIECE_GRAMS[type] && item.unit === 'kg' && item.quantity === originalItem.quantity)
    return {
      ...item,
      quantity: Math.min(QUANTITY_FIELD.max, Math.ceil(size.amount * PIECE_GRAMS[type]) / 1000),
    };
  const isCounted = item.unit === 'un' && item.quantity > 1;
  return (isCounted && createPieceLine(item.label, item.quantity, true)) || item;
}

function createLine(
  typedLabel,
  amountText,
  { unitSpelling = 'un', hasHalf = false, countsPacks = false } = {},
) {
  const unit = findMeasureUnit(unitSpelling);
  if (!unit.baseUnit) return null;
  const label = completeContainerPhrase(correctSpelling(typedLabel));
  const value = VALUE_BY_NUMBER_WORD.get(amountText.toLowerCase()) ?? parseDecimal(amountText, unit);
  const amount = (value + (hasHalf ? 0.5 : 0)) * unit.factor;
  if (unit.baseUnit !== 'un')
    return { label, quantity: amount / 1000, unit: LIST_UNIT_BY_BASE_UNIT[unit.baseUnit] };
  return (
    createCaseLine(label, amount) ??
    createPieceLine(label, amount, countsPacks) ?? { label, quantity: amount, unit: 'un' }
  );
}

function readLeadingQuantity(text) {
  const match = LEADING_PATTERN.exec(text);
  if (!match) return null;
  const [, amountText, unitSpelling, halfText, packMarker, label] = match;
  // `3 Corações` is a brand, `meia calça` and `meio da asa` are products.
  const startsName = parseProductAttributes(text).firstWord?.startsWith(
    `${VALUE_BY_NUMBER_WORD.get(amountText.toLowerCase()) ?? amountText} `,
  );
  const isHalfInName = !unitSpelling && /^mei/i.test(amountText) && findType(label).aisle !== 'produce';
  if (startsName || isHalfInName || /^(?:reais|e) /i.test(label)) return null;
  return createLine(label, amountText, {
    unitSpelling,
    hasHalf: Boolean(halfText),
    countsPacks: Boolean(packMarker),
  });
}

function readTrailingCount(text) {
  const packCountMatch = TRAILING_PACK_COUNT_PATTERN.exec(text);
  const [, label, ...amountTexts] = packCountMatch ?? TRAILING_NUMBER_PATTERN.exec(text) ?? [];
  if (!label || NUMBERED_WORD_PATTERN.test(label)) return null;
  return createLine(label, amountTexts.find(Boolean), { countsPacks: packCountMatch !== null });
}

/**
 * A final amount is a pack size (`arroz 5kg`), except for loose goods (`tomate 2kg`), units (`leite 3 un`) and
 * multiples of a standard pack (`leite 6 litros`, `leite 12`).
 */
function readTrailingAmount(text) {
  const [, label, amountText, unitSpelling] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  if (!label || NUMBERED_WORD_PATTERN.test(label)) return null;
  const { id, isWeighed, isCounted, isCountedByPiece } = findType(label);
  const { baseUnit } = unitSpelling ? findMeasureUnit(unitSpelling) : {};
  const { type, size } = parseProductAttributes(correctSpelling(text));
  const packCount = size?.amount / STANDARD_PACK_AMOUNTS[type];
  const isQuantity = unitSpelling
    ? (baseUnit === 'g' && isWeighed) ||
      (baseUnit === 'un' && !isCounted) ||
      (packCount > 1 && Number.isInteger(packCount))
    : isCountedByPiece || (id in STANDARD_PACK_AMOUNTS && amountText.length <= 2);
  return isQuantity ? createLine(label, amountText, { unitSpelling }) : null;
}

function readTrailingQuantity(text) {
  return FORMULA_STAGE_PATTERN.test(text) ? null : (readTrailingCount(text) ?? readTrailingAmount(text));
}

function readLine(typedText) {
  const text = normalizeWording(typedText);
  return (
    readLeadingQuantity(text) ??
    readTrailingQuantity(text) ?? { label: correctSpelling(text), quantity: 1, unit: 'un' }
  );
}

/**
 * Parses one typed list item.
 * @returns {{ label: string, quantity: number, unit: 'un'|'kg'|'l' } | { error: 'missingLabel'|'labelTooLong'|'quantityOutOfRange' }}
 */
export function parseListLine(line) {
  const text = stripListMarkers(line);
  if (text.length > LABEL_FIELD.maxLength) return { error: 'labelTooLong' };
  const requestedLine = readLine(stripRequestWords(text));
  const { label, quantity, unit } = findType(requestedLine.label).id ? requestedLine : readLine(text);
  if (label.length > LABEL_FIELD.maxLength) return { error: 'labelTooLong' };
  if (findMeasureUnit(label) || /^[\d.,]*$/.test(parseProductAttributes(label).firstWord ?? ''))
    return { error: 'missingLabel' };

  if (quantity < QUANTITY_FIELD.min || quantity > QUANTITY_FIELD.max) return { error: 'quantityOutOfRange' };
  return { label, quantity: roundToThousandths(quantity), unit };
}
