import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useTheme } from '../../hooks/useTheme.js';

export function describeProgress({ itemCount, checkedCount }, t) {
  if (itemCount === 0) return t('shopping.progress.empty');
  if (checkedCount === 0) return t('common.itemCount', { count: itemCount });
  return t(checkedCount === itemCount ? 'shopping.progress.complete' : 'shopping.progress.partial', {
    itemCount,
    checkedCount,
  });
}

/** Decorative: `describeProgress` gives the same information as text. */
export function ListProgress({ itemCount, checkedCount, tone }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden>
      <Bar
        progress={checkedCount / Math.max(itemCount, 1)}
        width={null}
        height={6}
        borderWidth={0}
        animated={!isMotionReduced}
        color={colors[tone]}
        unfilledColor={colors[`${tone}Tint`]}
      />
    </View>
  );
}
