import { useServices } from '../contexts/ServicesContext.js';
import { getTranslator } from '../locales/translator.js';
import { useDeviceSetting } from './useDeviceSetting.js';

/** Returns the translator of the chosen language, or of the device's when none was chosen. */
export function useTranslation() {
  const { deviceLanguage } = useServices();
  const [language] = useDeviceSetting('language');
  return getTranslator(language ?? deviceLanguage);
}
