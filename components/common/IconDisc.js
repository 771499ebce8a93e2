import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { selectIconColor } from '../../utils/theme.js';
import { Icon } from './Icon.js';

/** A disc tinted in `tone` (primary, success, danger, warning, onBrand) or filled with `color` (`#rrggbb`). */
export function IconDisc({ icon, size = 40, tone = 'primary', color }) {
  const { colors } = useTheme();
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color ?? colors[`${tone}Tint`],
  };
  return (
    <View style={style}>
      <Icon name={icon} size={size / 2} color={color ? selectIconColor(color) : tone} />
    </View>
  );
}
