import { foldText } from '../text.js';
import { getLexicon } from './lexiconIndex.js';

/** Returns up to `limit` product names of the lexicon that start with `text`, shortest first. */
export function completeProductName(text, limit) {
  const prefix = foldText(text);
  const terms = (getLexicon().patternsByInitial.get(prefix[0]) ?? []).map(({ term }) => term);
  const names = terms
    .filter((term) => term.kind === 'type' && foldText(term.text).startsWith(prefix))
    .map((term) => term.text);
  return [...new Set(names)].sort((left, right) => left.length - right.length).slice(0, limit);
}
