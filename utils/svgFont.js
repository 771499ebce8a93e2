import { Platform } from 'react-native';

// SVG text is set in the system font on a phone, but in a serif font in a browser.
export const SVG_FONT_FAMILY = Platform.select({ web: 'Roboto, Helvetica, Arial, sans-serif' });
