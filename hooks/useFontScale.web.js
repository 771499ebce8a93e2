import { createObservable } from '../utils/createObservable.js';
import { DEFAULT_ROOT_FONT_SIZE } from '../utils/toTextLength.web.js';
import { useObservable } from './useObservable.js';

const readFontScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

// react-native-web always reports a font scale of 1, and a browser has no event for a change of its own.
const fontScale = createObservable(readFontScale());
window.addEventListener('resize', () => fontScale.setState(readFontScale()));

export function useFontScale() {
  return useObservable(fontScale);
}
