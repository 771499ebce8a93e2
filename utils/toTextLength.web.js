export const DEFAULT_ROOT_FONT_SIZE = 16;

// react-native-web ignores both the browser's font size and `maxFontSizeMultiplier`.
export function toTextLength(points, maxFontScale) {
  return `min(${points / DEFAULT_ROOT_FONT_SIZE}rem, ${points * maxFontScale}px)`;
}
