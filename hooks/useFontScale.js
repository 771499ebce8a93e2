import { useWindowDimensions } from 'react-native';

/** Returns the user's text size as a multiple of the default. */
export function useFontScale() {
  return useWindowDimensions().fontScale;
}
