import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { memoizeStyle } from '../../utils/memoizeStyle.js';
import { selectIconColor } from '../../utils/theme.js';
import { Icon } from './Icon.js';

const getDiscStyle = memoizeStyle((size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
}));

/** A disc tinted in `tone` (primary, success, danger, warning, onBrand) or filled with `color` (`#rrggbb`). */
export function IconDisc({ icon, size = 40, tone = 'primary', color }) {
  const { colors } = useTheme();
  return (
    <View style={[getDiscStyle(size), { backgroundColor: color ?? colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={size / 2} color={color ? selectIconColor(color) : tone} />
    </View>
  );
}
