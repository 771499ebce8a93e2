import { StyleSheet } from 'react-native';

/**
 * Returns `defineStyle` with each result registered once, which on web gives CSS classes instead of an
 * inline style. Its arguments must be primitives from a small set.
 */
export function memoizeStyle(defineStyle) {
  const stylesByKey = new Map();
  return (...args) => {
    const key = args.join();
    if (!stylesByKey.has(key)) stylesByKey.set(key, StyleSheet.create({ style: defineStyle(...args) }).style);
    return stylesByKey.get(key);
  };
}
