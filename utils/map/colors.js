const LIGHT_MAP_COLORS = {
  land: '#dcecd5',
  urban: '#f3f1ed',
  water: '#a9d4f2',
  road: '#ffffff',
  roadCasing: '#dcd6cb',
  border: '#a9a3b8',
  position: '#1a73e8',
  visitedPin: '#047857',
};

const DARK_MAP_COLORS = {
  ...LIGHT_MAP_COLORS,
  land: '#1b2a29',
  urban: '#252838',
  water: '#10203a',
  road: '#454a63',
  roadCasing: '#1c1e2b',
  border: '#6b6f8a',
  position: '#5ea2ff',
};

/** Returns the colours of `theme` extended with those of the map. */
export function getMapColors(theme) {
  return { ...theme.colors, ...(theme.isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS) };
}
