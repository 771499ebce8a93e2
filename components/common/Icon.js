import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../hooks/useTheme.js';

/** A decorative Ionicons glyph. `color` is a key of the theme's colours or a colour value. */
export const Icon = memo(function Icon({ name, size = 20, color = 'textSecondary' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} />;
});
