import { collapseWhitespace, foldText } from '../text.js';
import { findMeasureUnit, NUMBER_SOURCE, parseDecimal, roundToThousandths, UNIT_SOURCE } from './measures.js';

// The NF-e schema limits a description to 120 characters.
const MAX_TEXT_LENGTH = 200;
// A final `500M` is a truncated `500ML`; goods sold by length are shorter.
const MIN_TRUNCATED_MILLILITRES = 150;
// Above this, `LEVE 500 PAGUE 450` states grams or millilitres.
const MAX_PROMOTION_COUNT = 120;
const PREPOSITION_BY_INITIAL = { c: 'com', s: 'sem', p: 'para' };

export function createWordToken(printed) {
  const word = /^\w+$/.test(printed) ? printed : foldText(printed).replace(/['’&]/g, '');
  return { kind: 'word', word, printed };
}

function createMeasureToken({ packCountText, numberText, spelling, isLast }) {
  const isTruncated = isLast && spelling === 'm' && Number(numberText) >= MIN_TRUNCATED_MILLILITRES;
  // `1250KG` is `1,250KG` without its separator.
  const isMisprinted = spelling === 'kg' && /^\d{4}$/.test(numberText);
  const unit = findMeasureUnit(isTruncated ? 'ml' : isMisprinted ? 'g' : spelling);
  const value = parseDecimal(numberText, unit);
  const text = `${packCountText ? `${packCountText} x ` : ''}${String(value).replace('.', ',')} ${unit.symbol}`;
  if (!unit.baseUnit || value === 0) return { kind: 'literal', text };
  const amount = roundToThousandths(value * unit.factor);
  const packCount = Number(packCountText) || 1;
  if (unit.baseUnit === 'un') return { kind: 'count', text, count: amount * packCount };
  return { kind: 'measure', text, amount, unit: unit.baseUnit, packCount };
}

function createPromotionToken([, takenText, takenUnit, paidText, paidUnit]) {
  const formatAmount = (numberText, spelling) =>
    spelling ? `${numberText} ${findMeasureUnit(spelling).symbol}` : numberText;
  const text = `Leve ${formatAmount(takenText, takenUnit)} Pague ${formatAmount(paidText, paidUnit)}`.trim();
  const spelling = takenUnit ?? paidUnit;
  if (spelling) return { ...createMeasureToken({ numberText: takenText, spelling }), text };
  const count = Number(takenText);
  return count > MAX_PROMOTION_COUNT
    ? { kind: 'literal', text }
    : { kind: 'count', text, count, isMultipack: true };
}

const LETTER = '[a-zà-öø-ÿ]';
const isLastMatch = (match) => ['', ' un'].includes(match.input.slice(match.index + match[0].length));

/** Pairs of a pattern and a token factory, tried in order at each index. */
const TOKEN_RULES = [
  ['ref(?:[:-]|\\.(?= [a-z]{0,3}-?\\d))', () => ({ kind: 'literal', text: 'Ref.' })],
  [
    `(?:leve|lv|l)\\.? ?(\\d+)(?: ?(${UNIT_SOURCE}))?[ /]?(?:pague|pag|pg|p)(?!${LETTER})\\.? ?(\\d*)(?: ?(${UNIT_SOURCE}))?`,
    createPromotionToken,
  ],
  [
    `(?:leve|lv|l) ?(?:\\+|mais) ?(?:pague|pg|p)(?!${LETTER}) ?(?:-|menos)?`,
    () => ({ kind: 'literal', text: 'Leve Mais Pague Menos' }),
  ],
  [
    // Some stores print the decimal separator as a space: `1 5L`.
    `([12]) (5|25) ?(l|lt|lts)(?!${LETTER})`,
    ([, integerText, fractionText, spelling]) =>
      createMeasureToken({ numberText: `${integerText},${fractionText}`, spelling }),
  ],
  [
    `${NUMBER_SOURCE}(?:[cm]?m)?(?:x${NUMBER_SOURCE}(?:[cm]?m)?)+(?![.,]?\\d| ?${UNIT_SOURCE}|${LETTER})`,
    ([dimensions]) => ({
      kind: 'literal',
      text: dimensions
        .replace(/\./g, ',')
        .replace(/[cm]?m/g, ' $&')
        .replace(/mx/g, 'm x '),
    }),
  ],
  [
    `(?:(\\d{1,3}) ?x ?)?(${NUMBER_SOURCE}) ?(${UNIT_SOURCE}|kg|ml)`,
    (match) =>
      createMeasureToken({
        packCountText: match[1],
        numberText: match[2],
        spelling: match[3],
        isLast: isLastMatch(match),
      }),
  ],
  [
    `(?:c/ ?|com |c ?)0*([1-9]\\d{0,2})(?: ?(?=u|r)(${UNIT_SOURCE})|(?= [gm]$)|(?![.,]?\\d|%| ?${UNIT_SOURCE}|x))`,
    ([, countText, spelling]) => ({
      kind: 'count',
      text: `com ${countText}${spelling ? ` ${findMeasureUnit(spelling).symbol}` : ''}`,
      count: Number(countText),
    }),
  ],
  [
    `(meia |1/2 ?)?(?:d[uú]zia|dz)(?!${LETTER})`,
    ([, half]) => ({ kind: 'count', text: half ? 'Meia Dúzia' : 'Dúzia', count: half ? 6 : 12 }),
  ],
  [
    `(?:tipo|tp|t)[ .-]?([12])(?![.,]?\\d| ?${UNIT_SOURCE})`,
    ([, grade]) => ({ kind: 'literal', text: `Tipo ${grade}` }),
  ],
  ['s[/.] ?coxa', () => createWordToken('sobrecoxa')],
  ['([csp])/', ([, initial]) => createWordToken(PREPOSITION_BY_INITIAL[initial])],
  ['\\+', () => ({ kind: 'literal', text: '+' })],
  [
    `${LETTER}+(?:['’&]${LETTER}+)+|${LETTER}{3,}|${LETTER}+(?=${NUMBER_SOURCE}${UNIT_SOURCE})|${NUMBER_SOURCE}(?:%|(?=${LETTER}{3})|(?!\\w))|(?:${LETTER}|[\\dªº\\u0100-\\u1fff\\u3040-\\ud7ff])+`,
    ([printed]) => createWordToken(printed),
  ],
].map(([source, createToken]) => ({ pattern: new RegExp(source, 'y'), createToken }));

function readToken(text, index) {
  for (const { pattern, createToken } of TOKEN_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { token: createToken(match), length: match[0].length };
  }
  return null;
}

/**
 * Splits a description into tokens of kind `word`, `measure` (mass or volume), `count` or `literal`.
 * `separator` is the text to show before the token.
 */
export function tokenizeDescription(description) {
  const text = collapseWhitespace(description.slice(0, MAX_TEXT_LENGTH).normalize('NFC')).toLowerCase();
  const tokens = [];
  let skippedText = '';
  for (let index = 0; index < text.length;) {
    const result = text[index] === ' ' ? null : readToken(text, index);
    if (result) {
      const isBetweenWords = result.token.kind === 'word' && tokens[tokens.length - 1]?.kind === 'word';
      result.token.separator = isBetweenWords && ['/', '-', ' & '].includes(skippedText) ? skippedText : ' ';
      tokens.push(result.token);
    }
    skippedText = result ? '' : skippedText + text[index];
    index += result?.length ?? 1;
  }
  return tokens;
}
