import { createStyleHook } from '../../hooks/useTheme.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

/** A pill. With `isSelected` it is a radio option; without, a button. */
export function Chip({ label, icon, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.brand },
}));
