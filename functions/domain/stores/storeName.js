import { collapseWhitespace, foldText } from '../text.js';
import { isMinorWord, toTitleCase } from '../titleCase.js';
import { TRADE_NAMES } from './tradeNames.js';

// Twice the NF-e schema maximum. It bounds the backtracking of the suffix pattern on a forged name.
const MAX_NAME_LENGTH = 120;
const EXPANSIONS = new Map([
  ['cia', 'companhia'],
  ['com', 'comercio'],
  ['ind', 'industria'],
  ['alim', 'alimentos'],
]);
const WORDS_BY_ABBREVIATION = new Map([
  ['coml', 'Comercial'],
  ['dist', 'Distribuidora'],
  ['distrib', 'Distribuidora'],
  ['superm', 'Supermercado'],
]);
// A name cut at the portal's length limit can end in a preposition.
const CORPORATE_SUFFIX_PATTERN =
  /[ ,.-]+(?:lt|ltda?|limitada|s[./ ]{0,2}a|me|mei|epp|eirel[il]?|slu|(?:[&e] ?)?cia|d[aeo]s?|sociedade(?: an[oô]nima)?|unipessoal|em recupera[cç][aã]o judicial)[ ,.-]*$/i;
// Tills add a branch number before the name, or a branch name after the company type.
const BRANCH_PATTERN = /^\(\d+\) ?|( (?:ltda|eireli|s\/a|s\.a))\b.*$/gi;
// A sole trader's legal name includes the root of the CNPJ or the owner's CPF.
const TAX_ID_PATTERN = /^\d{2}\.?\d{3}\.?\d{3} | \d{3}\.?\d{3}\.?\d{3}-?\d{2}$/;
const INITIALISM_PATTERN = /^(?!(?:dr|sr|jr|st)$)[b-df-hj-np-tv-xz]{2,4}$/i;
const ACCENTED_WORDS = new Map(
  `Açougue Alimentação Alimentícios Antônio Armazém Atacadão Café Combustíveis Comércio Construção Conveniência
  Distribuição Domésticas Empório Exportação Farmacêuticos Farmácia Farmácias Gêneros Importação Indústria 
  Irmãos João José Mercadão Pães Pão Petróleo Preço Produção Sacolão São Serviço Serviços União Varejão`
    .split(/\s+/)
    .map((word) => [foldText(word), word]),
);

function toComparisonKey(legalName) {
  return foldText(legalName)
    .replace(/\bs[./ ]+a\b/g, 'sa')
    .split(/[^a-z0-9]+/)
    .map((word) => EXPANSIONS.get(word) ?? word)
    .filter((word) => word !== '' && !isMinorWord(word))
    .join(' ');
}

function findTradeName(legalName) {
  const key = `${toComparisonKey(legalName)} `;
  return TRADE_NAMES.find(([, ...prefixes]) => prefixes.some((prefix) => key.startsWith(`${prefix} `)))?.[0];
}

function removeCorporateSuffixes(name) {
  const shorterName = name.replace(CORPORATE_SUFFIX_PATTERN, '');
  return shorterName === name ? name : removeCorporateSuffixes(shorterName);
}

function restoreSpelling(word) {
  if (INITIALISM_PATTERN.test(word)) return word.toUpperCase();
  const key = foldText(word);
  return ACCENTED_WORDS.get(key) ?? WORDS_BY_ABBREVIATION.get(key.replace(/\.$/, '')) ?? word;
}

/** Returns a chain's trade name, or else the legal `name` without its company type, in title case. */
export function getReadableStoreName({ cnpj, name }) {
  const legalName = collapseWhitespace(name).slice(0, MAX_NAME_LENGTH).replace(BRANCH_PATTERN, '$1');
  if (legalName === '') return `CNPJ ${cnpj}`;
  const shortName = removeCorporateSuffixes(legalName).replace(TAX_ID_PATTERN, '');
  return (
    findTradeName(legalName) ??
    toTitleCase(shortName || legalName)
      .split(' ')
      .map(restoreSpelling)
      .join(' ')
  );
}
