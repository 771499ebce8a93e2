import { G, Text } from 'react-native-svg';
import { LABEL_FONT_SIZES } from '../../utils/map/layout.js';
import { SVG_FONT_FAMILY } from '../../utils/svgFont.js';

const COLOR_BY_KIND = { store: 'primary', largeCity: 'text', city: 'text', neighborhood: 'textSecondary' };
const BASELINE_RATIO = 0.35;

export function MapLabels({ labels, colors }) {
  return labels.map(({ kind, text, x, y }, index) => {
    const fontSize = LABEL_FONT_SIZES[kind];
    const textProps = {
      x,
      y: y + fontSize * BASELINE_RATIO,
      fontSize,
      fontFamily: SVG_FONT_FAMILY,
      fontWeight: kind === 'neighborhood' ? '400' : '700',
      textAnchor: 'middle',
    };
    return (
      <G key={index}>
        <Text {...textProps} fill="none" stroke={colors.urban} strokeWidth={3} strokeLinejoin="round">
          {text}
        </Text>
        <Text {...textProps} fill={colors[COLOR_BY_KIND[kind]]} testID="map-label">
          {text}
        </Text>
      </G>
    );
  });
}
