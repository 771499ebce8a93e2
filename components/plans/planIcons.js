export const PLAN_ICONS = { explorer: 'compass', strategist: 'bulb', visionary: 'telescope' };
