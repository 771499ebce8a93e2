import { COLLECTIONS } from '../collections.js';
import { collapseWhitespace, foldText } from '../text.js';
import { parseProductAttributes } from '../products/attributes.js';
import { toSingular } from '../products/inflection.js';
import { CONTAINER_WORDS } from '../products/lexicon/commonWords.js';
import { PIECE_GRAMS } from '../products/lexicon/typicalSizes.js';
import {
  findMeasureUnit,
  NUMBER_SOURCE,
  parseDecimal,
  roundToThousandths,
  UNIT_SOURCE,
} from '../products/measures.js';
import { getTypeDefinition } from '../products/productType.js';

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
    doze: 12,
  }),
);
const LIST_UNIT_BY_BASE_UNIT = { g: 'kg', ml: 'l' };

const AMOUNT = `((?:${[...VALUE_BY_NUMBER_WORD.keys()].join('|')})(?= |kg)|${NUMBER_SOURCE})`;
const LEADING_PATTERN = new RegExp(
  `^${AMOUNT}(?: ?(${UNIT_SOURCE})\\.?( e mei[oa])?| ?([x×])(?= ))?(?:(?: ?[-–:])? (?:de )?|(?=[a-zà-ÿ]{4}))(.+)$`,
  'i',
);
const TRAILING_PACK_COUNT_PATTERN =
  /^(.+?) (?:[x×] ?(\d+)|(\d+) ?(?:[x×]|caixas?|cxs?|pacotes?|pcts?|latas?|garrafas?|potes?))$/i;
const TRAILING_NUMBER_PATTERN = /^(.+?)(?: ?\((\d+)x?\)|(?: [-–]|[:,]) (\d+)| ([1-9]))$/;
const TRAILING_AMOUNT_PATTERN = new RegExp(
  `^(.+?)(?: [-–]|[:,])? \\(?${AMOUNT} ?(${UNIT_SOURCE})?\\)?$`,
  'i',
);
// The number after one of these words is part of the name.
const NUMBERED_WORD_PATTERN = / (?:tipo|tp|n[º°.]?|n[uú]mero|mach|[oô]mega|com|c\/?|pague)$/i;

const findType = (label) => getTypeDefinition(parseProductAttributes(label).type) ?? {};

/**
 * A quantity counts packs or kilograms, so a number of pieces goes into the label: `12 ovos` is not twelve
 * trays, and `6 bananas` gets an estimated mass instead of 6 kg.
 */
function createPieceLine(label, pieceCount, countsPacks) {
  const { type, size } = parseProductAttributes(label);
  const leadingWord = toSingular(foldText(label).split(' ')[0]);
  if (size || (CONTAINER_WORDS.has(leadingWord) && leadingWord !== 'cabeca')) return null;
  const countedLabel = `${label} ${pieceCount} un`;
  if (countedLabel.length > LABEL_FIELD.maxLength) return null;
  if (PIECE_GRAMS[type] && Number.isInteger(pieceCount))
    return { label: countedLabel, quantity: (pieceCount * PIECE_GRAMS[type]) / 1000, unit: 'kg' };
  const countsPieces = findType(label).isCountedByPiece && !countsPacks && pieceCount > 1;
  return countsPieces ? { label: countedLabel, quantity: 1, unit: 'un' } : null;
}

/** Gives an edited item, such as 3 units of `Tomate`, the estimated mass that typing it would give. */
export function estimatePieceMass(item) {
  const isCounted = item.unit === 'un' && item.quantity > 1;
  return (isCounted && createPieceLine(item.label, item.quantity, true)) || item;
}

function createLine(label, amountText, { unitSpelling = 'un', hasHalf = false, countsPacks = false } = {}) {
  const unit = findMeasureUnit(unitSpelling);
  if (!unit.baseUnit) return null;
  const value = VALUE_BY_NUMBER_WORD.get(amountText.toLowerCase()) ?? parseDecimal(amountText, unit);
  const amount = (value + (hasHalf ? 0.5 : 0)) * unit.factor;
  if (unit.baseUnit !== 'un')
    return { label, quantity: amount / 1000, unit: LIST_UNIT_BY_BASE_UNIT[unit.baseUnit] };
  return createPieceLine(label, amount, countsPacks) ?? { label, quantity: amount, unit: 'un' };
}

function readLeadingQuantity(text) {
  const match = LEADING_PATTERN.exec(text.replace(/^d[uú]zia /i, '1 $&'));
  if (!match) return null;
  const [, amountText, unitSpelling, halfText, multiplicationSign, label] = match;
  // `3 Corações` is a brand, `meia calça` and `meio da asa` are products.
  const startsName = parseProductAttributes(text).firstWord?.startsWith(
    `${VALUE_BY_NUMBER_WORD.get(amountText.toLowerCase()) ?? amountText} `,
  );
  if (startsName || (!unitSpelling && /^mei/i.test(amountText))) return null;
  return createLine(label, amountText, {
    unitSpelling,
    hasHalf: Boolean(halfText),
    countsPacks: Boolean(multiplicationSign),
  });
}

function readTrailingCount(text) {
  const packCountMatch = TRAILING_PACK_COUNT_PATTERN.exec(text);
  const [, label, ...amountTexts] = packCountMatch ?? TRAILING_NUMBER_PATTERN.exec(text) ?? [];
  if (!label || NUMBERED_WORD_PATTERN.test(label)) return null;
  return createLine(label, amountTexts.find(Boolean), { countsPacks: packCountMatch !== null });
}

/** A final amount is a pack size (`arroz 5kg`), except for loose goods (`tomate 2kg`) and units (`leite 3 un`). */
function readTrailingAmount(text) {
  const [, label, amountText, unitSpelling] = TRAILING_AMOUNT_PATTERN.exec(text) ?? [];
  if (!label || NUMBERED_WORD_PATTERN.test(label)) return null;
  const { isWeighed, isCounted, isCountedByPiece } = findType(label);
  const { baseUnit } = unitSpelling ? findMeasureUnit(unitSpelling) : {};
  const isQuantity = unitSpelling
    ? (baseUnit === 'g' && isWeighed) || (baseUnit === 'un' && !isCounted)
    : isCountedByPiece;
  return isQuantity ? createLine(label, amountText, { unitSpelling }) : null;
}

/**
 * Parses one typed list item.
 * @returns {{ label: string, quantity: number, unit: 'un'|'kg'|'l' } | { error: 'missingLabel'|'labelTooLong'|'quantityOutOfRange' }}
 */
export function parseListLine(line) {
  const text = stripListMarkers(line);
  if (text.length > LABEL_FIELD.maxLength) return { error: 'labelTooLong' };
  const { label, quantity, unit } = readLeadingQuantity(text) ??
    readTrailingCount(text) ??
    readTrailingAmount(text) ?? { label: text, quantity: 1, unit: 'un' };
  if (findMeasureUnit(label) || /^[\d.,]*$/.test(parseProductAttributes(label).firstWord ?? ''))
    return { error: 'missingLabel' };

  if (quantity < QUANTITY_FIELD.min || quantity > QUANTITY_FIELD.max) return { error: 'quantityOutOfRange' };
  return { label, quantity: roundToThousandths(quantity), unit };
}

/** Removes what messengers and note apps put around an item: sender, bullet, number, checkbox, emphasis. */
export function stripListMarkers(line) {
  return collapseWhitespace(line.replace(/[\u200b-\u200f\u202a-\u202e\ufe0f*_~]/g, ''))
    .replace(/^\[[\d/:, ]{8,}\] [^:]{1,40}: /, '')
    .replace(
      /^(?:[-–—+>•·\u2023\u25a0-\u27bf\u2b1b\u2b1c ]|[\ud83c-\ud83e][\udc00-\udfff]|[[(] ?[x✓]? ?[\])]|\d{1,3}(?:\)|\.(?!\d)))+/i,
      '',
    )
    .replace(/[.,;]$/, '');
}
