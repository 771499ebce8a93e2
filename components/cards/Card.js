import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme.js';
import { Touchable } from '../buttons/Touchable.js';

/** A card with `onPress` is one button, so it must not contain another. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStyleHook(({ colors, spacing, radius, shadow }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.section,
    backgroundColor: colors.card,
    ...shadow.medium,
  },
}));
