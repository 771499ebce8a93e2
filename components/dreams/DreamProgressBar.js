import ProgressBar from 'react-native-progress/Bar';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTheme } from '../../hooks/useTheme.js';

/** Decorative: the percentage is always shown as text beside it. */
export function DreamProgressBar({ dream, height = 10 }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <ProgressBar
      // A recycled list cell must not animate from another Dream's progress.
      key={dream.id}
      aria-hidden
      animated={!isMotionReduced}
      progress={dream.percent / 100}
      width={null}
      height={height}
      borderWidth={0}
      borderRadius={height / 2}
      color={dream.isArchived ? colors.textSecondary : dream.color}
      unfilledColor={colors.skeleton}
    />
  );
}
