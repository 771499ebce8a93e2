export const ICONS_BY_KIND = {
  savings: 'wallet',
  fixed_income: 'shield-checkmark',
  stocks: 'trending-up',
  funds: 'layers',
  other: 'diamond',
};
