import { foldText } from '../text.js';
import { isMinorWord } from '../titleCase.js';

const SIZE_PATTERN = /(\d+(?:[.,]\d+)?) ?(kg|g|ml|l)\b/;
const BASE_UNITS = { kg: [1000, 'g'], g: [1, 'g'], l: [1000, 'ml'], ml: [1, 'ml'] };

export function parseProductAttributes(text) {
  const foldedText = foldText(text);
  const match = SIZE_PATTERN.exec(foldedText);
  const [factor, unit] = BASE_UNITS[match?.[2]] ?? [];
  const words = (foldedText.replace(SIZE_PATTERN, ' ').match(/[a-z0-9]+/g) ?? []).filter(
    (word) => !isMinorWord(word),
  );
  return {
    type: words[0] ?? null,
    brand: null,
    variants: [],
    size: match ? { amount: Number(match[1].replace(',', '.')) * factor, unit } : null,
    tokens: words.slice(1),
  };
}
