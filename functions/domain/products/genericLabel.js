import { parseProductAttributes } from './attributes.js';
import { cleanProductName } from './cleanName.js';
import { decodeDescription } from './decode.js';
import { matchesListItem } from './matching.js';

/**
 * Returns a label for the product in `text` from any maker: `LTE ITALAC INT 1L` gives `Leite Integral 1 L`.
 * Returns null when `text` has no known type, or no brand or unknown word to remove.
 */
export function createGenericLabel(text) {
  const { type, brand, tokens, variants } = parseProductAttributes(text);
  if (!type || (!brand && tokens.length === 0)) return null;
  const { segments } = decodeDescription(text);
  const listTexts = (isKept) =>
    segments.filter(({ term }) => term?.text.length > 1 && isKept(term)).map(({ term }) => term.text);
  const sizeTexts = segments
    .filter(({ token }) => ['measure', 'count'].includes(token.kind))
    .map(({ token }) => token.text);
  const isVariant = ({ stems }) => [stems.join(' '), ...stems].some((stem) => variants.includes(stem));
  // The printed product word can depend on the brand: `LEITE MOCA` needs the type's own name.
  const labels = [
    listTexts(({ kind }) => kind === 'type' || kind === 'variant'),
    [type, ...listTexts(isVariant)],
  ].map((words) => cleanProductName([...words, ...sizeTexts].join(' ')));
  return (
    labels.find((label) => parseProductAttributes(label).type === type && matchesListItem(label, text)) ??
    null
  );
}
