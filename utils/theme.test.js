import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCENT_COLORS, computeContrastRatio, selectIconColor, THEMES } from './theme.js';

const TONES = ['primary', 'success', 'danger', 'warning'];
const COLOR_PAIRS = [
  ...[...TONES, 'text', 'textSecondary'].flatMap((foreground) =>
    ['page', 'card', 'chip'].map((background) => [foreground, background]),
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ['onBrand', 'brand'],
  ['onBrand', 'brandEnd'],
  ['onOffline', 'offline'],
];

for (const [themeName, { colors }] of Object.entries(THEMES)) {
  test(`text colours of the ${themeName} theme meet WCAG AA`, () => {
    for (const [foreground, background] of COLOR_PAIRS) {
      const ratio = computeContrastRatio(colors[foreground], colors[background]);
      assert.ok(ratio >= 4.5, `${foreground} on ${background} has a contrast ratio of ${ratio}`);
    }
  });
}

test('icons have a contrast ratio of at least 3 on every accent colour', () => {
  for (const color of Object.values(ACCENT_COLORS)) {
    assert.ok(computeContrastRatio(selectIconColor(color), color) >= 3, color);
  }
});
