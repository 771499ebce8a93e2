import configPlugins from 'expo/config-plugins.js';
import { THEMES } from '../utils/theme.js';

const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } =
  configPlugins;
const { Colors, Styles } = AndroidConfig;

const COLOR_NAME = 'colorAccent';

const createColorMod = (theme) => (config) => ({
  ...config,
  modResults: Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value: theme.colors.primary }),
});

function referenceColor(config) {
  const item = {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  };
  return { ...config, modResults: Styles.assignStylesValue(config.modResults, item) };
}

/** Expo config plugin that replaces AppCompat's teal in Android's date picker, cursor and selection handles. */
export default function withAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(THEMES.light)],
    [withAndroidColorsNight, createColorMod(THEMES.dark)],
    [withAndroidStyles, referenceColor],
  ]);
}
