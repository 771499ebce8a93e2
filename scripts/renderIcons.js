// Renders the app's PNG icons from assets/logo.svg. Usage: node scripts/renderIcons.js
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { THEMES } from '../utils/theme.js';

const GRADIENT = `linear-gradient(${THEMES.light.gradient.join()})`;
const IMAGES = [
  { name: 'logo', size: 384, logoPercent: 100, background: 'none' },
  { name: 'icon', size: 1024, logoPercent: 68, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, logoPercent: 50, background: 'none' },
  { name: 'favicon', size: 96, logoPercent: 84, background: GRADIENT },
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage();
for (const { name, size, logoPercent, background } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
      svg { width: ${logoPercent}% }
    </style>
    ${readFileSync('assets/logo.svg', 'utf8')}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
