import { foldText } from '../text.js';

const PLURAL_ENDINGS = [
  [/[oa]es$/, 'ao'],
  [/([aeo])is$/, '$1l'],
  [/ns$/, 'm'],
  // `franceses` gets the stem of `frances`.
  [/eses$/, 'e'],
  [/^paezinhos$/, 'paozinho'],
  [/([aeiou][rz])es$/, '$1'],
  [/(...)s$/, '$1'],
];
const FEMININE_NOUN_PATTERN =
  /^(?!(?:lava|limpa|lustra|porta|tira)$)(?:.*[aã]|.*agem|(?:ração|loção|carne|couve|alface|maionese|noz|aguardente))e?s?$/i;

/** Returns the singular of a folded Portuguese word. */
export function toSingular(word) {
  const ending = word.endsWith('s') && PLURAL_ENDINGS.find(([pattern]) => pattern.test(word));
  return ending ? word.replace(...ending) : word;
}

/** Returns a `[word, singular]` pair for each folded word of `text`. */
export function listWordForms(text) {
  return foldText(text)
    .split(' ')
    .map((word) => [word, toSingular(word)]);
}

/** Gives `lexiconWord` the ending of `foldedForm`, keeping its accents: `Limão` and `limoes` give `Limões`. */
export function copyEnding(lexiconWord, foldedForm) {
  const foldedWord = foldText(lexiconWord);
  let index = 0;
  while (index < foldedWord.length && foldedWord[index] === foldedForm[index]) index += 1;
  return lexiconWord.slice(0, index) + foldedForm.slice(index).replace(/^oes$/, 'ões');
}

/** Inflects a masculine singular `adjective` for the gender and number of `noun`. */
export function inflectAdjective(adjective, noun) {
  const singular = FEMININE_NOUN_PATTERN.test(noun) ? adjective.replace(/o$/, 'a') : adjective;
  return /[aeo]s$/.test(noun) ? `${singular}s` : singular;
}
