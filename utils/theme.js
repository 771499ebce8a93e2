const SHARED_COLORS = {
  brand: '#4c5fd5',
  brandEnd: '#764ba2',
  onBrand: '#ffffff',
  onBrandTint: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  camera: '#000000',
  cameraOverlay: 'rgba(0, 0, 0, 0.7)',
  offline: '#f59e0b',
  onOffline: '#333333',
  coin: '#fee140',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primary: '#4c5fd5',
  primaryTint: '#f0f0ff',
  success: '#047857',
  successTint: '#d1fae5',
  danger: '#c81e1e',
  dangerTint: '#fee2e2',
  warning: '#92400e',
  warningTint: '#fef3c7',
  page: '#f8f9fa',
  card: '#ffffff',
  chip: '#f1f2f5',
  text: '#333333',
  textSecondary: '#616875',
  border: '#d9dce3',
  divider: '#f0f0f0',
  skeleton: '#e5e7eb',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  primary: '#a9b4ff',
  primaryTint: '#2b2f55',
  success: '#5ee0ae',
  successTint: '#12382c',
  danger: '#ff9b9b',
  dangerTint: '#472025',
  warning: '#fcd27a',
  warningTint: '#403114',
  page: '#12131c',
  card: '#1e202e',
  chip: '#2a2d3e',
  text: '#eceef5',
  textSecondary: '#a9afc2',
  border: '#41455c',
  divider: '#2c2f41',
  skeleton: '#33364a',
};

/** Text follows the user's text size up to this multiple, unless it sets a lower `maxFontSizeMultiplier`. */
export const MAX_FONT_SCALE = 2;

const TOKENS = {
  gradient: [SHARED_COLORS.brand, SHARED_COLORS.brandEnd],
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radius: { small: 8, field: 12, card: 16, section: 20, sheet: 25, header: 30, round: 999 },
  touchTarget: 44,
  typography: {
    display: { fontSize: 30, fontWeight: '700' },
    headline: { fontSize: 22, fontWeight: '700' },
    title: { fontSize: 18, fontWeight: '700' },
    subtitle: { fontSize: 16, fontWeight: '600' },
    bodyLarge: { fontSize: 16 },
    body: { fontSize: 15 },
    paragraph: { fontSize: 15, lineHeight: 22 },
    label: { fontSize: 14, fontWeight: '600' },
    small: { fontSize: 13 },
    caption: { fontSize: 12 },
    attribution: { fontSize: 10 },
  },
  shadow: {
    small: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.05)' },
    medium: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' },
    upward: { boxShadow: '0 -2px 4px rgba(0, 0, 0, 0.08)' },
    brand: { boxShadow: '0 4px 8px rgba(76, 95, 213, 0.4)' },
  },
};

export const THEMES = {
  light: { ...TOKENS, isDark: false, colors: LIGHT_COLORS },
  dark: { ...TOKENS, isDark: true, colors: DARK_COLORS },
};

/** The colours offered for categories and Dreams, by the name used in `appearance.colors`. */
export const ACCENT_COLORS = {
  indigo: '#667eea',
  purple: '#764ba2',
  violet: '#9921e8',
  orchid: '#c471ed',
  lavender: '#a29bfe',
  lilac: '#f093fb',
  pink: '#fa709a',
  coral: '#ff6b6b',
  red: '#f12711',
  orange: '#f5af19',
  yellow: '#fee140',
  green: '#43e97b',
  sage: '#96ceb4',
  teal: '#4ecdc4',
  turquoise: '#30cfd0',
  cyan: '#12c2e9',
  blue: '#4facfe',
  sky: '#74b9ff',
};

/** WCAG relative luminance of a `#rrggbb` colour. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function computeContrastRatio(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns an icon colour with a contrast ratio of at least 3 on `backgroundColor`. */
export function selectIconColor(backgroundColor) {
  const { onBrand, text } = LIGHT_COLORS;
  return computeContrastRatio(onBrand, backgroundColor) >= 3 ? onBrand : text;
}
