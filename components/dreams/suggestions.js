import { ACCENT_COLORS } from '../../utils/theme.js';

/** The appearance of each suggested Dream, by its key in `dreams.suggestions`. */
export const DREAM_SUGGESTIONS = {
  emergencyFund: { icon: 'shield-checkmark', color: ACCENT_COLORS.teal },
  trip: { icon: 'airplane', color: ACCENT_COLORS.blue },
  car: { icon: 'car', color: ACCENT_COLORS.coral },
  home: { icon: 'home', color: ACCENT_COLORS.purple },
  studies: { icon: 'school', color: ACCENT_COLORS.orange },
};
