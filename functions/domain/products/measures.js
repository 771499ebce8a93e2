/** `factor` converts an amount in `symbol` to `baseUnit`. A length has no `baseUnit`: it is no pack size. */
const MEASURE_UNITS = [
  { symbol: 'kg', baseUnit: 'g', factor: 1000, spellings: 'kg kgs k quilo quilos kilo kilos' },
  { symbol: 'g', baseUnit: 'g', factor: 1, spellings: 'g gr grs grama gramas' },
  { symbol: 'L', baseUnit: 'ml', factor: 1000, spellings: 'l lt lts ltr lit litro litros' },
  { symbol: 'ml', baseUnit: 'ml', factor: 1, spellings: 'ml mls' },
  { symbol: 'un', baseUnit: 'un', factor: 1, spellings: 'u un und unds uni unid unids unidade unidades' },
  { symbol: 'Rolos', baseUnit: 'un', factor: 1, spellings: 'rl rls rolo rolos' },
  { symbol: 'dz', baseUnit: 'un', factor: 12, spellings: 'dz duzia duzias dúzia dúzias' },
  { symbol: 'mg', spellings: 'mg' },
  { symbol: 'm', spellings: 'm mt mts metros' },
  { symbol: 'cm', spellings: 'cm' },
  { symbol: 'mm', spellings: 'mm' },
];
const UNIT_BY_SPELLING = new Map(
  MEASURE_UNITS.flatMap((unit) => unit.spellings.split(' ').map((spelling) => [spelling, unit])),
);

export const NUMBER_SOURCE = '\\d+(?:[.,]\\d+)?';
export const UNIT_SOURCE = `(?:${[...UNIT_BY_SPELLING.keys()].join('|')})(?![a-zà-ÿ])`;

export function findMeasureUnit(spelling) {
  return UNIT_BY_SPELLING.get(spelling.toLowerCase());
}

/** Parses a decimal with either separator. `1.500` is 1500 unless `unit` is kilograms or litres. */
export function parseDecimal(numberText, unit) {
  const isGrouped = unit?.factor !== 1000 && /^[1-9]\d?\.\d{3}$/.test(numberText);
  return Number(isGrouped ? numberText.replace('.', '') : numberText.replace(',', '.'));
}

export function roundToThousandths(value) {
  return Math.round(value * 1000) / 1000;
}
