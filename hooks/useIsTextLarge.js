import { useFontScale } from './useFontScale';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether the user's text size calls for a layout with fewer elements side by side. */
export function useIsTextLarge() {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
