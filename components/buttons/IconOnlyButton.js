import { useTheme } from '../../hooks/useTheme.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from './Touchable.js';

/** `label` is read by screen readers. `tone` is primary, success, danger, warning, onBrand, or textSecondary for no fill. */
export function IconOnlyButton({ icon, label, tone = 'primary', style, ...touchableProps }) {
  const { colors, radius } = useTheme();
  const toneStyle = {
    alignItems: 'center',
    borderRadius: tone === 'onBrand' ? radius.round : radius.field,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <Touchable aria-label={label} style={[toneStyle, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={tone} />
    </Touchable>
  );
}
